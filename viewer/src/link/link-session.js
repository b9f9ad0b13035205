import { checkOpenReply, createHasher, MEDIA_URL_LIFETIME_MS, SECOND_MS } from '@waxmark/core';

import { RecordSession } from '../record/record-session.js';
import { downloadFile, fetchTrustedKeys, FileRefusedError, probeFile, requestOpen } from './link-api.js';

const REFUSAL_PHASES = {
    unavailable: 'unavailable',
    'password-required': 'password',
    'wrong-password': 'password',
    locked: 'locked',
};

/**
 * A record opened through its link. `trustedKeys` replaces the keys that the server publishes. `state.phase` is one of:
 *
 * - `checking`, with `progress`
 * - `checked`, with `result` and the server's `reply`
 * - `password`, with `attemptsLeft` after a wrong one
 * - `locked`, with `lockedUntil` in milliseconds on the device's clock
 * - `unavailable`
 * - `error`, with the server's `errorCode` if it answered
 */
export class LinkSession extends RecordSession {
    #visit;
    #password;
    #openedAt;
    #pendingRenewal = null;

    constructor({ origin, slug, trustedKeys }) {
        super();
        this.origin = origin;
        this.slug = slug;
        this.trustedKeys = trustedKeys;
        this.updateState({ phase: 'checking', progress: null });
    }

    /** The first open, or a retry after an error. Never rejects. */
    openLink() {
        this.updateState({ phase: 'checking', progress: null });
        return this.#openInForeground();
    }

    /** The phase stays `password` until the server accepts the password. Never rejects. */
    submitPassword(password) {
        this.#password = password;
        return this.#openInForeground();
    }

    clearLock() {
        this.updateState({ phase: 'password', attemptsLeft: undefined });
    }

    /** Opens again in the background, for a fresh verdict and fresh URLs. A failed request leaves the page as it is. */
    renewLink() {
        this.#pendingRenewal ??= this.#requestState()
            .then((changes) => {
                if (changes.phase === 'error') {
                    throw new Error(`The renewal was refused with code ${changes.errorCode}.`);
                }
                this.updateState(changes);
            })
            .finally(() => (this.#pendingRenewal = null));
        return this.#pendingRenewal;
    }

    /** Returns whether the verdict on screen is as old as the lifetime of its media URLs. */
    isStale() {
        return this.state.phase === 'checked' && Date.now() - this.#openedAt >= MEDIA_URL_LIFETIME_MS;
    }

    readFile(position, variant, onChunk, signal) {
        const sealedBytes = variant === 'original' ? this.getItem(position).bytes : null;
        return this.#callWithRenewal(position, variant, (url) => downloadFile({ url, sealedBytes, onChunk, signal }));
    }

    resolveOriginalUrl(position) {
        return this.#callWithRenewal(position, 'original', async (url) => {
            await probeFile(url);
            return url;
        });
    }

    /** `format` is `zip` or `pdf`. Renewing first shows a deletion or a change on the page, not as a broken download. */
    async resolveExportUrl(format) {
        await this.renewLink();
        const { phase, result, reply } = this.state;
        if (phase !== 'checked' || result.verdict !== 'sealed') {
            throw new Error(`No export is available in phase ${phase} with verdict ${result.verdict}.`);
        }
        return this.#resolveUrl(reply.downloads[format]);
    }

    /**
     * Downloads and hashes the given `variants` of each item that has no problem, one chunk in memory at a time, and
     * returns the positions that matched. A mismatch changes the verdict. A failed download rejects.
     */
    async checkFiles({ variants, signal, onProgress, createFileHasher = createHasher }) {
        const listIntactFiles = () => this.state.result.items.filter((item) => item.kind !== 'note' && !item.problem);
        const items = listIntactFiles();
        const totalBytes = items.reduce((sum, item) => sum + item.bytes, 0);
        const matchedPositions = new Set(items.map((item) => item.position));
        let checkedBytes = 0;

        for (const [checkedItems, { position, preview }] of items.entries()) {
            for (const variant of variants.filter((name) => name === 'original' || preview)) {
                const onChunk = (chunk) => {
                    checkedBytes += variant === 'original' ? chunk.length : 0;
                    onProgress({ checkedItems, totalItems: items.length, checkedBytes, totalBytes });
                };
                if (!(await this.#checkFile(position, variant, { hasher: createFileHasher(), onChunk, signal }))) {
                    matchedPositions.delete(position);
                }
            }
        }

        // A server could report a problem so that an item is skipped, and omit it from a later renewal.
        const skippedItem = listIntactFiles().find((item) => !matchedPositions.has(item.position));
        if (skippedItem) {
            throw new Error(`The item at position ${skippedItem.position} was not hashed.`);
        }
        return matchedPositions;
    }

    /** Returns whether the file matches. Returns false if its download failed because the item now has a problem. */
    async #checkFile(position, variant, { hasher, onChunk, signal }) {
        function handleChunk(chunk) {
            hasher.update(chunk);
            onChunk(chunk);
        }
        try {
            await this.readFile(position, variant, handleChunk, signal);
        } catch (error) {
            if (this.getItem(position)?.problem) {
                return false;
            }
            throw error;
        }
        return this.applyHash(position, variant, hasher.getHash());
    }

    async #openInForeground() {
        const onProgress = (progress) => this.updateState({ phase: 'checking', progress });
        this.updateState(await this.#requestState(onProgress).catch(() => ({ phase: 'error', errorCode: null })));
    }

    /** Sends one open, and returns the changes to the state that its reply calls for. */
    async #requestState(onProgress) {
        const { origin, slug } = this;
        const credentials = { password: this.#password, visit: this.#visit };
        // The keys come first, so that a failure to get them costs no password attempt and writes no receipt.
        const trustedKeys = this.trustedKeys ?? (await fetchTrustedKeys(origin));
        const reply = await requestOpen({ origin, slug, credentials, onProgress });

        const phase = reply.verdict ? 'checked' : REFUSAL_PHASES[reply.code];
        if (!phase) {
            return { phase: 'error', errorCode: reply.code };
        }
        this.#password = undefined;
        this.#visit = reply.visit;
        if (phase !== 'checked') {
            return {
                phase,
                attemptsLeft: reply.attemptsLeft,
                lockedUntil: Date.now() + reply.retryAfterSec * SECOND_MS,
            };
        }
        this.#openedAt = Date.now();
        const result = checkOpenReply({ slug, reply, trustedKeys });
        return { phase, reply, result: result.sealed ? this.applyMismatches(result) : result };
    }

    /** Calls `request` with the file's URL. If the server refuses it, renews once and calls it with the new URL. */
    async #callWithRenewal(position, variant, request) {
        const getUrl = () => this.#resolveUrl(this.getItem(position)?.[variant === 'preview' ? 'previewUrl' : 'url']);
        const { reply } = this.state;
        try {
            return await request(getUrl());
        } catch (error) {
            if (!(error instanceof FileRefusedError) || this.state.phase !== 'checked') {
                throw error;
            }
            // Another file's refusal may have caused a renewal in the meantime.
            if (this.state.reply === reply) {
                await this.renewLink();
            }
            return request(getUrl());
        }
    }

    /** Keeps only the path and query of `url`, so that a reply cannot direct a request to another host. */
    #resolveUrl(url) {
        if (!url) {
            throw new Error('The reply has no URL for this file.');
        }
        const { pathname, search } = new URL(url, this.origin);
        return Object.assign(new URL(this.origin), { pathname, search }).href;
    }
}
