const SOCKET_ERROR_CODES = [
    'ECONNREFUSED',
    'ECONNRESET',
    'EPIPE',
    'ETIMEDOUT',
    'ENOTFOUND',
    'EAI_AGAIN',
    'EHOSTUNREACH',
];

// SQLSTATE classes 08 (connection exception), 53 (insufficient resources) and 57 (operator intervention), and the
// code 25P03 (idle-in-transaction timeout).
const UNAVAILABLE_SQLSTATE = /^((08|53|57)[0-9A-Z]{3}|25P03)$/;

// node-postgres and TypeORM raise these without a code.
const DRIVER_MESSAGES =
    /Connection terminated|timeout exceeded when trying to connect|not queryable|Query read timeout|already released/;

/** Returns whether `error` means that PostgreSQL is unreachable or overloaded, rather than that a query is wrong. */
export function isConnectionError(error) {
    return (
        SOCKET_ERROR_CODES.includes(error.code) ||
        UNAVAILABLE_SQLSTATE.test(error.code) ||
        DRIVER_MESSAGES.test(error.message)
    );
}
