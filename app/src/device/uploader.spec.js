import { randomBytes } from 'node:crypto';

import { MEGABYTE } from '@waxmark/core';
import { createCacheFile, listFileUris, readContent } from '@waxmark/test/app/device-mocks.js';
import { File, Paths } from 'expo-file-system';

import { StorageFullError } from './device-errors.js';
import { files } from './files.js';
import { uploader } from './uploader.js';

const CONTENT = randomBytes(5 * MEGABYTE);
const UPLOAD_URL = 'https://waxmark.example/uploads/item';

let uploadSpy;
let sentBody;

beforeEach(() => {
    uploadSpy = jest.spyOn(File.prototype, 'upload').mockImplementation(async function (url, { onProgress }) {
        sentBody = readContent(this.uri);
        onProgress({ bytesSent: 40, totalBytes: sentBody.length });
        return { status: 204, headers: { 'Upload-Offset': '110' }, body: '' };
    });
});

async function sendChunk(options) {
    const fileName = await files.adoptFile(createCacheFile(CONTENT).uri, 'account/item');
    return uploader.sendChunk({ url: UPLOAD_URL, headers: {}, fileName, offset: 10, length: 100, ...options });
}

describe('uploader', () => {
    it('sends exactly the requested range', async () => {
        await sendChunk({ offset: 7, length: 4 * MEGABYTE + 3 });
        expect(sentBody.equals(CONTENT.subarray(7, 4 * MEGABYTE + 10))).toBe(true);
    });

    it('reads a large chunk in blocks of at most 2 MB', async () => {
        const readSpy = jest.spyOn(files, 'readRange');
        await sendChunk({ offset: 1, length: CONTENT.length - 1 });
        expect(Math.max(...readSpy.mock.calls.map(([, , length]) => length))).toBe(2 * MEGABYTE);
    });

    it('sends a whole file without a copy, so that it works on a full disk', async () => {
        await sendChunk({ offset: 0, length: CONTENT.length });
        expect(uploadSpy.mock.contexts[0].uri).toBe(files.getUri('account/item.jpg'));
    });

    it('sends a PATCH whose header values are strings', async () => {
        await sendChunk({ headers: { 'Upload-Offset': 10 } });
        const expectedOptions = { httpMethod: 'PATCH', headers: { 'Upload-Offset': '10' } };
        expect(uploadSpy).toHaveBeenCalledWith(UPLOAD_URL, expect.objectContaining(expectedOptions));
    });

    it('gives the reply with lower-case header names', async () => {
        expect(await sendChunk()).toEqual({ status: 204, headers: { 'upload-offset': '110' }, body: '' });
    });

    it('reports progress within the chunk', async () => {
        const onProgress = jest.fn();
        await sendChunk({ onProgress });
        expect(onProgress).toHaveBeenCalledWith(40);
    });

    it('leaves no temporary file after a success', async () => {
        await sendChunk();
        expect(listFileUris(Paths.cache)).toEqual([]);
    });

    it('leaves no temporary file after a lost connection', async () => {
        uploadSpy.mockRejectedValue(new Error('The network connection was lost.'));
        await expect(sendChunk()).rejects.toThrow('connection was lost');
        expect(listFileUris(Paths.cache)).toEqual([]);
    });

    it('rejects with an AbortError once its signal has aborted', async () => {
        uploadSpy.mockRestore();
        await expect(sendChunk({ signal: AbortSignal.abort() })).rejects.toMatchObject({ name: 'AbortError' });
    });

    it('reports a disk that is too full for the temporary file', async () => {
        jest.spyOn(File.prototype, 'open').mockImplementationOnce(() => {
            throw new Error('write failed: ENOSPC (No space left on device)');
        });
        await expect(sendChunk()).rejects.toThrow(StorageFullError);
    });
});
