import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { Dependencies, Injectable } from '@nestjs/common';

import { ApiError, ServiceUnavailableError } from '../http/api-error.js';
import { STORE } from '../storage/store.token.js';

export class SealMismatchError extends ApiError {
    constructor() {
        super(409, 'not-sealed', 'This record no longer matches its seal. Open it again to see what changed.');
    }
}

/** Reads stored objects for anything that is derived from them, and hashes the very bytes that it hands out. */
@Injectable()
@Dependencies(STORE)
export class VerifiedObjectsService {
    constructor(store) {
        this.store = store;
    }

    /** Yields the object's chunks. The last one is withheld unless the whole object has `expectedHash`. */
    async *streamObject(key, expectedHash) {
        const hash = createHash('sha256');
        let withheldChunk = Buffer.alloc(0);
        for await (const chunk of this.#readChunks(key)) {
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

    async *#readChunks(key) {
        try {
            const { stream } = await this.store.openObject(key);
            yield* stream;
        } catch (error) {
            throw new ServiceUnavailableError('storage-unavailable', error);
        }
    }
}
