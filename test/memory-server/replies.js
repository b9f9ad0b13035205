import { buildLink, getRecordStatus } from '@waxmark/core';

const USER_FIELDS = ['id', 'displayName', 'email', 'tier', 'proExpiresAt', 'createdAt'];
const RECORD_FIELDS = [
    'id',
    'title',
    'slug',
    'permanent',
    'expiresAt',
    'sealHash',
    'sealedAt',
    'branding',
    'createdAt',
];
const ITEM_FIELDS = [
    ...['id', 'recordId', 'kind', 'origin', 'text', 'mimeType', 'bytes', 'durationSec', 'width', 'height'],
    ...['contentHash', 'captureTicketId', 'serverCapturedAt', 'uploadState', 'downgradeReason', 'failureReason'],
];

function pickFields(row, fieldNames) {
    return Object.fromEntries(fieldNames.map((name) => [name, row[name] ?? null]));
}

export function buildUserReply(user) {
    return pickFields(user, USER_FIELDS);
}

export function buildSessionReply(database, user) {
    return { token: database.createToken(user), user: buildUserReply(user) };
}

export function buildItemReply({ item, record }) {
    const hasFile = item.uploadState === 'done' && item.kind !== 'note';
    return {
        ...pickFields(item, ITEM_FIELDS),
        position: record.items.indexOf(item),
        hashReceivedAt: (item.origin === 'live' && item.hashReceivedAt) || null,
        uploadUrl: item.chunks ? `/uploads/${item.id}` : null,
        thumbnailUrl: hasFile && item.kind === 'photo' ? `/items/${item.id}/thumbnail` : null,
        originalUrl: hasFile && record.status === 'draft' ? `/items/${item.id}/original` : null,
    };
}

export function buildRecordReply(database, record) {
    const items = record.items.map((item) => buildItemReply({ item, record }));
    return {
        ...pickFields(record, RECORD_FIELDS),
        status: getRecordStatus(record, database.getTime()),
        url: record.slug ? buildLink(database.origin, record.slug) : null,
        hasPassword: Boolean(record.password),
        itemCount: items.length,
        thumbnailUrl: items.find((item) => item.thumbnailUrl)?.thumbnailUrl ?? null,
        items,
    };
}

const PAGE_SIZE = 30;

/** Returns `{ rows, nextCursor }`. A cursor is the id of the last row of the previous page. */
export function buildPage(allRows, cursor) {
    const startIndex = allRows.findIndex((row) => row.id === cursor) + 1;
    const rows = allRows.slice(startIndex, startIndex + PAGE_SIZE);
    return { rows, nextCursor: startIndex + PAGE_SIZE < allRows.length ? rows.at(-1).id : null };
}
