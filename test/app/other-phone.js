import { hash } from 'node:crypto';

import { buildJpeg } from './sample-media.js';

const DEFAULT_ITEMS = [{ isLive: true }, {}, { text: 'Keys left with the agent.' }];

/** Calls the memory `server` directly as `user`, as the same person's second phone would. */
export function createOtherPhone(server, user) {
    /** Returns the reply's body, and throws unless the status is 2xx. */
    async function sendRequest(method, url, body, extraHeaders) {
        const headers = { authorization: `Bearer ${server.database.createToken(user)}`, ...extraHeaders };
        const reply = await server.handleRequest({ method, url, headers, body });
        if (reply.status >= 300) {
            throw new Error(`${method} ${url} returned ${reply.status}: ${reply.body}`);
        }
        return reply.body && JSON.parse(reply.body);
    }

    async function addPhoto(recordId, { isLive }) {
        const content = buildJpeg();
        const ticket = isLive ? await sendRequest('POST', '/tickets', { kind: 'photo' }) : null;
        const file = { contentHash: hash('sha256', content), bytes: content.length, mimeType: 'image/jpeg' };
        const item = await sendRequest('POST', '/items', { recordId, kind: 'photo', ticketId: ticket?.id, ...file });
        await sendRequest('PATCH', item.uploadUrl, content, { 'tus-resumable': '1.0.0', 'upload-offset': '0' });
        return item;
    }

    /** `item` is `{ text }` for a note, or `{ isLive }` for a photo. */
    function addItem(recordId, item) {
        return item.text
            ? sendRequest('POST', '/items', { recordId, kind: 'note', ...item })
            : addPhoto(recordId, item);
    }

    async function createDraft({ title = 'Move-out, Flat 4B', items = DEFAULT_ITEMS } = {}) {
        const { id } = await sendRequest('POST', '/records', { title });
        for (const item of items) {
            await addItem(id, item);
        }
        return sendRequest('GET', `/records/${id}`);
    }

    async function publishRecord({ title, items, ...options } = {}) {
        const { id } = await createDraft({ title, items });
        await sendRequest('POST', `/records/${id}/publish`, options);
        return sendRequest('GET', `/records/${id}`);
    }

    return { sendRequest, addItem, createDraft, publishRecord };
}
