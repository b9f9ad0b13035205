import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';

/** Starts a TCP proxy in front of `databaseUrl`, so that a test can disconnect one server and leave PostgreSQL running. */
export async function startDatabaseProxy(databaseUrl) {
    const { host, port, user, password, database } = new pg.Client(databaseUrl);
    const upstreamAddress = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
    const sockets = new Set();
    let isConnected = true;

    const listener = net.createServer((socket) => {
        if (!isConnected) {
            socket.destroy();
            return;
        }
        sockets.add(socket);
        pipeline(socket, net.connect(upstreamAddress), socket, () => sockets.delete(socket));
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');

    const url = new URL(`postgres://127.0.0.1:${listener.address().port}/${database}`);
    url.username = user;
    url.password = password ?? '';
    return {
        databaseUrl: url.href,
        disconnect() {
            isConnected = false;
            sockets.forEach((socket) => socket.destroy());
        },
        /** Makes the open connections drop every query, without closing them. */
        freezeConnections() {
            sockets.forEach((socket) => socket.unpipe().resume());
        },
        reconnect() {
            isConnected = true;
        },
        close: () => listener.close(),
    };
}
