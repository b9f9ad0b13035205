import { createParamDecorator } from '@nestjs/common';
import ipaddr from 'ipaddr.js';

/**
 * Returns the client's IPv4 address, or the /64 of its IPv6 address, since one subscriber controls a whole /64.
 * Express takes `request.ip` from X-Forwarded-For only behind TRUSTED_PROXIES.
 */
export function getClientNetwork(request) {
    // `request.ip` is undefined once the socket has closed, and a proxy can forward a value that is not an IP address.
    if (!ipaddr.isValid(request.ip)) {
        return 'unknown';
    }
    const address = ipaddr.process(request.ip);
    if (address.kind() === 'ipv4') {
        return address.toString();
    }
    return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
}

/** The result of getClientNetwork, as a handler argument. */
export const ClientNetwork = createParamDecorator((data, context) =>
    getClientNetwork(context.switchToHttp().getRequest()),
);
