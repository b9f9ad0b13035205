import { checkOpenReply, parseLink } from '@waxmark/core';

import { AppError } from '../../app-error.js';

export const CHECK_INCONCLUSIVE = {
    code: 'unverifiable',
    message: 'The record couldn’t be checked just now. Try again.',
};

const FINGERPRINT_MISMATCH = { verdict: 'tampered', problems: [{ code: 'seal-mismatch' }], sealed: null, items: [] };

/** The refusals of a check by a server that does not have the record as published, for example after a restore. */
const UNPUBLISHED_CODES = ['not-found', 'not-published'];

/** The row that keeps the fingerprint of a record whose files have left the phone. */
function getFingerprintRowName(recordId) {
    return `fingerprints/${recordId}`;
}

/** Returns the owner's check of a published record. A `sealed` verdict is the only thing that releases its files. */
export function createRecordChecks({ api, draftStore, draftSync, recordsCache, storage }) {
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

    /** The link comes from the server, so without this a record replaced together with its link would pass. */
    async function matchesSavedFingerprint(recordId, sealed) {
        const savedSealHash = await storage.readRow(getFingerprintRowName(recordId));
        return savedSealHash === null || savedSealHash === sealed.sealHash;
    }

    /** Never rejects: on a full disk, releasing the record's files is what frees space. */
    function saveFingerprint(recordId, sealHash) {
        return storage.writeRows([[getFingerprintRowName(recordId), sealHash]]).catch(() => {});
    }

    /** Never rejects: a deletion must succeed on a full disk. */
    function removeFingerprint(recordId) {
        return storage.removeRows([getFingerprintRowName(recordId)]).catch(() => {});
    }

    async function compareWithLocalHashes(recordId, result) {
        if (!result.sealed) {
            return result;
        }
        if (!draftStore.getDraft(recordId)?.publication) {
            return (await matchesSavedFingerprint(recordId, result.sealed)) ? result : FINGERPRINT_MISMATCH;
        }
        if (!matchesLocalDraft(recordId, result.sealed)) {
            return FINGERPRINT_MISMATCH;
        }
        if (result.verdict === 'sealed') {
            await saveFingerprint(recordId, result.sealed.sealHash);
            await draftStore.wipeDraft(recordId);
        }
        return result;
    }

    async function fetchResult(recordId, url) {
        const [reply, { keys }] = await Promise.all([api.checkRecord(recordId), api.getPublicKeys()]);
        const linkResult = checkOpenReply({ slug: parseLink(url)?.slug, reply, trustedKeys: keys });
        const result = await compareWithLocalHashes(recordId, linkResult);
        const buildSource = (address) => address && { uri: api.resolveUrl(address) };
        const downloads = result.verdict === 'sealed' ? reply.downloads : null;
        return {
            ...result,
            url,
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
            if (!UNPUBLISHED_CODES.includes(error.code)) {
                throw error;
            }
            // The phone may hold the only copy, so the record becomes a draft again and is merged like any other.
            draftSync.markDraftStale(id);
            draftStore.updateDraft(id, { publication: null });
        }
    }

    /** One task for each published record whose files are still on the phone. */
    function listCheckTasks() {
        return draftStore
            .listDrafts()
            .filter((draft) => draft.publication !== null && !skippedRecordIds.has(draft.id))
            .map((draft) => ({ key: draft.id, run: () => runCheckTask(draft) }));
    }

    return { checkRecord, listCheckTasks, saveFingerprint, removeFingerprint };
}
