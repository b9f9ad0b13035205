import helmet from 'helmet';

/**
 * The Content-Security-Policy of the viewer, home and privacy pages. Photos load only from `blob:` and `data:` URLs,
 * which the viewer creates after hashing. `upgrade-insecure-requests` is left out so that plain HTTP works.
 */
export const PAGE_POLICY = [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    "connect-src 'self'",
    "media-src 'self'",
    'img-src blob: data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
].join('; ');

/** The rest of the verifier's policy is in its own <meta> element, so that it also applies to a saved copy. */
export const VERIFIER_POLICY = "connect-src 'none'; frame-ancestors 'none'";

/** Returns the middleware that sets the headers of every response. */
export function createSecurityHeaders({ publicUrl }) {
    const isHttps = publicUrl.startsWith('https:');
    const helmetMiddleware = helmet({
        contentSecurityPolicy: {
            useDefaults: false,
            directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
        },
        // A media URL is its own credential and no cookie is used, so its origin needs no further restriction.
        crossOriginResourcePolicy: { policy: 'cross-origin' },
        strictTransportSecurity: isHttps,
    });
    return [helmetMiddleware, setPrivacyHeaders];
}

function setPrivacyHeaders(request, response, next) {
    response.set({ 'Cache-Control': 'no-store, no-transform', 'X-Robots-Tag': 'noindex' });
    next();
}
