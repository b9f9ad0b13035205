import { generateKeyPairSync, hash, sign } from 'node:crypto';
import { appendFile, copyFile, readFile, rm, truncate, writeFile } from 'node:fs/promises';

import { buildManifest, buildStatement, deriveSlug } from '@waxmark/core';
import { exportPublicKey, readKeyFile } from '@waxmark/server/src/cryptography/signing-key.js';
import { beforeAll, describe, expect, it } from 'vitest';

import { useTestServer } from '../../support/use-test-server.js';
import { flipBit, openRecord } from './link-helpers.js';

const server = useTestServer();
let owner;

beforeAll(async () => {
    owner = await server.createUser();
    // Whoever can edit rows can also drop the constraints, so the check must not rely on them.
    await server.runQuery(`ALTER TABLE items DROP CONSTRAINT one_item_per_position,
        DROP CONSTRAINT only_live_item_has_time, DROP CONSTRAINT live_item_has_ticket`);
});

/** Publishes a live photo, an attached photo and a note. `restoreRecord` resets its rows and files to that state. */
async function publishRestorableRecord() {
    const record = await owner.publishRecord();
    const paths = await Promise.all(record.items.slice(0, 2).map(({ id }) => server.getStoredPaths(id)));
    const files = paths.flatMap(Object.values);
    const contents = await Promise.all(files.map((file) => readFile(file)));
    const recordRows = await server.runQuery('SELECT * FROM records WHERE id = $1', [record.id]);
    const itemRows = await server.runQuery('SELECT * FROM items WHERE "recordId" = $1', [record.id]);

    async function restoreRecord() {
        await Promise.all(files.map((file, index) => writeFile(file, contents[index])));
        await server.runQuery('DELETE FROM records WHERE id = $1', [record.id]);
        await insertRows('records', recordRows);
        await insertRows('items', itemRows);
    }
    return { record, paths, restoreRecord };
}

function insertRows(table, rows) {
    const sql = `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`;
    return server.runQuery(sql, [JSON.stringify(rows)]);
}

function createSqlChange(sql) {
    return ({ record }) => server.runQuery(sql, [record.id]);
}

function createItemChange(position, assignments) {
    return createSqlChange(`UPDATE items SET ${assignments} WHERE "recordId" = $1 AND position = ${position}`);
}

function createRecordChange(assignments) {
    return createSqlChange(`UPDATE records SET ${assignments} WHERE id = $1`);
}

function createNoteInsertion(position) {
    return createSqlChange(`INSERT INTO items (id, "recordId", position, kind, origin, text, "uploadState")
        VALUES (gen_random_uuid(), $1, ${position}, 'note', 'attached', 'Added later.', 'pending')`);
}

/** Changes the title, then replaces the manifest, the statement and the signature to match. Returns the statement. */
async function resealRecord(record, privateKey) {
    const [row] = await server.runQuery('SELECT manifest, statement FROM records WHERE id = $1', [record.id]);
    const manifest = buildManifest({ ...JSON.parse(row.manifest), title: 'Forged' });
    const sealHash = hash('sha256', manifest);
    const publicKey = exportPublicKey(privateKey);
    const sealedItems = JSON.parse(row.statement).items.map((item, index) => ({ ...record.items[index], ...item }));
    const statement = buildStatement({ ...JSON.parse(row.statement), items: sealedItems, sealHash, publicKey });
    await server.runQuery(
        `UPDATE records SET title = 'Forged', manifest = $2, "sealHash" = $3, statement = $4, signature = $5
         WHERE id = $1`,
        [record.id, manifest, sealHash, statement, sign(null, Buffer.from(statement), privateKey).toString('hex')],
    );
    return statement;
}

async function resealWithRealKey({ record }) {
    await resealRecord(record, await readKeyFile(server.settings.sealKeyFile));
}

async function replaceFileAndHash(context) {
    await writeFile(context.paths[0].original, 'forged');
    await createItemChange(0, `"contentHash" = '${hash('sha256', 'forged')}'`)(context);
}

