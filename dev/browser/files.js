import { StorageFullError } from '@waxmark/app/src/device/device-errors.js';
import { createStore, del, entries, get, set } from 'idb-keyval';

import { getDevValue } from './dev-state.js';

/** Returns `device.files` on IndexedDB. A stored Blob is a handle, so loading all of them reads no content. */
export async function loadBrowserFiles() {
    const store = createStore('waxmark-dev', 'files');
    const blobs = new Map(await entries(store));
    const objectUrls = new Map();

    function getBlob(fileName) {
        if (!blobs.has(fileName)) {
            throw new Error(`No file has fileName=${fileName}.`);
        }
        return blobs.get(fileName);
    }

    function revokeObjectUrl(fileName) {
        URL.revokeObjectURL(objectUrls.get(fileName));
        objectUrls.delete(fileName);
    }

    async function saveBlob(fileName, blob) {
        if (getDevValue('isStorageFull')) {
            throw new StorageFullError();
        }
        await set(fileName, blob, store);
        // `blob` may refer to a picked file, which can change on disk. The stored copy cannot.
        blobs.set(fileName, await get(fileName, store));
        revokeObjectUrl(fileName);
    }

    async function listFiles(directory) {
        return [...blobs.keys()].filter((fileName) => fileName.startsWith(`${directory}/`));
    }

    async function deleteFile(fileName) {
        await del(fileName, store);
        blobs.delete(fileName);
        revokeObjectUrl(fileName);
    }

    return {
        getBlob,
        listFiles,
        deleteFile,
        async adoptFile(sourceUri, baseName) {
            await saveBlob(baseName, await fetchBlob(sourceUri));
            URL.revokeObjectURL(sourceUri);
            return baseName;
        },
        getUri(fileName) {
            if (!objectUrls.has(fileName)) {
                objectUrls.set(fileName, URL.createObjectURL(blobs.get(fileName) ?? new Blob()));
            }
            return objectUrls.get(fileName);
        },
        async getSize(fileName) {
            return blobs.get(fileName)?.size ?? null;
        },
        async readRange(fileName, offset, length) {
            const range = getBlob(fileName).slice(offset, offset + length);
            return new Uint8Array(await range.arrayBuffer());
        },
        async writeRange(fileName, offset, bytes) {
            const blob = getBlob(fileName);
            const parts = [blob.slice(0, offset), bytes, blob.slice(offset + bytes.length)];
            await saveBlob(fileName, new Blob(parts, { type: blob.type }));
        },
        async deleteDirectory(directory) {
            await Promise.all((await listFiles(directory)).map(deleteFile));
        },
        async deleteTemporaryFile(uri) {
            URL.revokeObjectURL(uri);
        },
        // Object URLs do not outlive the page.
        async deleteTemporaryFiles() {},
    };
}

export async function fetchBlob(uri) {
    const response = await fetch(uri);
    if (!response.ok) {
        throw new Error(`The download failed with status=${response.status}.`);
    }
    return response.blob();
}
