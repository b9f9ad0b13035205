import { MEGABYTE, MINUTE_MS, SECOND_MS } from '@waxmark/core';
import { advanceTime, flushPromises, launchWithDraft, waitForDelay } from '@waxmark/test/app/headless-app.js';
import { isUploadRequest } from '@waxmark/test/app/request-matchers.js';
import { forwardUploadSlowly } from '@waxmark/test/app/slow-upload.js';

import { createTicketPool } from '../capture/ticket-pool.js';

// 256 KB in the modem's buffer, on an uplink of 100 kbit/s.
const CONGESTED_DELAY_MS = 20 * SECOND_MS;
const VIDEO_BYTES = 16 * MEGABYTE;

let phone;
let app;
let recordId;

/** Starts the upload of a video that takes 30 minutes. While it runs, every other request is delayed by `delayMs`. */
async function startSlowUpload(delayMs) {
    let uploadRequest = null;
    phone.network.setInterceptor(async (request, forward) => {
        if (isUploadRequest(request) && request.body.length > MEGABYTE) {
            uploadRequest = request;
            const durationMs = (request.body.length / VIDEO_BYTES) * 30 * MINUTE_MS;
            const reply = await forwardUploadSlowly(request, forward, { durationMs });
            uploadRequest = uploadRequest === request ? null : uploadRequest;
            return reply;
        }
        if (uploadRequest && !uploadRequest.signal.aborted) {
            await waitForDelay(delayMs);
        }
        return forward(request);
    });
    await app.attachFiles(recordId, [{ kind: 'video', bytes: VIDEO_BYTES }]);
    await flushPromises();
}

function requestTicket() {
    return app.getAccount().requestTicket(recordId, 'photo');
}

function openCamera() {
    const pool = createTicketPool({ requestTicket, environmentStore: app.environmentStore });
    pool.setReserveCount(3);
    return { statusStore: pool.store, closeCamera: pool.start() };
}

beforeEach(async () => {
    ({ phone, app, recordId } = await launchWithDraft({ tier: 'pro' }));
});

describe('when an upload congests the uplink', () => {
    it('photos that were just taken keep their label', async () => {
        const tickets = await Promise.all([requestTicket(), requestTicket(), requestTicket()]);
        await startSlowUpload(CONGESTED_DELAY_MS);

        for (const ticket of tickets) {
            await app.actions.addLivePhoto(recordId, { ticket, uri: phone.device.createCacheFile() });
        }
        await advanceTime(40 * MINUTE_MS);

        expect(app.listItems(recordId).map((item) => item.origin)).toEqual(['attached', 'live', 'live', 'live']);
    });

    it('the camera becomes ready, and stays ready', async () => {
        await startSlowUpload(CONGESTED_DELAY_MS);
        const { statusStore } = openCamera();
        await advanceTime(10 * SECOND_MS);
        const statuses = new Set();
        statusStore.subscribe(({ status }) => statuses.add(status));

        await advanceTime(5 * MINUTE_MS);

        expect([...statuses]).toEqual(['ready']);
    });

    it('the paused upload shows as waiting, not as interrupted', async () => {
        await startSlowUpload(CONGESTED_DELAY_MS);

        openCamera();
        await advanceTime(MINUTE_MS);

        expect(app.listItems(recordId)).toMatchObject([{ status: 'waiting', canRetry: false }]);
    });

    it('the upload finishes after the camera closes', async () => {
        await startSlowUpload(CONGESTED_DELAY_MS);
        const { closeCamera } = openCamera();
        await advanceTime(MINUTE_MS);

        closeCamera();
        await advanceTime(35 * MINUTE_MS);

        expect(app.listItems(recordId)).toMatchObject([{ status: 'done' }]);
    });
});

it('an upload that leaves room for tickets is not paused by the camera', async () => {
    await startSlowUpload(SECOND_MS);

    openCamera();
    await advanceTime(5 * MINUTE_MS);

    expect(phone.network.requests.find(isUploadRequest).signal.aborted).toBe(false);
});
