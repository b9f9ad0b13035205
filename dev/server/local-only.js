import cors from 'cors';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/;

/** Lets pages served from this machine, such as the app under Expo, call the server. Other origins get no CORS. */
export const allowLoopbackOrigins = cors({
    origin: (origin, callback) => callback(null, LOOPBACK_ORIGIN.test(origin)),
    exposedHeaders: '*',
    maxAge: 600,
});

/** Skips the rest of the router unless the request comes from a program or a page on this machine. */
export function requireLocalRequest(request, response, next) {
    const origin = request.get('Origin');
    const isLocal =
        LOOPBACK_ADDRESS.test(request.socket.remoteAddress) &&
        LOOPBACK_ADDRESS.test(request.ip) &&
        // A tunnel, or a foreign page whose name resolves to 127.0.0.1, connects from this machine with its own Host.
        LOOPBACK_ORIGIN.test(`http://${request.get('Host')}`) &&
        (origin === undefined || LOOPBACK_ORIGIN.test(origin));
    next(isLocal ? undefined : 'router');
}
