import helmet from 'helmet';

/** Returns the middleware that sets the headers of every response. */
export function createSecurityHeaders({ publicUrl }) {
    const isHttps = publicUrl.startsWith('https:');
    const helmetMiddleware = helmet({
        contentSecurityPolicy: {
            useDefaults: false,
            directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
        },
        // A media address is its own credential and no cookie is used, so its origin needs no further restriction.
        crossOriginResourcePolicy: { policy: 'cross-origin' },
        strictTransportSecurity: isHttps,
    });
    return [helmetMiddleware, setPrivacyHeaders];
}

function setPrivacyHeaders(request, response, next) {
    response.set({ 'Cache-Control': 'no-store, no-transform', 'X-Robots-Tag': 'noindex' });
    next();
}
