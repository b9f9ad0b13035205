import { MINUTE_MS } from '@waxmark/core';

import { createHttpClient } from './http-client.js';
import { RequestError } from './request-error.js';

/** These calls wait for the mail server or the store's purchase check. */
const THIRD_PARTY_TIMEOUT_MS = MINUTE_MS;

/** Publishing and checking hash every stored byte of the record before they answer. */
const HASHING_TIMEOUT_MS = 5 * MINUTE_MS;

const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };
const UPLOAD_ROUTE = '/uploads/:id';

/** Returns one function per endpoint. `options` are those of createHttpClient. */
export function createApi(options) {
    const client = createHttpClient(options);

    /** A gateway can answer 200 by itself. The API's 200 always has a body, which holds `requiredField` if given. */
    async function fetchJson(method, route, { requiredField, ...request } = {}) {
        const response = await client.sendRequest(method, route, request);
        const { status, data } = response;
        if ((status === 200 && !data) || (requiredField && !data?.[requiredField])) {
            throw new RequestError(response);
        }
        return data;
    }

    return {
        resolveUrl: client.resolveUrl,

        /** Returns the `{ uri, headers }` with which an image or a player loads the owner-only `address`, or null. */
        buildOwnerSource: (address) =>
            address ? { uri: client.resolveUrl(address), headers: client.authorizationHeaders } : null,

        register: (data) => fetchJson('POST', '/auth/register', { data, timeout: THIRD_PARTY_TIMEOUT_MS }),
        verifyEmail: (data) => fetchJson('POST', '/auth/verify', { data }),
        signInWithPassword: (data) => fetchJson('POST', '/auth/login', { data }),
        signInWithGoogle: (idToken) => fetchJson('POST', '/auth/google', { data: { idToken } }),
        requestPasswordReset: (data) => fetchJson('POST', '/auth/forgot', { data, timeout: THIRD_PARTY_TIMEOUT_MS }),
        resetPassword: (data) => fetchJson('POST', '/auth/reset', { data }),
        signOut: () => fetchJson('POST', '/auth/logout'),
        getAccount: () => fetchJson('GET', '/me'),
        deleteAccount: () => fetchJson('DELETE', '/me'),
        submitPurchase: (proof) =>
            fetchJson('POST', '/billing/purchases', { data: { proof }, timeout: THIRD_PARTY_TIMEOUT_MS }),

        getPublicKeys: () => fetchJson('GET', '/.well-known/waxmark-keys.json', { requiredField: 'keys' }),
        createTicket: (kind) => fetchJson('POST', '/tickets', { data: { kind } }),

        createRecord: (data) => fetchJson('POST', '/records', { data }),
        listRecords: (params) => fetchJson('GET', '/records', { params }),
        getRecord: (id) => fetchJson('GET', '/records/:id', { id, requiredField: 'items' }),
        updateRecord: (id, data) => fetchJson('PATCH', '/records/:id', { id, data }),
        deleteRecord: (id) => fetchJson('DELETE', '/records/:id', { id }),
        publishRecord: (id, data) =>
            fetchJson('POST', '/records/:id/publish', { id, data, timeout: HASHING_TIMEOUT_MS, requiredField: 'slug' }),
        checkRecord: (id) => fetchJson('POST', '/records/:id/check', { id, data: {}, timeout: HASHING_TIMEOUT_MS }),
        listReceipts: (id, params) => fetchJson('GET', '/records/:id/receipts', { id, params }),

        createItem: (data) => fetchJson('POST', '/items', { data }),
        getItem: (id) => fetchJson('GET', '/items/:id', { id }),
        updateItem: (id, data) => fetchJson('PATCH', '/items/:id', { id, data }),
        deleteItem: (id) => fetchJson('DELETE', '/items/:id', { id }),
        retryItem: (id) => fetchJson('POST', '/items/:id/retry', { id }),

        async getUploadOffset(address) {
            return readUploadOffset(await client.sendRequest('HEAD', UPLOAD_ROUTE, { address, headers: TUS_HEADERS }));
        },

        /** Appends `chunk` (`{ fileName, offset, length, onProgress, abortController }`) and returns the new offset. */
        async sendUploadChunk(address, chunk) {
            const headers = {
                ...TUS_HEADERS,
                'Upload-Offset': String(chunk.offset),
                'Content-Type': 'application/offset+octet-stream',
            };
            return readUploadOffset(await client.sendFileRange(UPLOAD_ROUTE, { ...chunk, address, headers }));
        },
    };
}

function readUploadOffset(response) {
    const offset = Number.parseInt(response.headers['upload-offset'], 10);
    if (Number.isNaN(offset)) {
        throw new RequestError(response);
    }
    return offset;
}
