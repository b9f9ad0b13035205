import { createReadStream } from 'node:fs';
import { appendFile, stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { paginateListObjectsV2 } from '@aws-sdk/client-s3';
import { MEGABYTE, MINUTE_MS, SECOND_MS } from '@waxmark/core';

import { addReadTimeout, createS3Client } from './s3-client.js';
import { getSegmentKey, selectContiguousSegments } from './segments.js';
import { ObjectChangedError, ObjectMissingError } from './store-errors.js';
import { removeStaleTemporaryFiles, withTemporaryFile } from './temporary-files.js';

const SEGMENT_BYTES = 8 * MEGABYTE;

/** Keeps objects in a bucket of an S3-compatible store, which must be consistent after a write. */
export class S3Store {
    constructor(storeSettings) {
        this.bucket = storeSettings.bucket;
        this.client = createS3Client(storeSettings);
    }

    /** Fails if the bucket does not exist. Some stores would create a misspelled one on the first write. */
    async initialize() {
        await this.client.listObjectsV2({ Bucket: this.bucket, MaxKeys: 1 });
    }

    async scanObject(key, onChunk) {
        const { stream, bytes, version } = await this.openObject(key);
        for await (const chunk of stream) {
            onChunk(chunk);
        }
        return { bytes, version };
    }

    async openObject(key, { version, start, end } = {}) {
        const range = start === undefined ? undefined : `bytes=${start}-${end ?? ''}`;
        const { Body, ContentLength, ContentRange, ETag } = await this.client
            .getObject({ Bucket: this.bucket, Key: key, IfMatch: version, Range: range })
            .catch((error) => {
                throw convertReadError(error, key);
            });
        const bytes = ContentRange ? Number(ContentRange.split('/')[1]) : ContentLength;
        return { stream: addReadTimeout(Body), bytes, version: ETag };
    }

    async putObject(key, content) {
        await this.client.putObject({ Bucket: this.bucket, Key: key, Body: content });
    }

    async *listObjects(prefix) {
        const pages = paginateListObjectsV2({ client: this.client }, { Bucket: this.bucket, Prefix: prefix });
        for await (const { Contents = [] } of pages) {
            yield* Contents.map((object) => object.Key);
        }
    }

    async getUploadOffset(keys) {
        const segments = await this.#findSegments(keys);
        return segments.at(-1)?.end ?? 0;
    }

    async appendUpload({ stagingKey }, offset, source) {
        let newOffset = offset;
        while (!source.readableEnded) {
            newOffset = await this.#storeSegment(stagingKey, newOffset, source);
        }
        return newOffset;
    }

    async withUploadFile(keys, action) {
        await removeStaleTemporaryFiles();
        return withTemporaryFile(async (filePath) => {
            for (const { key, skipBytes } of await this.#findSegments(keys)) {
                const { stream } = await this.openObject(key, { start: skipBytes });
                await appendFile(filePath, stream).finally(() => stream.destroy());
            }
            return action(filePath);
        });
    }

    async commitUpload({ stagingKey, storageKey }, filePath) {
        await this.#putFile(storageKey, filePath);
        await this.#deleteObjects(await this.#listKeys(stagingKey));
    }

    async deleteUpload({ stagingKey, storageKey, previewKey }) {
        await this.#deleteObjects([...(await this.#listKeys(stagingKey)), storageKey, previewKey]);
    }

    close() {
        this.client.destroy();
    }

    /** The original is the only segment if a server stopped between commitUpload and its database commit. */
    async #findSegments({ stagingKey, storageKey }) {
        const { Contents: [original] = [] } = await this.client.listObjectsV2({
            Bucket: this.bucket,
            Prefix: storageKey,
        });
        if (original) {
            return [{ key: storageKey, skipBytes: 0, end: original.Size }];
        }
        return selectContiguousSegments(await this.#listKeys(stagingKey));
    }

    /** Buffers the segment on disk, so that slow uploads hold no memory. Returns the offset after it. */
    #storeSegment(stagingKey, start, source) {
        return withTemporaryFile(async (filePath) => {
            await appendFile(filePath, readSegment(source));
            const { size } = await stat(filePath);
            if (size > 0) {
                await this.#putFile(getSegmentKey(stagingKey, start, start + size), filePath);
            }
            return start + size;
        });
    }

    async #putFile(key, filePath) {
        const { size } = await stat(filePath);
        const requestTimeout = MINUTE_MS + Math.ceil(size / MEGABYTE) * SECOND_MS;
        const body = createReadStream(filePath, { highWaterMark: MEGABYTE });
        try {
            await Promise.all([
                this.client.putObject(
                    { Bucket: this.bucket, Key: key, Body: body, ContentLength: size },
                    { requestTimeout },
                ),
                finished(body),
            ]);
        } finally {
            body.destroy();
        }
    }

    #listKeys(prefix) {
        return Readable.from(this.listObjects(prefix)).toArray();
    }

    // Not DeleteObjects, which needs a checksum header that S3-compatible stores disagree about.
    async #deleteObjects(keys) {
        for (const key of keys) {
            await this.client.deleteObject({ Bucket: this.bucket, Key: key });
        }
    }
}

/** Yields chunks until they reach SEGMENT_BYTES or `source` ends, and leaves the rest of `source` unread. */
async function* readSegment(source) {
    let byteCount = 0;
    for await (const chunk of source.iterator({ destroyOnReturn: false })) {
        yield chunk;
        byteCount += chunk.length;
        if (byteCount >= SEGMENT_BYTES) {
            return;
        }
    }
}

/** Only NoSuchKey means that the object is missing. A 404 can also come from a proxy, or be NoSuchBucket. */
function convertReadError(error, key) {
    if (error.name === 'NoSuchKey') {
        return new ObjectMissingError(key);
    }
    return error.name === 'PreconditionFailed' ? new ObjectChangedError(key) : error;
}
