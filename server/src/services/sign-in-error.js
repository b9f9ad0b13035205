import { ApiError } from '../http/api-error.js';

/** Every refused credential gets the same sentence, so that a reply does not reveal which part was wrong. */
export class SignInError extends ApiError {
    constructor(code = 'sign-in-failed') {
        super(401, code, 'Sign-in failed, try again');
    }
}
