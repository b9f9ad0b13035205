// What can happen in a simulated run. An entry is `{ hashes, isRequired, capture }`: the item has one of `hashes`,
// and may be absent unless `isRequired`, which holds once the app has confirmed the action to the user.
import { hash, randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@waxmark/core';

import { waitForDelay } from '../headless-app.js';

const FILE_BYTES = { photo: 2048, voice: 4096, video: 100 * 1024 };

function createFile({ phone: { device } }, kind, durationSec) {
    const uri = device.createCacheFile({ kind, durationSec, bytes: FILE_BYTES[kind] });
    return { uri, type: kind, contentHash: hash('sha256', device.cacheFiles.get(uri)) };
}

/** Returns null if the request fails, where the camera would show that it needs a connection. */
async function requestTicket({ app, owner }, kind) {
    const requestedAtMs = performance.now();
    const request = app.getAccount().requestTicket(owner.recordId, kind);
    const isIssued = await app.completeUnlessKilled(request).catch(() => false);
    return isIssued ? { ...(await request), requestedAtMs } : null;
}

async function addEntries({ app, owner }, action, contentHashes, capture = null) {
    const isRequired = await app.completeUnlessKilled(action);
    owner.entries.push(...contentHashes.map((contentHash) => ({ hashes: [contentHash], isRequired, capture })));
    return isRequired;
}

/** Returns `{ item, entry }` for a random item on screen, or an empty object if there is none. */
function pickItem({ app, owner, random }, isEligible = () => true) {
    const item = random.drawElement(
        app.listItems(owner.recordId).filter((item) => item.contentHash && isEligible(item)),
    );
    return item ? { item, entry: owner.entries.find(({ hashes }) => hashes.includes(item.contentHash)) } : {};
}

/** Returns whether the app confirmed the photo. */
export async function takePhoto(context) {
    const ticket = await requestTicket(context, 'photo');
    if (!ticket) {
        return false;
    }
    const { uri, contentHash } = createFile(context, 'photo');
    const action = context.app.actions.addLivePhoto(context.owner.recordId, { ticket, uri });
    return addEntries(context, action, [contentHash], { ticket, durationSec: 0 });
}

/** Returns whether the app confirmed the recording. */
export async function makeRecording(context, kind, durationSec) {
    const { actions, completeUnlessKilled } = context.app;
    const ticket = await requestTicket(context, kind);
    if (!ticket) {
        return false;
    }
    const itemIdPromise = actions.startRecording(context.owner.recordId, { kind, ticket });
    if (!(await completeUnlessKilled(itemIdPromise.then(() => waitForDelay(durationSec * SECOND_MS))))) {
        return false;
    }
    const { uri, contentHash } = createFile(context, kind, durationSec);
    const action = actions.finishRecording(await itemIdPromise, { uri, durationSec });
    return addEntries(context, action, [contentHash], { ticket, durationSec });
}

function makeRandomRecording(context) {
    return makeRecording(
        context,
        context.random.drawElement(['voice', 'video']),
        context.random.drawElement([5, 90, 600]),
    );
}

function attachFiles(context) {
    const files = ['photo', context.random.drawElement(['photo', 'video'])].map((kind) => createFile(context, kind));
    const contentHashes = files.map((file) => file.contentHash);
    return addEntries(context, context.app.actions.attachAssets(context.owner.recordId, files), contentHashes);
}

export function addNote(context) {
    const text = randomUUID();
    return addEntries(context, context.app.actions.addNote(context.owner.recordId, text), [hash('sha256', text)]);
}

async function editNote(context) {
    const { item, entry } = pickItem(context, ({ kind }) => kind === 'note');
    if (item) {
        const text = randomUUID();
        const isConfirmed = await context.app.completeUnlessKilled(context.app.actions.editNote(item.id, text));
        entry.hashes = [hash('sha256', text), ...(isConfirmed ? [] : entry.hashes)];
    }
}

async function moveItemToTop(context) {
    const { app, owner } = context;
    const { item, entry } = pickItem(context);
    if (item) {
        const isConfirmed = await app.completeUnlessKilled(app.actions.moveItem(item.id, 0));
        owner.isOrderKnown &&= isConfirmed;
        owner.entries = [...new Set([entry, ...owner.entries])];
    }
}

async function removeItem(context) {
    const { item, entry } = pickItem(context);
    if (item) {
        entry.isRequired = false;
        if (await context.app.completeUnlessKilled(context.app.actions.removeItem(item.id))) {
            entry.hashes = [];
        }
    }
}

function scheduleKill({ app, random }) {
    app.killAfterSteps(random.drawInteger(40));
}

async function killAndEmptyCache({ app, phone, random }) {
    app.kill();
    phone.device.cacheFiles.clear();
    await waitForDelay(random.drawElement([SECOND_MS, MINUTE_MS, 20 * MINUTE_MS]));
}

function toggleConnection({ phone }) {
    phone.device.setOnline(!phone.device.state.isOnline);
}

function revokeSessions({ phone }) {
    phone.server.revokeSessions();
}

function switchAccount(context) {
    context.owner = context.owners.find((owner) => owner !== context.owner);
}

function setWrongDeviceClock({ random }) {
    jest.setSystemTime(Date.now() + random.drawElement([-400 * DAY_MS, -15 * MINUTE_MS, 15 * MINUTE_MS, 400 * DAY_MS]));
}

function waitForRandomDelay({ random }) {
    return waitForDelay(random.drawElement([2 * SECOND_MS, MINUTE_MS, 12 * MINUTE_MS]));
}

/** An event that is listed more than once is that much more likely. */
export const EVENTS = [
    ...[takePhoto, takePhoto, takePhoto, makeRandomRecording, makeRandomRecording, attachFiles],
    ...[addNote, editNote, moveItemToTop, removeItem, waitForRandomDelay, waitForRandomDelay],
    ...[scheduleKill, scheduleKill, killAndEmptyCache],
    ...[toggleConnection, revokeSessions, switchAccount, setWrongDeviceClock],
];