async function replacePreviewAndHash(context) {
    await writeFile(context.paths[0].preview, 'forged');
    await createItemChange(0, `"previewHash" = '${hash('sha256', 'forged')}'`)(context);
}

// Each case is [name, expected problem code, expected position, applyChange].
const ITEM_CHANGES = [
    ['one bit flipped, with size and time kept', 'item-changed', 0, ({ paths }) => flipBit(paths[0].original)],
    ['a file cut short', 'item-changed', 1, ({ paths }) => truncate(paths[1].original, 100)],
    ['a file emptied', 'item-changed', 1, ({ paths }) => truncate(paths[1].original, 0)],
    ['a byte appended to a file', 'item-changed', 1, ({ paths }) => appendFile(paths[1].original, '\0')],
    ['a file swapped', 'item-changed', 0, ({ paths }) => copyFile(paths[1].original, paths[0].original)],
    ['a file swapped together with its stored hash', 'item-changed', 0, replaceFileAndHash],
    ['a file removed', 'item-missing', 0, ({ paths }) => rm(paths[0].original)],
    ['a preview swapped', 'preview-changed', 0, ({ paths }) => copyFile(paths[1].preview, paths[0].preview)],
    ['a preview swapped together with its stored hash', 'preview-changed', 0, replacePreviewAndHash],
    ['a preview removed', 'preview-changed', 1, ({ paths }) => rm(paths[1].preview)],
    ['a previewKey cleared', 'preview-changed', 1, createItemChange(1, '"previewKey" = NULL')],
    ['a storageKey cleared', 'item-missing', 0, createItemChange(0, '"storageKey" = NULL, bytes = NULL')],
    ['a storageKey redirected', 'item-changed', 0, createItemChange(0, '"storageKey" = "previewKey"')],
    ['a storageKey outside the store', 'item-missing', 0, createItemChange(0, `"storageKey" = '../seal-key.pem'`)],
    ['a stored hash edited', 'item-changed', 0, createItemChange(0, `"contentHash" = 'unreadable'`)],
    ['a note edited', 'item-changed', 2, createItemChange(2, `text = text || ' '`)],
    ['a note cleared', 'item-missing', 2, createItemChange(2, 'text = NULL')],
    ['a kind edited', 'label-changed', 1, createItemChange(1, `kind = 'video'`)],
    ['an attached item labelled live', 'label-changed', 1, createItemChange(1, `origin = 'live'`)],
    ['a live item labelled attached', 'label-changed', 0, createItemChange(0, `origin = 'attached'`)],
    ['a time given to an attached item', 'label-changed', 1, createItemChange(1, '"serverCapturedAt" = now()')],
    ...[
        `"serverCapturedAt" + interval '1 millisecond'`,
        `("serverCapturedAt"::text || ' BC')::timestamptz`,
        `'infinity'`,
        `'294276-01-01'`,
        'NULL',
    ].map((time) => [`a time set to ${time}`, 'label-changed', 0, createItemChange(0, `"serverCapturedAt" = ${time}`)]),
    ['a row removed', 'item-missing', 1, createSqlChange('DELETE FROM items WHERE "recordId" = $1 AND position = 1')],
    ['a row added at the end', 'item-added', 3, createNoteInsertion(3)],
    ['a row added at a negative position', 'item-added', -1, createNoteInsertion(-1)],
    ['a second row added at a position', 'item-added', 2, createNoteInsertion(2)],
];

// Each case is [name, expected problem code, applyChange].
const DOCUMENT_CHANGES = [
    ['the whole record resealed with the real key', 'link-mismatch', resealWithRealKey],
    ['the statement edited', 'link-mismatch', createRecordChange(`statement = statement || ' '`)],
    ['the statement cleared', 'link-mismatch', createRecordChange('statement = NULL')],
    ['the signature replaced', 'bad-signature', createRecordChange(`signature = repeat('f', 128)`)],
    ['the signature cut short', 'bad-signature', createRecordChange('signature = left(signature, 7)')],
    ['the signature cleared', 'bad-signature', createRecordChange('signature = NULL')],
    ['the manifest edited', 'seal-mismatch', createRecordChange(`manifest = replace(manifest, 'attached', 'live')`)],
    ['the manifest made unparsable', 'seal-mismatch', createRecordChange(`manifest = '{'`)],
    ['the manifest cleared', 'seal-mismatch', createRecordChange('manifest = NULL')],
    ['the fingerprint edited', 'seal-mismatch', createRecordChange(`"sealHash" = repeat('0', 64)`)],
    ['the fingerprint cleared', 'seal-mismatch', createRecordChange('"sealHash" = NULL')],
];

