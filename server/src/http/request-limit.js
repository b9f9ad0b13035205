import { finished } from 'node:stream';

import { KeyedCounter } from '../keyed-counter.js';
import { ServiceUnavailableError } from './api-error.js';
import { getClientNetwork } from './client-address.js';

// So that one network cannot take every slot.
const MAX_NETWORK_SHARE = 0.75;

/** Returns middleware that answers 503 at once, instead of queueing, while `maxCount` of its requests are running. */
export function createRequestLimit(maxCount) {
    const counter = new KeyedCounter();
    return (request, response, next) => {
        const network = getClientNetwork(request);
        if (counter.totalCount >= maxCount || counter.getCount(network) >= maxCount * MAX_NETWORK_SHARE) {
            throw new ServiceUnavailableError('overloaded');
        }
        counter.changeCount(network, 1);
        // Unlike a `close` listener, this is also called if the client has already disconnected.
        finished(response, () => counter.changeCount(network, -1));
        next();
    };
}
