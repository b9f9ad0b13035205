// The rules for what a crash report may contain. This module is pure, and imports no native library.

const ERROR_NAME_PATTERN = /^[A-Za-z]{0,40}(Error|Exception)$/;
const ERROR_CODE_PATTERN = /^([a-z]+([-_][a-z]+)*|E[A-Z_]+)$/;
const HTTP_METHOD_PATTERN = /^(GET|HEAD|POST|PATCH|DELETE)$/i;
// A segment is a parameter name or a lower-case word that is shorter than a slug.
const ROUTE_PATTERN = /^(\/(:[A-Za-z]+|[a-z-]{1,16}))+$/;
const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/**
 * Returns `device.crashReports`. `sendError(error)` receives only errors built here, which hold no user text.
 * It is null in a build that reports nothing. Reporting never throws.
 */
export function createCrashReporter(sendError) {
    async function sendSilently(buildError) {
        try {
            await sendError?.(buildError());
        } catch {
            // A failure to report has nowhere to be reported, and must not affect the app.
        }
    }

    return {
        reportError(error) {
            sendSilently(() => redactError(error));
        },
        reportFailedCall(call) {
            sendSilently(() => buildFailedCallError(call));
        },
    };
}

/**
 * Returns a new Error with the name, code and stack frames of `thrownValue`. The message is dropped, because any
 * library can quote a title, a note or a URL in it.
 */
export function redactError(thrownValue) {
    const name = matchPattern(thrownValue?.name, ERROR_NAME_PATTERN) ?? 'Error';
    const code = matchPattern(thrownValue?.code, ERROR_CODE_PATTERN);
    return buildError(name, code ? `${name} (${code})` : name, extractStackFrames(thrownValue));
}

function buildFailedCallError({ method, route, status, code }) {
    const fields = [
        matchPattern(method, HTTP_METHOD_PATTERN)?.toUpperCase(),
        matchPattern(route, ROUTE_PATTERN),
        Number.isInteger(status) && status,
        matchPattern(code, ERROR_CODE_PATTERN),
    ];
    return buildError('FailedCallError', fields.filter(Boolean).join(' '), extractStackFrames(new Error()));
}

function buildError(name, message, stackFrames) {
    return Object.assign(new Error(message), { name, stack: [`${name}: ${message}`, ...stackFrames].join('\n') });
}

function extractStackFrames(thrownValue) {
    if (typeof thrownValue?.stack !== 'string') {
        return [];
    }
    // The stack starts with the message, whose lines can look like frames.
    const stackWithoutMessage = thrownValue.stack.replace(thrownValue.message, '');
    return stackWithoutMessage.split('\n').filter((line) => STACK_FRAME_PATTERN.test(line));
}

function matchPattern(value, pattern) {
    return typeof value === 'string' && pattern.test(value) ? value : null;
}