/** Returns the replies to an open after `applyChange`, and to another after it has been undone. */
async function openChangedAndRestored(applyChange) {
    const context = await publishRestorableRecord();
    // An earlier open would populate any cache that could hide the change.
    await openRecord(server, context.record);
    await applyChange(context);
    const changedReply = await openRecord(server, context.record);
    await context.restoreRecord();
    return { changedReply, restoredReply: await openRecord(server, context.record) };
}

describe('a change gives TAMPERED, and undoing it gives SEALED', () => {
    it.each(ITEM_CHANGES)('%s: only that item is named and withheld', async (name, code, position, applyChange) => {
        const { changedReply, restoredReply } = await openChangedAndRestored(applyChange);

        expect(changedReply).toMatchObject({ verdict: 'tampered', problems: [{ code, position }], downloads: null });
        const expectedPositions = [0, 1, 2].filter((otherPosition) => otherPosition !== position);
        expect(changedReply.items.map((item) => item.position)).toEqual(expectedPositions);
        expect(restoredReply.verdict).toBe('sealed');
    });

    it.each(DOCUMENT_CHANGES)('%s: no item is given out', async (name, code, applyChange) => {
        const { changedReply, restoredReply } = await openChangedAndRestored(applyChange);

        expect(changedReply).toMatchObject({ verdict: 'tampered', problems: [{ code }], items: [], downloads: null });
        expect(restoredReply.verdict).toBe('sealed');
    });

    it('the title edited', async () => {
        const { changedReply, restoredReply } = await openChangedAndRestored(createRecordChange(`title = 'Flat 5C'`));

        expect(changedReply).toMatchObject({ verdict: 'tampered', problems: [{ code: 'title-changed' }] });
        expect(restoredReply.verdict).toBe('sealed');
    });

    it('two items reordered', async () => {
        const { changedReply, restoredReply } = await openChangedAndRestored(
            createSqlChange('UPDATE items SET position = 1 - position WHERE "recordId" = $1 AND position < 2'),
        );

        expect(changedReply).toMatchObject({ verdict: 'tampered', problems: [{ position: 0 }, { position: 1 }] });
        expect(restoredReply.verdict).toBe('sealed');
    });

    it('every row removed', async () => {
        const { changedReply, restoredReply } = await openChangedAndRestored(
            createSqlChange('DELETE FROM items WHERE "recordId" = $1'),
        );

        expect(changedReply).toMatchObject({ verdict: 'tampered', items: [] });
        expect(restoredReply.verdict).toBe('sealed');
    });
});

it('a record and a link forged together under another key are unverifiable, and show nothing', async () => {
    const record = await owner.publishRecord();
    const slug = deriveSlug(await resealRecord(record, generateKeyPairSync('ed25519').privateKey));
    await server.runQuery('UPDATE records SET slug = $2 WHERE id = $1', [record.id, slug]);

    expect(await openRecord(server, { slug })).toMatchObject({
        verdict: 'unverifiable',
        problems: [{ code: 'unknown-key' }],
        items: [],
        downloads: null,
    });
});

it('columns that the seal does not compare never reach a viewer', async () => {
    const record = await owner.publishRecord();
    await createItemChange(0, `text = 'Forged caption', "mimeType" = 'text/html', bytes = 1`)({ record });

    const { items } = await openRecord(server, record);
    const { headers } = await server.anonymous.request('GET', items[0].url);

    expect(items[0].text).toBeNull();
    expect(headers.get('Content-Type')).toBe('image/jpeg');
    expect(headers.get('Content-Length')).toBe(String(record.items[0].bytes));
});
