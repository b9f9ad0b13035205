import { setImmediate } from 'node:timers/promises';

import { MINUTE_MS, SECOND_MS } from '@waxmark/core';

import { buildItemView } from '../../app/src/state/drafts/item-view.js';
import { selectPublishReadiness } from '../../app/src/state/drafts/publish-readiness.js';
import { createServices } from '../../app/src/state/services.js';
import { createTestPhone } from './test-phone.js';

/** Resolves once every promise that does not wait for a timer has settled. */
export function flushPromises() {
    return setImmediate();
}

/** Runs Jest's fake timers one by one until `isDone()`. Throws if that takes over `timeoutMs` of their time. */
export async function runUntil(isDone, timeoutMs = 30 * MINUTE_MS) {
    const deadlineMs = performance.now() + timeoutMs;
    await flushPromises();
    while (!isDone()) {
        if (performance.now() > deadlineMs || jest.getTimerCount() === 0) {
            throw new Error(`Condition not met within timeoutMs=${timeoutMs} of fake time: ${isDone}`);
        }
        jest.advanceTimersToNextTimer();
        await flushPromises();
    }
}

export function waitForDelay(delayMs) {
    return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Runs the fake timers until `promise` has settled, and returns it. */
export async function runUntilSettled(promise, timeoutMs) {
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    await runUntil(() => isSettled, timeoutMs);
    return promise;
}

export function advanceTime(durationMs) {
    return runUntilSettled(waitForDelay(durationMs), durationMs + SECOND_MS);
}

/** Starts everything beneath the screens on `phone`, without React. The test must use fake timers. */
export function startHeadlessApp({ props, keyValueStore }) {
    const { device } = props;
    const services = createServices({ platform: props, keyValueStore });
    const getSession = () => services.sessionStore.getState();
    const getAccount = () => getSession().account;
    const getConditions = () => ({ tier: getSession().user.tier, ...services.environmentStore.getState() });

    return {
        authActions: services.authActions,
        sessionStore: services.sessionStore,
        environmentStore: services.environmentStore,
        stop: services.start(),
        getSession,
        getAccount,

        get actions() {
            const { draftActions, recordActions, billingActions } = getAccount();
            return { ...draftActions, ...recordActions, ...billingActions };
        },

        /** Returns the draft's items as the screens get them. */
        listItems(recordId) {
            const { api, draftStore, queue } = getAccount();
            const transfers = queue.transfers.statusStore.getState();
            return draftStore
                .listItems(recordId)
                .map((item) => buildItemView(item, { ...getConditions(), transfer: transfers[item.id], api, device }));
        },

        getReadiness: (recordId) =>
            selectPublishReadiness(getAccount().draftStore.store.getState(), { ...getConditions(), recordId }),

        async createTitledDraft(title = 'Move-out, Flat 4B') {
            const recordId = await this.actions.createDraft();
            await this.actions.setTitle(recordId, title);
            return recordId;
        },

        async takePhoto(recordId, fileOptions) {
            const ticket = await getAccount().requestTicket(recordId, 'photo');
            return this.actions.addLivePhoto(recordId, { ticket, uri: device.createCacheFile(fileOptions) });
        },

        async startRecording(recordId, kind) {
            const ticket = await getAccount().requestTicket(recordId, kind);
            return this.actions.startRecording(recordId, { kind, ticket });
        },

        finishRecording(itemId, fileOptions) {
            const { durationSec } = fileOptions;
            return this.actions.finishRecording(itemId, { uri: device.createCacheFile(fileOptions), durationSec });
        },

        /** `files` holds the options of createCacheFile for each picked file. */
        attachFiles(recordId, files) {
            const assets = files.map((file) => ({ uri: device.createCacheFile(file), type: file.kind }));
            return this.actions.attachAssets(recordId, assets);
        },
    };
}

/** Like startHeadlessApp, and resolves once the saved session has been restored. */
export async function launchApp(phone) {
    const app = startHeadlessApp(phone);
    await runUntil(() => app.getSession().status !== 'loading');
    return app;
}

/** Switches to fake timers, and returns `{ phone, app, recordId }`: a new phone, signed in, with one empty draft. */
export async function launchWithDraft(phoneOptions) {
    jest.useFakeTimers();
    const phone = await createTestPhone(phoneOptions);
    const app = await launchApp(phone);
    const recordId = await app.createTitledDraft();
    await flushPromises();
    return { phone, app, recordId };
}
