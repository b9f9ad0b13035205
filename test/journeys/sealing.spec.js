import { writeFile } from 'node:fs/promises';

import { formatUtcDateTime } from '@waxmark/core';
import { describe, expect, it } from 'vitest';

import { createPhoto } from '../support/photos.js';
import { getBanner, getItemCard, submitPassword, waitForHeading, waitForVerdict } from '../viewer/viewer-steps.js';
import {
    addNote,
    attachFiles,
    createPhotoFile,
    fetchRecord,
    getItemRow,
    publishRecord,
    takePhoto,
} from './steps/editor-steps.js';
import { readText } from './steps/locators.js';
import { useEditor } from './steps/use-editor.js';

describe('a record made in the app, in the viewer', () => {
    const { server, openDraft, openViewer } = useEditor();

    it('acceptance check 2: Live photo publish', async () => {
        const { page, user } = await openDraft();
        await takePhoto(page);
        await addNote(page, 'Keys left with the agent.');

        const viewer = await openViewer(await publishRecord(page));

        const [photo] = (await fetchRecord(user)).items;
        const [ticket] = await server.runQuery('SELECT * FROM capture_tickets WHERE id = $1', [photo.captureTicketId]);
        expect(await waitForVerdict(viewer)).toBe('SEALED');
        expect(await readText(getItemCard(viewer, 1))).toContain('CAPTURED LIVE');
        expect(await readText(getItemCard(viewer, 1).locator('time').first())).toBe(formatUtcDateTime(ticket.issuedAt));
        expect(await readText(getItemCard(viewer, 2))).toContain('Keys left with the agent.');
        expect(await readText(viewer.getByRole('contentinfo'))).toContain('Sealed with Waxmark');
    });

    it('acceptance check 3: Attached photo label', async () => {
        const { page } = await openDraft();
        await attachFiles(page, [await createPhotoFile()]);

        const viewer = await openViewer(await publishRecord(page));

        expect(await waitForVerdict(viewer)).toBe('SEALED');
        const cardText = await readText(getItemCard(viewer, 1));
        expect(cardText).toContain('Attached');
        expect(cardText).not.toMatch(/CAPTURED LIVE|\d:\d\d|UTC/);
    });

    it('acceptance check 4: Tamper detection', async () => {
        const { page, user } = await openDraft();
        await addNote(page);
        await takePhoto(page);
        const viewer = await openViewer(await publishRecord(page));
        expect(await waitForVerdict(viewer)).toBe('SEALED');

        const { original } = await server.getStoredPaths((await fetchRecord(user)).items[1].id);
        await writeFile(original, await createPhoto());
        await viewer.reload();

        expect(await waitForVerdict(viewer)).toBe('TAMPERED');
        expect(await readText(getBanner(viewer))).toContain('Item 2 is not what was sealed.');
    });

    it('acceptance check 7: Password protection', async () => {
        const { page } = await openDraft({ tier: 'pro' });
        await addNote(page);
        const viewer = await openViewer(await publishRecord(page, { password: 'blue door' }));

        for (let attempt = 1; attempt <= 5; attempt += 1) {
            await submitPassword(viewer, 'red door');
        }
        await waitForHeading(viewer, 'Too many wrong passwords');
        expect(await readText(viewer.getByRole('timer'))).toMatch(/^(15:00|14:\d\d)$/);

        await server.advanceClock(13 * 60);
        await viewer.reload();
        await waitForHeading(viewer, 'Too many wrong passwords');

        await server.advanceClock(2 * 60);
        await viewer.reload();
        await submitPassword(viewer, 'blue door');
        expect(await waitForVerdict(viewer)).toBe('SEALED');
    });

    it('keeps markup in a title and a note as text', async () => {
        const title = '<b>Flat</b> "4B" & <img src=x>';
        const note = '<script>document.title = "changed"</script>\n<a href="#top">link</a>';
        const { page } = await openDraft({ title });
        await addNote(page, note);
        expect(await readText(getItemRow(page, 1))).toContain('<script>document.title = "changed"</script>');

        const viewer = await openViewer(await publishRecord(page));

        expect(await waitForVerdict(viewer)).toBe('SEALED');
        expect(await readText(viewer.getByRole('heading', { level: 1 }))).toBe(title);
        expect(await readText(getItemCard(viewer, 1))).toContain(note);
    });
});
