import { RecordSession } from '../record/record-session.js';

/** A record whose files come from its ZIP. `result` is that of checkZip. */
export class ArchiveSession extends RecordSession {
    #originalUrls = new Map();

    constructor(result) {
        super();
        this.updateState({ result });
    }

    readFile(position, variant, onChunk, signal) {
        const { entry, previewEntry } = this.getItem(position);
        return (variant === 'preview' ? previewEntry : entry).read((chunk) => {
            if (signal?.aborted) {
                throw new Error(`Reading the ${variant} at position ${position} was aborted.`);
            }
            onChunk(chunk);
        });
    }

    async resolveOriginalUrl(position) {
        if (!this.#originalUrls.has(position)) {
            this.#originalUrls.set(position, await this.createVerifiedUrl(position, 'original'));
        }
        return this.#originalUrls.get(position);
    }

    releaseFiles() {
        const urls = [...this.#originalUrls.values(), ...Object.values(this.state.previewUrls)];
        urls.forEach((url) => URL.revokeObjectURL(url));
    }
}
