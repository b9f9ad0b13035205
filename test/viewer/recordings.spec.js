import { formatUtcDateTime } from '@waxmark/core';
import { beforeAll, describe, expect, it } from 'vitest';

import { readMediaFixture } from '../support/media-fixtures.js';
import { useViewer } from './use-viewer.js';
import {
    clickButton,
    closeDialog,
    downloadFromLink,
    getItemCard,
    MEDIA_URL_PATTERN,
    waitForVerdict,
} from './viewer-steps.js';

const { server, openPage, publishRecord } = useViewer();
let longVoiceRecord;

beforeAll(async () => {
    longVoiceRecord = await publishRecording('voice', 'voice-600s.m4a');
});

function publishRecording(kind, fixtureName, precedingItems = []) {
    return publishRecord({ tier: 'pro', items: [...precedingItems, { kind, content: readMediaFixture(fixtureName) }] });
}

function getCurrentTime(page) {
    return page.locator('audio, video').evaluate((media) => media.currentTime);
}

it.each(['voice.m4a', 'voice.webm'])('the voice note %s plays', async (fixtureName) => {
    const page = await openPage((await publishRecording('voice', fixtureName)).url);

    await clickButton(page, 'Play voice note 1');

    await expect.poll(() => getCurrentTime(page)).toBeGreaterThan(0);
});

it('a voice note plays on from where the slider is moved to', async () => {
    const page = await openPage(longVoiceRecord.url);

    await page.getByRole('slider').fill('300');
    await clickButton(page, 'Play voice note 1');
    await expect.poll(() => getCurrentTime(page)).toBeGreaterThan(300);
    await clickButton(page, 'Pause voice note 1');

    expect(await getItemCard(page, 1).innerText()).toMatch(/5:\d\d \/ 10:00/);
});

it.each(['video.mp4', 'video-rotated.mov', 'video.webm'])('the video %s seeks', async (fixtureName) => {
    const page = await openPage((await publishRecording('video', fixtureName)).url);
    await expect.poll(() => page.locator('video').evaluate((video) => video.readyState)).toBeGreaterThan(0);

    await page.locator('video').evaluate((video) => {
        video.currentTime = 1.5;
        return new Promise((resolve) => video.addEventListener('seeked', () => resolve()));
    });

    expect(await getCurrentTime(page)).toBe(1.5);
});

describe('a video in full screen', () => {
    let record;

    beforeAll(async () => {
        const video = { kind: 'video', isLive: true, content: readMediaFixture('video.webm') };
        record = await publishRecord({ tier: 'pro', items: [video] });
    });

    it('keeps its label and time', async () => {
        const page = await openPage(record.url);

        await clickButton(page, 'View video 1 full screen');

        const dialogText = await page.getByRole('dialog', { name: 'Video 1' }).innerText();
        expect(dialogText).toContain('CAPTURED LIVE');
        expect(dialogText).toContain(formatUtcDateTime(record.items[0].serverCapturedAt));
    });

    it('keeps its playback position on the way in and out', async () => {
        const page = await openPage(record.url);
        await expect.poll(() => page.locator('video').evaluate((video) => video.readyState)).toBeGreaterThan(0);
        await page.getByRole('slider').fill('1');

        await clickButton(page, 'View video 1 full screen');
        await closeDialog(page);

        expect(await getCurrentTime(page)).toBe(1);
    });

    it('is not offered by the browser’s own controls, which show no label', async () => {
        const page = await openPage(record.url);

        const modes = await page
            .locator('video')
            .evaluate(({ controls, disablePictureInPicture }) => ({ controls, disablePictureInPicture }));

        expect(modes).toEqual({ controls: false, disablePictureInPicture: true });
    });
});

it('a video that the browser cannot play is offered as a file, and stays SEALED', async () => {
    const record = await publishRecording('video', 'video.mp4');
    const page = await openPage();
    // Whether Chromium decodes HEVC depends on the machine, so this reproduces its symptom: sound and no picture.
    await page.addInitScript(() => Object.defineProperty(HTMLVideoElement.prototype, 'videoWidth', { value: 0 }));

    await page.goto(record.url);

    expect((await downloadFromLink(page, 'Download to play')).content).toEqual(readMediaFixture('video.mp4'));
    expect(await waitForVerdict(page)).toBe('SEALED');
});

it('a recording in a format that the browser refuses says so', async () => {
    const page = await openPage();
    await page.route(MEDIA_URL_PATTERN, (route) => route.fulfill({ contentType: 'audio/mp4', body: 'unknown format' }));

    await page.goto(longVoiceRecord.url);

    await expect.poll(() => getItemCard(page, 1).innerText()).toContain('This browser can’t play this voice note');
});

it('a recording that failed to load plays after Retry', async () => {
    const page = await openPage();
    await page.route(MEDIA_URL_PATTERN, (route) => route.abort());
    await page.goto(longVoiceRecord.url);
    await page.getByText('This voice note couldn’t be loaded').waitFor();

    await page.unrouteAll();
    await clickButton(page, 'Retry');

    await expect.poll(() => getCurrentTime(page)).toBeGreaterThan(0);
});

it('a recording first reached after its URL has expired still plays', async () => {
    const page = await openPage(
        (await publishRecording('voice', 'voice-63s.m4a', [{ text: 'line\n'.repeat(200) }])).url,
    );
    await waitForVerdict(page);
    await server.advanceClock(2 * 3600);

    await Promise.all([
        page.waitForResponse((response) => response.status() === 404),
        clickButton(page, 'Play voice note 2'),
    ]);

    await expect.poll(() => getCurrentTime(page)).toBeGreaterThan(0);
});

it('a recording resumes at the same time after an error in mid-play', async () => {
    const page = await openPage(longVoiceRecord.url);
    await page.getByRole('slider').fill('300');
    await clickButton(page, 'Play voice note 1');
    await expect.poll(() => getCurrentTime(page)).toBeGreaterThan(300);
    await server.advanceClock(2 * 3600);

    // The fixture is small enough to be buffered whole, so the expired URL alone would raise no error.
    const timeAtErrorSec = await page.locator('audio').evaluate(async (audio) => {
        const { currentTime } = audio;
        audio.dispatchEvent(new Event('error'));
        await new Promise((resolve) => audio.addEventListener('loadeddata', resolve));
        return currentTime;
    });

    await expect.poll(() => getCurrentTime(page)).toBeGreaterThan(timeAtErrorSec + 1);
});
