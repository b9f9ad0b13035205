import { computeSealHash } from '@waxmark/core';

import { AppError } from '../../app-error.js';
import { getEditableDraft } from '../drafts/draft-editing.js';
import { isDraftEditable } from '../drafts/draft-model.js';
import { mergePublishedRecord } from '../drafts/merge-server-record.js';
import { selectPublishReadiness } from '../drafts/publish-readiness.js';

const PUBLISH_UNCONFIRMED = {
    code: 'publish-unconfirmed',
    message: 'The connection dropped, so the record may or may not be sealed yet. Nothing is lost. Try again.',
};

/** Returns the action that seals a draft. */
export function createPublishing(dependencies) {
    const { api, draftStore, draftSync, queue, recordChecks, recordsCache, device, environmentStore, getTier } =
        dependencies;
    // The latest attempt for each record. After a lost reply, trying again repeats it even if the draft is gone.
    const snapshotsByRecordId = new Map();

    /** Returns the draft as the owner sees it now, with a fingerprint made from this phone's own hashes. */
    function takeSnapshot(recordId) {
        const draft = getEditableDraft(draftStore, recordId);
        const conditions = { recordId, tier: getTier(), isOnline: environmentStore.getState().isOnline };
        const { blocker } = selectPublishReadiness(draftStore.store.getState(), conditions);
        if (blocker) {
            throw new AppError(blocker);
        }
        const items = draftStore.listItems(recordId).map(({ id, kind, contentHash, server }) => ({
            ...server,
            id,
            kind,
            contentHash,
        }));
        return { draft, items, sealHash: computeSealHash({ title: draft.title, items }) };
    }

    /** The call is idempotent, so a lost reply is fetched by repeating it. */
    async function requestPublishing(recordId, body) {
        try {
            return await api.publishRecord(recordId, body).catch((error) => {
                if (error.isRefusal) {
                    throw error;
                }
                return api.publishRecord(recordId, body);
            });
        } catch (error) {
            // The record may be published after all, or the refusal may have failed some of its items.
            queue.requestRefresh(recordId);
            throw error.isFromApi ? error : new AppError(PUBLISH_UNCONFIRMED);
        }
    }

    function markPublished(recordId, sealedItems, publication) {
        const draft = draftStore.getDraft(recordId);
        if (isDraftEditable(draft)) {
            const items = draftStore.listItems(recordId);
            const { createId } = device;
            draftStore.applyChanges(mergePublishedRecord({ draft, items, sealedItems, publication, createId }));
        } else {
            draftStore.updateDraft(recordId, { publication });
        }
    }

    async function fetchVerdict(recordId, { url, sealHash }) {
        try {
            const { verdict, sealed } = await recordChecks.checkRecord(recordId, url);
            return sealed && sealed.sealHash !== sealHash ? 'tampered' : verdict;
        } catch {
            return 'unverifiable';
        }
    }

    /** Returns the server's reply with `verdict`: the app's check of the new link against its own fingerprint. */
    async function publishDraft(recordId, { password, permanent = false } = {}) {
        if (isDraftEditable(draftStore.getDraft(recordId)) || !snapshotsByRecordId.has(recordId)) {
            snapshotsByRecordId.set(recordId, takeSnapshot(recordId));
            await draftSync.sendRecordChanges(recordId);
        }
        const { draft, items, sealHash } = snapshotsByRecordId.get(recordId);
        const reply = await requestPublishing(recordId, { password: password || undefined, permanent, sealHash });
        snapshotsByRecordId.delete(recordId);

        await recordsCache.putRecord({
            ...reply,
            id: recordId,
            title: draft.title,
            createdAt: draft.createdAt,
            status: 'published',
            itemCount: items.length,
            permanent,
            hasPassword: Boolean(password),
            thumbnailUrl: items.find((item) => item.thumbnailUrl)?.thumbnailUrl ?? null,
        });
        const publication = { url: reply.url, sealHash };
        // The check starts first, so that the queue does not start a second one when it sees the publication.
        const verdictPromise = fetchVerdict(recordId, publication);
        markPublished(recordId, items, publication);
        await draftStore.saveIfPossible();
        const verdict = await verdictPromise;
        queue.resetBackoff();
        return { ...reply, sealHash, verdict };
    }

    return { publishDraft };
}
