import { buildDraft, buildItem, hasLocalContent } from '../drafts/draft-model.js';

/** Returns the items whose content this phone still holds, because their record never checked as sealed. */
export function listRecoverableItems(draftStore, recordId) {
    return draftStore.getDraft(recordId)?.publication ? draftStore.listItems(recordId).filter(hasLocalContent) : [];
}

/** Moves those items into a new draft and returns its id. Their tickets are used, so they become attached items. */
export async function recoverFiles({ draftStore, recordChecks, device }, recordId) {
    const { title, itemIds, publication } = draftStore.getDraft(recordId);
    if (publication.sealHash !== null) {
        await recordChecks.saveFingerprint(recordId, publication.sealHash);
    }
    const draftId = device.createId();
    const items = listRecoverableItems(draftStore, recordId).map((item) =>
        buildItem({
            ...item,
            id: device.createId(),
            recordId: draftId,
            ticketId: null,
            server: null,
            hasUnsentContent: true,
        }),
    );
    const draft = buildDraft({ id: draftId, title, itemIds: items.map(({ id }) => id), hasUnsentOrder: true });
    draftStore.applyChanges({ drafts: [draft], items, droppedIds: [recordId, ...itemIds] });
    await draftStore.saveIfPossible();
    return draftId;
}
