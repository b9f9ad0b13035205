const NEXT_INDEX_SLOT = 0;
const ABORT_SLOT = 1;

/** The counters that the main thread and the workers of one hashing pass share, without exchanging messages. */
export class PassState {
    static create(objectCount) {
        const allocate = (ArrayType, length) =>
            new ArrayType(new SharedArrayBuffer(length * ArrayType.BYTES_PER_ELEMENT));
        return new PassState({
            control: allocate(Int32Array, 2),
            hashedBytes: allocate(BigInt64Array, objectCount),
            doneFlags: allocate(Uint8Array, objectCount),
        });
    }

    /** `arrays` survives structured cloning, so a worker can construct its own view of the same memory. */
    constructor(arrays) {
        this.arrays = arrays;
    }

    /** Returns the index of an object that no thread has claimed yet, or null if there is nothing left to do. */
    claimIndex() {
        const index = Atomics.add(this.arrays.control, NEXT_INDEX_SLOT, 1);
        return this.#isClaimable(index) ? index : null;
    }

    hasUnclaimedObjects() {
        return this.#isClaimable(Atomics.load(this.arrays.control, NEXT_INDEX_SLOT));
    }

    abortPass() {
        Atomics.store(this.arrays.control, ABORT_SLOT, 1);
    }

    isAborted() {
        return Atomics.load(this.arrays.control, ABORT_SLOT) === 1;
    }

    addHashedBytes(index, byteCount) {
        Atomics.add(this.arrays.hashedBytes, index, BigInt(byteCount));
    }

    markDone(index) {
        Atomics.store(this.arrays.doneFlags, index, 1);
    }

    getProgress(index) {
        return {
            hashedBytes: Number(Atomics.load(this.arrays.hashedBytes, index)),
            isDone: Atomics.load(this.arrays.doneFlags, index) === 1,
        };
    }

    #isClaimable(index) {
        return index < this.arrays.doneFlags.length && !this.isAborted();
    }
}
