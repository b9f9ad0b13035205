import { describe, expect, it } from 'vitest';

import { readMediaFixture } from '../support/media-fixtures.js';
import { getItemCard, waitForVerdict } from '../viewer/viewer-steps.js';
import {
    answerDialog,
    attachFiles,
    fetchRecord,
    getItemRow,
    publishRecord,
    readItemNames,
    recordUntil,
    recordVideo,
    recordVoice,
} from './steps/editor-steps.js';
import { getButton, readText } from './steps/locators.js';
import { openRecord } from './steps/record-steps.js';
import { useEditor } from './steps/use-editor.js';

/** Returns a function that reads the seconds from the start of the page's MediaRecorder to its stop. */
async function measureRecorderDuration(page) {
    await page.evaluate(() => {
        for (const methodName of ['start', 'stop']) {
            const method = MediaRecorder.prototype[methodName];
            MediaRecorder.prototype[methodName] = function markAndCall(...parameters) {
                performance.mark(methodName);
                return method.apply(this, parameters);
            };
        }
    });
    return () => page.evaluate(() => performance.measure('recording', 'start', 'stop').duration / 1000);
}

describe('voice and video', () => {
    const { openDraft, openViewer } = useEditor();

    // Runs in real time, so that the server has to accept a real recording of full length.
    it('acceptance check 5: Free voice limit', async () => {
        const { page } = await openDraft();
        await getButton(page, 'Voice').click();
        expect(await readText(page.getByRole('timer'))).toBe('1:00left of 1:00');
        const readRecorderDurationSec = await measureRecorderDuration(page);

        await getButton(page, 'Start recording').click();

        await page.getByText('Stopped at your plan’s limit of 60 seconds.').waitFor({ timeout: 120_000 });
        await getButton(page, 'Done').click();
        await getItemRow(page, 1, 'CAPTURED LIVE.*Uploaded').waitFor();
        // Not the file's length, because Chromium's synthetic microphone can drop audio on a busy machine.
        expect(Math.round(await readRecorderDurationSec())).toBe(60);
    });

    it('acceptance check 6: Free video blocked', async () => {
        const { page } = await openDraft();

        await getButton(page, 'Video').click();

        await expect.poll(() => page.getByRole('heading').allTextContents()).toContain('Waxmark Pro');
    });

    it('leads a Free user to the Paywall for a library video, and does not attach it', async () => {
        const { page } = await openDraft();

        await attachFiles(page, [{ name: 'clip.mp4', mimeType: 'video/mp4', buffer: readMediaFixture('video.mp4') }]);

        await expect.poll(() => page.getByRole('heading').allTextContents()).toContain('Waxmark Pro');
        await getButton(page, 'Close').click();
        await page.getByText('0 of 20 items').waitFor();
        expect(await readItemNames(page)).toEqual([]);
    });

    it('shows a recording as failed if the app was killed during it, and removes it', async () => {
        const { page, user } = await openDraft({ title: 'Cellar' });
        await getButton(page, 'Voice').click();
        await recordUntil(page, /^0:/);

        await page.reload();
        await openRecord(page, 'Cellar');

        expect(await readText(page.getByRole('alert'))).toContain('The app was closed during this recording');
        await getButton(page, 'Remove').click();
        await answerDialog(page, 'Remove');
        await page.getByText('0 of 20 items').waitFor();
        await expect.poll(async () => (await fetchRecord(user)).items).toEqual([]);
    });

    it('plays a voice note in the Editor, and seeks in it', async () => {
        const { page } = await openDraft();
        await recordVoice(page);
        await getItemRow(page, 1, 'Voice note 0:\\d\\d, CAPTURED LIVE').click();
        const readPosition = () => readText(page.getByRole('timer'));

        await getButton(page, 'Play').click();
        await expect.poll(readPosition).not.toBe('0:00');
        await expect.poll(readPosition).toBe('0:00');

        await page.getByRole('slider', { name: 'Playback position' }).click();
        await expect.poll(readPosition).not.toBe('0:00');
    });

    it('records a live video that plays in the Editor and in the viewer', async () => {
        const { page } = await openDraft({ tier: 'pro' });
        const readPlayedSec = (videoPage) => videoPage.locator('video').evaluate((video) => video.currentTime);
        await recordVideo(page);

        await getItemRow(page, 1, 'Video 0:\\d\\d, CAPTURED LIVE').click();
        await page.locator('video').press('Space');
        await expect.poll(() => readPlayedSec(page)).toBeGreaterThan(0);
        await getButton(page, 'Close').click();

        const viewer = await openViewer(await publishRecord(page));
        expect(await waitForVerdict(viewer)).toBe('SEALED');
        expect(await readText(getItemCard(viewer, 1))).toContain('CAPTURED LIVE');
        await getButton(viewer, 'Play video 1').click();
        await expect.poll(() => readPlayedSec(viewer)).toBeGreaterThan(0);
    });
});
