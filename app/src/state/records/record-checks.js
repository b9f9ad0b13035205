import { checkOpenReply, parseLink } from '@waxmark/core';

import { AppError } from '../../app-error.js';

export const CHECK_INCONCLUSIVE = {
    code: 'unverifiable',
    message: 'The record couldn’t be checked just now. Try again.',
};

/** Returns the owner's check of a published record. A `sealed` verdict is the only thing that releases its files. */
export function createRecordChecks({ api, draftStore, recordsCache }) {
    // Records whose check is running, or ended as `tampered`. The queue does not check these again in this launch.
    const skippedRecordIds = new Set();

    /** Returns whether the `sealed` record has the fingerprint and every content hash that this phone computed. */
    function matchesLocalDraft(recordId, sealed) {
        const { sealHash } = draftStore.getDraft(recordId).publication;
        const sealedHashes = new Set(sealed.items.map((item) => item.contentHash));
        return (
            (sealHash === null || sealHash === sealed.sealHash) &&
            draftStore.listItems(recordId).every((item) => sealedHashes.has(item.contentHash))
        );
    }

    async function compareWithLocalDraft(recordId, result) {
        if (!result.sealed || !draftStore.getDraft(recordId)?.publication) {
            return result;
        }
        if (!matchesLocalDraft(recordId, result.sealed)) {
            return { verdict: 'tampered', problems: [{ code: 'seal-mismatch' }], sealed: null, items: [] };
        }
        if (result.verdict === 'sealed') {
            await draftStore.wipeDraft(recordId);
        }
        return result;
    }

    async function fetchResult(recordId, url) {
        const [reply, { keys }] = await Promise.all([api.checkRecord(recordId), api.getPublicKeys()]);
        const linkResult = checkOpenReply({ slug: parseLink(url)?.slug, reply, trustedKeys: keys });
        const result = await compareWithLocalDraft(recordId, linkResult);
        const buildSource = (address) => address && { uri: api.resolveUrl(address) };
        const downloads = result.verdict === 'sealed' ? reply.downloads : null;
        return {
            ...result,
            checkedAt: reply.checkedAt,
            downloads: downloads && { zip: api.resolveUrl(downloads.zip), pdf: api.resolveUrl(downloads.pdf) },
            items: result.items.map((item) => ({
                ...item,
                source: buildSource(item.url),
                thumbnailSource: buildSource(item.previewUrl),
            })),
        };
    }

    /** Has the server hash the record again, and checks its reply against the link `url`. Nothing is cached. */
    async function checkRecord(recordId, url) {
        skippedRecordIds.add(recordId);
        let result;
        try {
            result = await fetchResult(recordId, url);
            return result;
        } finally {
            if (result?.verdict !== 'tampered') {
                skippedRecordIds.delete(recordId);
            }
        }
    }

    async function runCheckTask({ id, publication }) {
        try {
            const { verdict } = await checkRecord(id, publication.url);
            if (verdict === 'unverifiable') {
                throw new AppError(CHECK_INCONCLUSIVE);
            }
        } catch (error) {
            if (error.code !== 'not-found') {
                throw error;
            }
            await recordsCache.removeRecord(id);
            await draftStore.wipeDraft(id);
        }
    }

    /** One task for each published record whose files are still on the phone. */
    function listCheckTasks() {
        return draftStore
            .listDrafts()
            .filter((draft) => draft.publication !== null && !skippedRecordIds.has(draft.id))
            .map((draft) => ({ key: draft.id, run: () => runCheckTask(draft) }));
    }

    return { checkRecord, listCheckTasks };
}
