const CAPTURE_NAME_PATTERN = /\/([0-9a-f-]+)_(photo|video|voice)_([0-9a-f-]+)_([0-9a-f-]+)(\.\w*)?$/;

/**
 * Returns the name of an item's file without its extension, in its account's directory. A capture's name holds what
 * is needed to restore its item, because a full disk can allow the move of the file and refuse the write of the row.
 */
export function buildFileBaseName(accountId, { id, kind, recordId, ticketId }) {
    return ticketId ? `${accountId}/${id}_${kind}_${recordId}_${ticketId}` : `${accountId}/${id}`;
}

/** Returns `{ id, kind, recordId, ticketId, fileName }`, or null if `fileName` is not a capture's. */
export function parseCaptureFileName(fileName) {
    const match = CAPTURE_NAME_PATTERN.exec(fileName);
    if (!match) {
        return null;
    }
    const [, id, kind, recordId, ticketId] = match;
    return { id, kind, recordId, ticketId, fileName };
}
