import { SIGN_IN_FAILED_MESSAGE } from '@waxmark/core';

import { ApiError } from '../http/api-error.js';

export class SignInError extends ApiError {
    constructor(code = 'sign-in-failed') {
        super(401, code, SIGN_IN_FAILED_MESSAGE);
    }
}
