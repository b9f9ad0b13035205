import { displayNameSchema, emailSchema } from '@waxmark/core/inputs';
import { decodeJwt, errors, jwtVerify } from 'jose';
import { z } from 'zod';

export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** The failures that the token causes. Any other failure means that Google's key set could not be loaded. */
const INVALID_TOKEN_ERRORS = [
    errors.JOSEAlgNotAllowed,
    errors.JOSENotSupported,
    errors.JWKSMultipleMatchingKeys,
    errors.JWKSNoMatchingKey,
    errors.JWSInvalid,
    errors.JWSSignatureVerificationFailed,
    errors.JWTClaimValidationFailed,
    errors.JWTExpired,
    errors.JWTInvalid,
];

const claimsSchema = z.object({
    // OpenID Connect Core, section 2: at most 255 ASCII characters.
    sub: z.string().regex(/^[\x20-\x7E]{1,255}$/),
    email: emailSchema,
    email_verified: z.literal(true),
    name: displayNameSchema.catch(''),
});

/**
 * Returns `{ sub, email, name }` if Google issued `idToken` for one of `clientIds` and has verified its address, and
 * null otherwise. Rejects if `keys`, a jose key resolver, fails to load the key set.
 */
export async function verifyGoogleIdToken(idToken, { keys, clientIds, now }) {
    try {
        // Checked ahead of the signature too, so that a token for another app causes no request to Google.
        if (!clientIds.includes(decodeJwt(idToken).aud)) {
            return null;
        }
        const { payload } = await jwtVerify(idToken, keys, {
            algorithms: ['RS256'],
            issuer: GOOGLE_ISSUERS,
            audience: clientIds,
            requiredClaims: ['exp'],
            currentDate: now,
        });
        return claimsSchema.safeParse(payload).data ?? null;
    } catch (error) {
        if (INVALID_TOKEN_ERRORS.some((ErrorClass) => error instanceof ErrorClass)) {
            return null;
        }
        throw error;
    }
}
