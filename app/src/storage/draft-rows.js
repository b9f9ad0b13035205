const DRAFT_PREFIX = 'drafts/';
const ITEM_PREFIX = 'items/';

/** Returns `{ drafts, items }`, each keyed by id. */
export async function readDraftRows(storage) {
    const [drafts, items] = await Promise.all([storage.readRows(DRAFT_PREFIX), storage.readRows(ITEM_PREFIX)]);
    return { drafts: indexById(drafts), items: indexById(items) };
}

/**
 * Writes the rows in which `state` differs from `savedState`. A draft's row decides which items exist, so item rows
 * are written before it and removed after it: a kill part-way leaves at most an item row that no draft lists.
 */
export async function writeChangedDraftRows(storage, savedState, state) {
    await storage.writeRows([
        ...listChangedRows(ITEM_PREFIX, savedState.items, state.items),
        ...listChangedRows(DRAFT_PREFIX, savedState.drafts, state.drafts),
    ]);
    await storage.removeRows([
        ...listRemovedRowNames(DRAFT_PREFIX, savedState.drafts, state.drafts),
        ...listRemovedRowNames(ITEM_PREFIX, savedState.items, state.items),
    ]);
}

export function indexById(entities) {
    return Object.fromEntries(entities.map((entity) => [entity.id, entity]));
}

function listChangedRows(prefix, savedEntities, entities) {
    return Object.values(entities)
        .filter((entity) => entity !== savedEntities[entity.id])
        .map((entity) => [`${prefix}${entity.id}`, entity]);
}

function listRemovedRowNames(prefix, savedEntities, entities) {
    return Object.keys(savedEntities)
        .filter((id) => !entities[id])
        .map((id) => `${prefix}${id}`);
}
