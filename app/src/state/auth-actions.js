import { AppError, guardActions } from '../app-error.js';
import { createApi } from '../network/api.js';
import { SIGN_IN_FAILED } from './session.js';

export function createAuthActions({ apiUrl, device, google }, session) {
    const api = createApi({ apiUrl, device });

    function throwSignInFailure(error) {
        // A rate limit keeps its own message, which says how long to wait.
        throw error.status === 429 ? error : new AppError(SIGN_IN_FAILED, { cause: error });
    }

    async function signInWithGoogle() {
        const idToken = await google.requestIdToken().catch((error) => {
            device.crashReports.reportError(error);
            throwSignInFailure(error);
        });
        if (idToken !== null) {
            await session.begin(await api.signInWithGoogle(idToken).catch(throwSignInFailure));
        }
    }

    async function signInWithPassword(credentials) {
        await session.begin(await api.signInWithPassword(credentials).catch(throwSignInFailure));
    }

    const actions = {
        signInWithGoogle,
        signInWithPassword,
        register: api.register,
        verifyEmail: async (confirmation) => session.begin(await api.verifyEmail(confirmation)),
        requestPasswordReset: api.requestPasswordReset,
        resetPassword: async (confirmation) => session.begin(await api.resetPassword(confirmation)),
        signOut: session.signOut,
        deleteAccount: session.deleteAccount,
    };
    return guardActions(actions, device.crashReports);
}
