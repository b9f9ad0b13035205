import { randomUUID } from 'node:crypto';

import { SECOND_MS, SIGN_IN_FAILED_MESSAGE } from '@waxmark/core';

import { ACCOUNT_ROUTES, PUBLIC_ACCOUNT_ROUTES } from './account-routes.js';
import { Database } from './database.js';
import { ITEM_ROUTES } from './item-routes.js';
import { RECORD_ROUTES } from './record-routes.js';
import { Refusal } from './refusal.js';
import { PUBLIC_SEAL_ROUTES, SEAL_ROUTES } from './seal-routes.js';
import { UPLOAD_ROUTES } from './upload-routes.js';

const PUBLIC_ROUTES = { ...PUBLIC_ACCOUNT_ROUTES, ...PUBLIC_SEAL_ROUTES };
const OWNER_ROUTES = { ...ACCOUNT_ROUTES, ...RECORD_ROUTES, ...ITEM_ROUTES, ...UPLOAD_ROUTES, ...SEAL_ROUTES };
const ID_PATTERN = /[0-9a-f-]{36}/;

/** Longer than the app's timeout. */
const SLOW_REPLY_DELAY_MS = 20 * SECOND_MS;

/**
 * Returns an in-memory implementation of the calls that the app makes, on core's rules. test/contract runs one suite
 * against it and the real server. Its modes are `normal`, `slow` (a request takes effect, and its reply is delayed),
 * `offline` (no request arrives) and `refusing` (every request gets a 401).
 */
export function createMemoryServer({ origin = 'http://waxmark.test' } = {}) {
    const database = new Database(origin);
    let mode = 'normal';

    function routeRequest({ method, url, headers = {}, body = {} }) {
        const [path, queryString] = url.replace(/^https?:\/\/[^/]+/, '').split('?');
        const route = `${method} ${path.replace(ID_PATTERN, ':id')}`;
        const token = headers.authorization?.replace('Bearer ', '');
        const user = database.users.get(database.userIdsByToken.get(token));
        if (mode === 'refusing' || (!user && route in OWNER_ROUTES)) {
            throw new Refusal(401, 'unauthorized', SIGN_IN_FAILED_MESSAGE);
        }
        const handleRoute = PUBLIC_ROUTES[route] ?? OWNER_ROUTES[route];
        if (!handleRoute) {
            throw new Error(`The memory server has no route ${route}`);
        }
        const query = Object.fromEntries(new URLSearchParams(queryString));
        return handleRoute({ database, user, token, id: ID_PATTERN.exec(path)?.[0], query, headers, body });
    }

    /** `request` is `{ method, url, headers, body }`, with lower-case header names. The reply's `body` is text. */
    function buildReply(request) {
        try {
            const { status = 200, headers = {}, body } = routeRequest(request);
            return { status, headers, body: JSON.stringify(body) ?? '' };
        } catch (error) {
            if (!(error instanceof Refusal)) {
                throw error;
            }
            const body = request.method === 'HEAD' ? '' : JSON.stringify({ code: error.code, message: error.message });
            return { status: error.status, headers: {}, body };
        }
    }

    return {
        origin,
        database,

        /** Resolves with `{ status, headers, body }`, or with null if the server is offline. */
        async handleRequest(request) {
            const reply = mode === 'offline' ? null : buildReply(request);
            if (mode === 'slow') {
                await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_DELAY_MS).unref());
            }
            return reply;
        },

        setMode(nextMode) {
            mode = nextMode;
        },
        advanceClock: (durationMs) => database.advanceClock(durationMs),
        setTier: (userId, tier) => database.setTier(userId, tier),
        revokeSessions: () => database.userIdsByToken.clear(),
        readMailCode: (email) => database.mails.find(({ to }) => to === email).code,

        addReceipt(recordId, fields) {
            const defaults = { country: null, countryName: null, userAgentFamily: 'Safari', passwordOk: true };
            const receipt = { id: randomUUID(), recordId, openedAt: database.getTime(), ...defaults, ...fields };
            database.records.get(recordId).receipts.unshift(receipt);
        },

        /** Changes the stored content of an item. */
        tamperWithItem(recordId, position) {
            const item = database.records.get(recordId).items[position];
            Object.assign(item, item.kind === 'note' ? { text: 'Changed' } : { chunks: [Buffer.from('changed')] });
        },
    };
}
