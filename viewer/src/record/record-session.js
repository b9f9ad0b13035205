import { applyItemHashes, createHasher } from '@waxmark/core';

const HASH_FIELDS = { original: 'computedHash', preview: 'computedPreviewHash' };

/**
 * The observable state of one record on screen, and the page's only access to its files. A file's `variant`
 * is `original` or `preview`.
 *
 * `state.result` is core's check result, and `state.previewUrls` maps positions to previews that matched the seal.
 * A subclass implements `readFile(position, variant, onChunk, signal)` and `resolveOriginalUrl(position)`.
 */
export class RecordSession {
    state = { result: null, previewUrls: {} };
    #listeners = new Set();
    #mismatches = [];

    /** Calls `listener(state)` after each change, and returns a function that unsubscribes it. */
    subscribe(listener) {
        this.#listeners.add(listener);
        return () => this.#listeners.delete(listener);
    }

    updateState(changes) {
        this.state = { ...this.state, ...changes };
        this.#listeners.forEach((listener) => listener(this.state));
    }

    getItem(position) {
        return this.state.result.items[position];
    }

    /** Returns the positions of the photos that can be shown and whose preview has not been loaded. */
    listUnloadedPreviews() {
        return this.state.result.items
            .filter((item) => item.preview && !item.problem && !this.state.previewUrls[item.position])
            .map((item) => item.position);
    }

    async loadPreview(position, signal) {
        this.setPreviewUrl(position, await this.createVerifiedUrl(position, 'preview', signal));
    }

    setPreviewUrl(position, url) {
        this.updateState({ previewUrls: { [position]: url, ...this.state.previewUrls } });
    }

    /** Returns an object URL for exactly the bytes that were hashed. Rejects if they do not match the seal. */
    async createVerifiedUrl(position, variant, signal) {
        const item = this.getItem(position);
        const hasher = createHasher();
        const parts = [];
        function handleChunk(chunk) {
            hasher.update(chunk);
            // A Blob per chunk keeps large files out of the JavaScript heap.
            parts.push(new Blob([chunk]));
        }
        await this.readFile(position, variant, handleChunk, signal);
        if (!this.applyHash(position, variant, hasher.getHash())) {
            throw new Error(`The ${variant} at position ${position} does not match its sealed hash.`);
        }
        const type = variant === 'preview' ? item.preview.mimeType : item.mimeType;
        return URL.createObjectURL(new Blob(parts, { type }));
    }

    /** Returns whether `hash` is the sealed one. A mismatch changes the verdict. */
    applyHash(position, variant, hash) {
        const hashes = { [HASH_FIELDS[variant]]: hash };
        const result = applyItemHashes(this.state.result, position, hashes);
        if (result !== this.state.result) {
            this.#mismatches.push({ position, hashes });
            this.updateState({ result });
        }
        return result.items[position].problem === null;
    }

    /** Returns `result` with every mismatch found on this device, so that a later reply cannot clear one. */
    applyMismatches(result) {
        return this.#mismatches.reduce(
            (currentResult, { position, hashes }) => applyItemHashes(currentResult, position, hashes),
            result,
        );
    }
}
