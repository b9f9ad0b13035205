import { AxiosError, CanceledError } from 'axios';

/**
 * Connects the app to a memory `server` without a socket. A request is `{ method, url, headers, body }`, and a reply
 * is `{ status, headers, body }`, or null for a dropped connection.
 */
export function createFakeNetwork(server) {
    const requests = [];
    let interceptRequest = null;
    let isConnected = true;

    async function deliverRequest(request) {
        if (!isConnected) {
            return null;
        }
        return interceptRequest ? interceptRequest(request, server.handleRequest) : server.handleRequest(request);
    }

    /** Resolves with the reply, or with null after `timeoutMs` or once `signal` is aborted. */
    function sendRequest({ headers, signal, timeoutMs, ...fields }) {
        const headerEntries = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
        const request = { ...fields, headers: Object.fromEntries(headerEntries), signal };
        requests.push(request);
        return new Promise((resolve, reject) => {
            const timer = timeoutMs && setTimeout(finish, timeoutMs, null);
            const handleAbort = () => finish(null);
            function finish(reply) {
                clearTimeout(timer);
                signal?.removeEventListener('abort', handleAbort);
                resolve(reply);
            }
            signal?.addEventListener('abort', handleAbort);
            deliverRequest(request).then(finish, reject);
        });
    }

    /** An axios adapter. */
    async function sendAxiosRequest(config) {
        const parameters = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
        const reply = await sendRequest({
            method: config.method.toUpperCase(),
            url: parameters.length > 0 ? `${config.url}?${new URLSearchParams(parameters)}` : config.url,
            headers: config.headers.toJSON(),
            body: config.data && JSON.parse(config.data),
            signal: config.signal,
            timeoutMs: config.timeout,
        });
        if (!reply) {
            throw config.signal?.aborted ? new CanceledError() : new AxiosError('Network Error', 'ERR_NETWORK', config);
        }
        const response = { status: reply.status, headers: reply.headers, data: reply.body, config };
        if (!config.validateStatus(reply.status)) {
            throw new AxiosError(`Status ${reply.status}`, 'ERR_BAD_RESPONSE', config, null, response);
        }
        return response;
    }

    return {
        /** Every request that the app has sent, oldest first. */
        requests,
        sendRequest,
        sendAxiosRequest,

        setConnected(nextIsConnected) {
            isConnected = nextIsConnected;
        },

        /** Lets each request for which `isMatch` holds take effect, and drops the first `lostCount` replies. */
        loseReplies(isMatch, lostCount = Infinity) {
            let matchCount = 0;
            interceptRequest = async (request, forward) => {
                const reply = await forward(request);
                matchCount += isMatch(request) ? 1 : 0;
                return isMatch(request) && matchCount <= lostCount ? null : reply;
            };
        },

        /** Like setInterceptor, for only the requests for which `isMatch` holds. */
        interceptMatching(isMatch, interceptor) {
            interceptRequest = (request, forward) =>
                isMatch(request) ? interceptor(request, forward) : forward(request);
        },

        /** `interceptor(request, forward)` returns the reply in place of the server. Null removes it. */
        setInterceptor(interceptor) {
            interceptRequest = interceptor;
        },
    };
}
