import { FileRefusedError } from './capture/file-refused-error.js';
import { StorageFullError } from './device/device-errors.js';

/** A failure that the user is told about. `code` is stable and kebab-case, and `message` is a complete sentence. */
export class AppError extends Error {
    constructor({ code, message }, options) {
        super(message, options);
        this.name = 'AppError';
        this.code = code;
    }
}

/** Returns `error` as an AppError. An error that has no message for the user is sent to `crashReports`. */
export function convertToAppError(error, crashReports) {
    if (error instanceof AppError) {
        return error;
    }
    if (error instanceof FileRefusedError || error instanceof StorageFullError) {
        return new AppError(error, { cause: error });
    }
    crashReports.reportError(error);
    return new AppError({ code: 'unexpected', message: 'Something went wrong. Try again.' }, { cause: error });
}

/** Returns a copy of the object `actions` in which every function rejects only with an AppError. */
export function guardActions(actions, crashReports) {
    const guardAction =
        (action) =>
        async (...parameters) => {
            try {
                return await action(...parameters);
            } catch (error) {
                throw convertToAppError(error, crashReports);
            }
        };
    return Object.fromEntries(Object.entries(actions).map(([name, action]) => [name, guardAction(action)]));
}
