import { hash } from 'node:crypto';

import { createPhoto } from './photos.js';
import { waitUntil } from './wait-until.js';

export const TUS_HEADERS = { 'Tus-Resumable': '1.0.0', 'Content-Type': 'application/offset+octet-stream' };

const DEFAULT_NOTE_TEXT = 'Keys left with the agent.';
const DEFAULT_MIME_TYPES = { photo: 'image/jpeg', video: 'video/mp4', voice: 'audio/mp4' };

/** Returns the fields with which a client declares the file `content` of an item of `kind`. */
export function describeFile(content, kind = 'photo') {
    return { contentHash: hash('sha256', content), bytes: content.length, mimeType: DEFAULT_MIME_TYPES[kind] };
}

/** Calls the HTTP API at `origin`, as the holder of `token` if there is one. */
export class ApiClient {
    constructor(origin, { token, user } = {}) {
        this.origin = origin;
        this.token = token;
        this.user = user;
    }

    /** Returns the raw Response. `url` may be relative. */
    fetch(url, { headers, ...options } = {}) {
        const authorization = this.token && { Authorization: `Bearer ${this.token}` };
        return fetch(new URL(url, this.origin), { ...options, headers: { ...authorization, ...headers } });
    }

    /** Sends `body` as JSON and returns `{ status, headers, body }`. */
    async request(method, url, body, headers) {
        const response = await this.fetch(url, {
            method,
            headers: { ...(body !== undefined && { 'Content-Type': 'application/json' }), ...headers },
            body: JSON.stringify(body),
        });
        const text = await response.text();
        const isJson = text !== '' && response.headers.get('Content-Type')?.startsWith('application/json');
        return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
    }

    /** Returns the reply's body, and throws unless the status is 2xx. */
    async requestOk(method, url, body, headers) {
        const reply = await this.request(method, url, body, headers);
        if (reply.status >= 300) {
            throw new Error(`${method} ${url} returned ${reply.status}: ${JSON.stringify(reply.body)}`);
        }
        return reply.body;
    }

    /** Returns a client for a new user of `tier`. */
    async createUser(tier = 'free') {
        return new ApiClient(this.origin, await this.requestOk('POST', '/dev/users', { tier }));
    }

    createDraft(title = 'Move-out, Flat 4B') {
        return this.requestOk('POST', '/records', { title });
    }

    createTicket(kind = 'photo') {
        return this.requestOk('POST', '/tickets', { kind });
    }

    addNote(recordId, text = DEFAULT_NOTE_TEXT) {
        return this.requestOk('POST', '/items', { recordId, kind: 'note', text });
    }

    /** Sends one tus PATCH and returns the raw Response. */
    sendChunk(item, chunk, offset = 0) {
        const headers = { ...TUS_HEADERS, 'Upload-Offset': String(offset) };
        return this.fetch(item.uploadUrl, { method: 'PATCH', headers, body: chunk, duplex: 'half' });
    }

    /** Returns the item once its `uploadState` is `done` or `failed`. */
    waitForUpload(itemId) {
        return waitUntil(async () => {
            const item = await this.requestOk('GET', `/items/${itemId}`);
            return ['done', 'failed'].includes(item.uploadState) && item;
        });
    }

    /** Creates an item, uploads `content` (by default a new photo), and returns the item as `done` or `failed`. */
    async addFile(recordId, { kind = 'photo', content, isLive = false } = {}) {
        const bytes = content ?? (await createPhoto());
        const ticketId = isLive ? (await this.createTicket(kind)).id : undefined;
        const item = await this.requestOk('POST', '/items', { recordId, kind, ticketId, ...describeFile(bytes, kind) });
        if (item.uploadState === 'failed') {
            return item;
        }
        const response = await this.sendChunk(item, bytes);
        if (!response.ok) {
            throw new Error(`PATCH ${item.uploadUrl} returned ${response.status}: ${await response.text()}`);
        }
        return this.waitForUpload(item.id);
    }

    /**
     * Publishes a new record and returns it with `items`, `slug` and `url`. Each entry of `items` is `{ text }` for a
     * note, or the options of addFile. The default is a live photo, an attached photo and a note.
     */
    async publishRecord({ title, items = [{ isLive: true }, {}, { text: DEFAULT_NOTE_TEXT }], ...options } = {}) {
        const { id } = await this.createDraft(title);
        for (const item of items) {
            await (item.text === undefined ? this.addFile(id, item) : this.addNote(id, item.text));
        }
        await this.requestOk('POST', `/records/${id}/publish`, options);
        return this.requestOk('GET', `/records/${id}`);
    }

    /** Returns `{ status, headers, body }` of a viewer's open. */
    openLink(slug, body = {}, headers) {
        return this.request('POST', `/v/${slug}/open`, body, headers);
    }
}
