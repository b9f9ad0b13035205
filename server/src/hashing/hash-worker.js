// The worker-thread entry point of HashingPool.
import { createHash } from 'node:crypto';
import { parentPort, threadId, workerData } from 'node:worker_threads';
import zlib from 'node:zlib';

import { HASH_MISSING, HASH_UNREADABLE } from '@waxmark/core';

import { createStore } from '../storage/create-store.js';
import { ObjectMissingError } from '../storage/store-errors.js';
import { PassState } from './pass-state.js';

// A task claims no further object after this time, so that a long pass does not starve queued ones.
const TIME_SLICE_MS = 25;

const store = await createStore(workerData.storeSettings);
parentPort.postMessage({ loadedThreadId: threadId });

/** Claims and hashes objects of `keys` for one time slice. Returns `[{ index, result }]`. */
export default async function hashClaimedObjects({ keys, stateArrays, includeCrc32 }) {
    const state = new PassState(stateArrays);
    const deadline = performance.now() + TIME_SLICE_MS;
    const entries = [];
    do {
        const index = state.claimIndex();
        if (index === null) {
            break;
        }
        entries.push({ index, result: await hashObject(keys[index], { index, state, includeCrc32 }) });
        state.markDone(index);
    } while (performance.now() < deadline);
    return entries;
}

async function hashObject(key, { index, state, includeCrc32 }) {
    const hasher = createHash('sha256');
    let crc32;
    try {
        const { bytes, version } = await store.scanObject(key, (chunk) => {
            if (state.isAborted()) {
                throw new Error('The hashing pass was aborted.');
            }
            hasher.update(chunk);
            if (includeCrc32) {
                crc32 = zlib.crc32(chunk, crc32);
            }
            state.addHashedBytes(index, chunk.length);
        });
        return { hash: hasher.digest('hex'), version, bytes, crc32 };
    } catch (error) {
        return error instanceof ObjectMissingError
            ? { hash: HASH_MISSING }
            : { hash: HASH_UNREADABLE, errorCode: error.code ?? error.name };
    }
}
