import { randomUUID } from 'node:crypto';

import { createApi } from '../../app/src/network/api.js';
import { describeFile } from '../support/api-client.js';
import { createPhoto } from '../support/photos.js';
import { waitUntil } from '../support/wait-until.js';

/** Returns the app's own API client for `backend`, so the suite also covers the requests that the app builds. */
export function createContractClient(backend, token) {
    const contentsByFileName = new Map();

    async function sendChunk({ url, headers, fileName, offset, length }) {
        const body = contentsByFileName.get(fileName).subarray(offset, offset + length);
        const response = await fetch(url, { method: 'PATCH', headers, body });
        return { status: response.status, headers: Object.fromEntries(response.headers), body: await response.text() };
    }

    const device = { uploader: { sendChunk }, crashReports: { reportFailedCall() {} } };
    const api = createApi({ apiUrl: backend.url, device, token, signal: new AbortController().signal });

    /** Returns the new offset. */
    function sendRange(item, content, offset = 0, length = content.length - offset) {
        contentsByFileName.set(item.id, content);
        const chunk = { fileName: item.id, offset, length, abortController: new AbortController() };
        return api.sendUploadChunk(item.uploadUrl, chunk);
    }

    /** Sends `content` from `offset` on, and returns the item once it is `done` or `failed`. */
    async function uploadFile(item, content, offset) {
        await sendRange(item, content, offset);
        return waitUntil(async () => {
            const currentItem = await api.getItem(item.id);
            return ['done', 'failed'].includes(currentItem.uploadState) && currentItem;
        });
    }

    /** Creates an item without sending its bytes, and returns `{ item, content, body }`. */
    async function declareFile(recordId, { kind = 'photo', content: givenContent, ticketId } = {}) {
        const content = givenContent ?? (await createPhoto());
        const body = { id: randomUUID(), recordId, kind, ticketId, ...describeFile(content, kind) };
        return { item: await api.createItem(body), content, body };
    }

    async function addFile(recordId, options) {
        const { item, content } = await declareFile(recordId, options);
        return uploadFile(item, content);
    }

    const addNote = (recordId, text = 'Keys left with the agent.') => api.createItem({ recordId, kind: 'note', text });
    return { ...api, sendRange, uploadFile, declareFile, addFile, addNote };
}
