import { redactError } from './crash-reporter.js';

/** Starts Crashlytics, and returns the function that records a non-fatal error, or null if it cannot start. */
export function startCrashlytics() {
    try {
        // Required here, because the import throws in a build that does not link Firebase.
        const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
        const crashlytics = getCrashlytics();
        // Collection is off in debug builds, where the developer needs the messages.
        if (crashlytics.isCrashlyticsCollectionEnabled) {
            redactUncaughtErrors();
        }
        return (error) => recordError(crashlytics, error, error.message);
    } catch {
        return null;
    }
}

/**
 * getCrashlytics installs a global handler that reports an uncaught error with its message, and then passes it to
 * React Native, which puts that message in a native crash. This handler runs ahead of both.
 *
 * Crashlytics also reports unhandled rejections unredacted, but only those of the `promise` polyfill, which React
 * Native does not install on Hermes.
 */
function redactUncaughtErrors() {
    const crashlyticsHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));
}
