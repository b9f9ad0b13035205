import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { Dependencies, Injectable } from '@nestjs/common';
import { HASH_UNREADABLE } from '@waxmark/core';

import { ObjectHasherService } from '../hashing/object-hasher.service.js';
import { ApiError, ServiceUnavailableError } from '../http/api-error.js';
import { STORE } from '../injection-tokens.js';

export class SealMismatchError extends ApiError {
    constructor() {
        super(409, 'not-sealed', 'This record no longer matches its seal. Open it again to see what changed.');
    }
}

/** Reads stored objects for anything that is derived from them, and hashes exactly the bytes that it returns. */
@Injectable()
@Dependencies(STORE, ObjectHasherService)
export class VerifiedObjectsService {
    constructor(store, objectHasher) {
        this.store = store;
        this.objectHasher = objectHasher;
    }

    /**
     * Hashes `objects` (`[{ key, hash, bytes }]`) in worker threads, and returns `[{ bytes, crc32, version }]`. Throws
     * unless each has its `hash`. `bytes` is an optional scheduling hint.
     */
    async checkObjects(objects) {
        const results = await this.objectHasher.hashObjects(
            objects.map(({ key, bytes = 0 }) => ({ key, bytes })),
            { includeCrc32: true },
        );
        if (results.some(({ hash }) => hash === HASH_UNREADABLE)) {
            throw new ServiceUnavailableError('storage-unavailable');
        }
        if (results.some(({ hash }, index) => hash !== objects[index].hash)) {
            throw new SealMismatchError();
        }
        return results;
    }

    /**
     * Yields the object's chunks, of `version` if one is given. The last chunk is withheld unless the whole object has
     * `expectedHash`.
     */
    async *streamObject(key, expectedHash, version) {
        const hash = createHash('sha256');
        let withheldChunk = Buffer.alloc(0);
        for await (const chunk of this.#readChunks(key, version)) {
            hash.update(chunk);
            yield withheldChunk;
            withheldChunk = chunk;
        }
        if (hash.digest('hex') !== expectedHash) {
            throw new SealMismatchError();
        }
        yield withheldChunk;
    }

    readObject(key, expectedHash) {
        return buffer(this.streamObject(key, expectedHash));
    }

    async *#readChunks(key, version) {
        try {
            const { stream } = await this.store.openObject(key, { version });
            yield* stream;
        } catch (error) {
            throw new ServiceUnavailableError('storage-unavailable', error);
        }
    }
}
