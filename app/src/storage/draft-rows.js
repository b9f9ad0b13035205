const DRAFT_PREFIX = 'drafts/';
const ITEM_PREFIX = 'items/';

/** Returns `{ drafts, items }`, each keyed by id. */
export async function readDraftRows(storage) {
    const [drafts, items] = await Promise.all([storage.readRows(DRAFT_PREFIX), storage.readRows(ITEM_PREFIX)]);
    return { drafts: indexById(drafts), items: indexById(items) };
}

/**
 * Writes the rows in which `state` differs from `savedState`. A batch is not atomic on iOS, so the order matters: a
 * draft's row decides which items exist, so item rows are written before it and removed after it.
 */
export async function writeChangedDraftRows(storage, savedState, state) {
    const changedItems = listChangedEntities(savedState.items, state.items);
    await storage.writeRows(changedItems.map((item) => [`${ITEM_PREFIX}${item.id}`, item]));

    // An item that moves to a new draft must be listed there before its old draft stops listing it.
    const changedDrafts = listChangedEntities(savedState.drafts, state.drafts);
    const newDrafts = changedDrafts.filter(({ id }) => !savedState.drafts[id]);
    for (const draft of new Set([...newDrafts, ...changedDrafts])) {
        await storage.writeRows([[`${DRAFT_PREFIX}${draft.id}`, draft]]);
    }

    await storage.removeRows(listRemovedRowNames(DRAFT_PREFIX, savedState.drafts, state.drafts));
    await storage.removeRows(listRemovedRowNames(ITEM_PREFIX, savedState.items, state.items));
}

export function indexById(entities) {
    return Object.fromEntries(entities.map((entity) => [entity.id, entity]));
}

function listChangedEntities(savedEntities, entities) {
    return Object.values(entities).filter((entity) => entity !== savedEntities[entity.id]);
}

function listRemovedRowNames(prefix, savedEntities, entities) {
    return Object.keys(savedEntities)
        .filter((id) => !entities[id])
        .map((id) => `${prefix}${id}`);
}
