import { writeFile } from 'node:fs/promises';

import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { createPhoto } from '../../support/photos.js';
import { getButton, getField, getHeading, readText } from './locators.js';

/** A row's name is its number, kind, label, time, status and text. */
export function getItemRows(page) {
    return page.getByRole('button', { name: /^Item \d+, / });
}

export function readItemNames(page) {
    return getItemRows(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel));
}

/** `number` counts from 1. `pattern` is a regular expression that the rest of the row's name must contain. */
export function getItemRow(page, number, pattern = '') {
    return page.getByRole('button', { name: new RegExp(`^Item ${number}, .*${pattern}`) });
}

/** Opens a new draft from Records. */
export async function startRecord(page, title = 'Move-out, Flat 4B') {
    await getButton(page, 'New Record').click();
    await getField(page, 'Title').fill(title);
}

/** Opens the photo or the video camera, and waits until it has a picture and a ticket. */
export async function openCamera(page, buttonName = 'Photo') {
    await getButton(page, buttonName).click();
    await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
    await page.getByText('Server time ready').waitFor();
}

export async function takePhoto(page) {
    await openCamera(page);
    await getButton(page, 'Take photo').click();
    await getButton(page, 'Done (1)').click();
}

/** Starts a recording, and waits until the timer's text matches `timerPattern`. */
export async function recordUntil(page, timerPattern) {
    await getButton(page, 'Start recording').click();
    await page.getByRole('timer').filter({ hasText: timerPattern }).waitFor();
}

/** Records at least three seconds of voice. */
export async function recordVoice(page) {
    await getButton(page, 'Voice').click();
    await recordUntil(page, /^\d:(5[0-7]|[1-4]\d)/);
    await getButton(page, 'Stop recording').click();
}

/** Records at least three seconds of video. */
export async function recordVideo(page) {
    await openCamera(page, 'Video');
    await recordUntil(page, /^0:(0[3-9]|[1-5]\d)/);
    await getButton(page, 'Stop recording').click();
    await getButton(page, 'Start recording').waitFor();
    await getButton(page, 'Done (1)').click();
}

export async function addNote(page, text = 'Keys left with the agent.') {
    await getButton(page, 'Note').click();
    await getField(page, 'Note').fill(text);
    await getButton(page, 'Save note').click();
    await getField(page, 'Title').waitFor();
}

/** Returns a file for attachFiles. */
export async function createPhotoFile(options) {
    return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createPhoto(options) };
}

/** Returns a PNG of 3 bytes a pixel for attachFiles. Its pixels are random, so re-encoding does not shrink it. */
export async function createLargePhotoFile({ sideLength = 1000 } = {}) {
    const raw = { width: sideLength, height: sideLength, channels: 3 };
    const buffer = await sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
        .png()
        .toBuffer();
    return { name: 'large.png', mimeType: 'image/png', buffer };
}

/** Each of `files` is `{ name, mimeType, buffer }`. */
export async function attachFiles(page, files) {
    const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        getButton(page, 'Attach from library').click(),
    ]);
    await fileChooser.setFiles(files);
}

export async function chooseItemOption(page, number, optionName) {
    await getButton(page, `Options for item ${number}`).click();
    await getButton(page.getByRole('dialog'), optionName).click();
}

export function answerDialog(page, buttonName) {
    return getButton(page.getByRole('alertdialog'), buttonName).click();
}

/** Seals the record from the open Publish sheet, and returns its link. */
export async function sealRecord(page, { password, permanent } = {}) {
    if (password) {
        await page.getByRole('switch', { name: 'Password' }).check();
        await getField(page, 'Link password').fill(password);
    }
    if (permanent) {
        await page.getByRole('switch', { name: 'Permanent link' }).check();
    }
    await getButton(page, 'Seal record').click();
    await getHeading(page, 'Your record is sealed').waitFor();
    return readText(page.getByLabel(/\/v\/\w{22}$/));
}

/** Publishes from the Editor once its uploads have finished, and returns the link. */
export async function publishRecord(page, options) {
    await getButton(page, 'Publish').click();
    return sealRecord(page, options);
}

/** Returns the newest record of `user`, with its items, as the server has it. */
export async function fetchRecord(user) {
    const { records } = await user.requestOk('GET', '/records');
    return user.requestOk('GET', `/records/${records[0].id}`);
}

/** Publishes the open draft, and replaces its first stored file just before the app's own check. */
export async function sealTamperedRecord(page, { server, user }) {
    await page.route(
        '**/check',
        async (route) => {
            const [photo] = (await fetchRecord(user)).items;
            await writeFile((await server.getStoredPaths(photo.id)).original, 'replaced');
            await route.continue();
        },
        { times: 1 },
    );
    await getButton(page, 'Publish').click();
    await getButton(page, 'Seal record').click();
    await getHeading(page, 'Don’t share this link').waitFor();
}
