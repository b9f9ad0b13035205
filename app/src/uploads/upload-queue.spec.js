import { describeDurationLimit, describeSizeLimit, MEGABYTE, MINUTE_MS, SECOND_MS } from '@waxmark/core';
import { advanceTime, flushPromises, launchApp, launchWithDraft, runUntil } from '@waxmark/test/app/headless-app.js';
import { isUploadRequest } from '@waxmark/test/app/request-matchers.js';
import { forwardUploadSlowly } from '@waxmark/test/app/slow-upload.js';

let phone;
let app;
let recordId;

const getItem = (index = 0) => app.listItems(recordId)[index];
const listUploadLengths = () => phone.network.requests.filter(isUploadRequest).map(({ body }) => body.length);
const waitUntilDone = () => runUntil(() => app.listItems(recordId).every((item) => item.status === 'done'));
const stallRequest = () => new Promise(() => {});

async function recordVoice(fileOptions) {
    await app.finishRecording(await app.startRecording(recordId, 'voice'), { kind: 'voice', ...fileOptions });
    await flushPromises();
}

describe('with Pro', () => {
    beforeEach(async () => {
        ({ phone, app, recordId } = await launchWithDraft({ tier: 'pro' }));
    });

    it('an upload cut at 90% sends only the rest, also after a restart', async () => {
        phone.network.interceptMatching(isUploadRequest, (request, forward) =>
            forwardUploadSlowly(request, forward, { durationMs: SECOND_MS, cutFraction: 0.9 }),
        );
        await app.attachFiles(recordId, [{ kind: 'video', bytes: 10 * MEGABYTE }]);
        await runUntil(() => getItem().canRetry);

        app.stop();
        phone.network.setInterceptor(null);
        app = await launchApp(phone);
        await waitUntilDone();

        expect(listUploadLengths()).toEqual([10 * MEGABYTE, MEGABYTE]);
    });

    it('no request carries more than 64 MB', async () => {
        await app.attachFiles(recordId, [{ kind: 'video', bytes: 180 * MEGABYTE }]);
        await waitUntilDone();

        expect(listUploadLengths().map((length) => length / MEGABYTE)).toEqual([16, 32, 64, 64, 4]);
    });

    it('a video gets through a proxy that refuses requests over 1 MB', async () => {
        const isOversized = (request) => isUploadRequest(request) && request.body.length > MEGABYTE;
        phone.network.interceptMatching(isOversized, () => ({ status: 413, headers: {}, body: '' }));

        await app.attachFiles(recordId, [{ kind: 'video', bytes: 4 * MEGABYTE }]);
        await advanceTime(MINUTE_MS);

        expect(getItem().status).toBe('done');
    });

    it('a photo is confirmed as live while a video’s upload is still in flight', async () => {
        phone.network.interceptMatching(isUploadRequest, stallRequest);
        await app.attachFiles(recordId, [{ kind: 'video' }]);
        await flushPromises();

        await app.takePhoto(recordId);
        await flushPromises();

        expect(app.listItems(recordId)).toMatchObject([{ status: 'uploading' }, { status: 'waiting', origin: 'live' }]);
    });

    it('an upload that stalls is started again', async () => {
        phone.network.interceptMatching(isUploadRequest, stallRequest);
        await app.takePhoto(recordId);
        await flushPromises();
        phone.network.setInterceptor(null);

        await advanceTime(62 * SECOND_MS);

        expect(getItem().status).toBe('done');
    });

    it('a slow upload that makes progress is not interrupted', async () => {
        phone.network.interceptMatching(isUploadRequest, (request, forward) =>
            forwardUploadSlowly(request, forward, { durationMs: 8 * MINUTE_MS }),
        );

        await app.takePhoto(recordId);
        await waitUntilDone();

        expect(listUploadLengths()).toHaveLength(1);
    });

    it('removing an item cancels its upload', async () => {
        phone.network.interceptMatching(isUploadRequest, stallRequest);
        const itemId = await app.takePhoto(recordId);
        await flushPromises();

        await app.actions.removeItem(itemId);

        expect(phone.network.requests.find(isUploadRequest).signal.aborted).toBe(true);
    });

    it('a full 10-minute recording stays live', async () => {
        const itemId = await app.startRecording(recordId, 'video');
        await advanceTime(10 * MINUTE_MS + 5 * SECOND_MS);
        expect(getItem()).toMatchObject({ status: 'recording', origin: 'pending' });

        await app.finishRecording(itemId, { kind: 'video', durationSec: 600 });
        await waitUntilDone();

        expect(getItem()).toMatchObject({ origin: 'live', durationSec: 600 });
    });
});

describe('on Free', () => {
    beforeEach(async () => {
        ({ phone, app, recordId } = await launchWithDraft());
    });

    it('attempts back off to one every 15 to 30 seconds', async () => {
        phone.network.interceptMatching(isUploadRequest, () => null);
        await app.takePhoto(recordId);

        await advanceTime(10 * MINUTE_MS);

        expect(listUploadLengths().length).toBeGreaterThan(20);
        expect(listUploadLengths().length).toBeLessThan(47);
    });

    it('the server’s Retry-After is respected', async () => {
        const overloadedReply = { status: 503, headers: { 'retry-after': '120' }, body: '' };
        phone.network.interceptMatching(isUploadRequest, () => overloadedReply);
        await app.takePhoto(recordId);

        await advanceTime(119 * SECOND_MS);

        expect(listUploadLengths()).toHaveLength(1);
    });

    it('Retry on an interrupted upload does not wait for the backoff', async () => {
        phone.network.interceptMatching(isUploadRequest, () => null);
        const itemId = await app.takePhoto(recordId);
        await advanceTime(2 * MINUTE_MS);
        expect(getItem()).toMatchObject({ status: 'waiting', canRetry: true });
        phone.network.setInterceptor(null);

        await app.actions.retryItem(itemId);
        await flushPromises();

        expect(getItem().status).toBe('done');
    });

    it('an item that the server keeps failing on does not hold up the others', async () => {
        const isFirstItemUpload = (request) => isUploadRequest(request) && request.url.endsWith(getItem().id);
        phone.network.interceptMatching(isFirstItemUpload, () => ({ status: 500, headers: {}, body: '' }));

        await app.attachFiles(recordId, [{}, {}]);
        await advanceTime(5 * SECOND_MS);

        expect(app.listItems(recordId)).toMatchObject([{ status: 'waiting' }, { status: 'done' }]);
    });

    it('a photo has no label until the server has confirmed its time', async () => {
        const ticket = await app.getAccount().requestTicket(recordId, 'photo');
        phone.server.setMode('offline');

        await app.actions.addLivePhoto(recordId, { ticket, uri: phone.device.createCacheFile() });
        await advanceTime(MINUTE_MS);

        expect(getItem()).toMatchObject({ origin: 'pending', serverCapturedAt: null });
    });

    it('a photo claimed too late is Attached, with a warning on the item and for publishing', async () => {
        const ticket = await app.getAccount().requestTicket(recordId, 'photo');
        phone.server.advanceClock(11 * MINUTE_MS);

        await app.actions.addLivePhoto(recordId, { ticket, uri: phone.device.createCacheFile() });
        await waitUntilDone();

        const message = expect.stringContaining('Saved as Attached');
        expect(getItem()).toMatchObject({ origin: 'attached', serverCapturedAt: null, downgradeMessage: message });
        expect(app.getReadiness(recordId).downgrades).toMatchObject([{ position: 0, message }]);
    });

    it('bytes changed on the way fail the item and block publishing until Retry', async () => {
        phone.network.interceptMatching(isUploadRequest, (request, forward) =>
            forward({ ...request, body: Buffer.alloc(request.body.length) }),
        );
        const itemId = await app.takePhoto(recordId);
        await flushPromises();
        expect(app.getReadiness(recordId).blocker.message).toBe('Retry or remove item 1 to publish.');
        phone.network.setInterceptor(null);

        await app.actions.retryItem(itemId);
        await flushPromises();

        expect(getItem()).toMatchObject({ status: 'done', origin: 'live' });
    });

    it.each([
        ['size', { bytes: 16 * MEGABYTE }, describeSizeLimit('free')],
        ['duration', { durationSec: 90 }, describeDurationLimit('voice', 'free')],
    ])('a recording over the %s limit names the limit, and is kept', async (limitName, fileOptions, statusMessage) => {
        await recordVoice(fileOptions);

        expect(getItem()).toMatchObject({ status: 'failed', statusMessage });
        expect(phone.device.documentFiles.size).toBe(1);
    });

    it('an item whose file has vanished fails, and says what to do', async () => {
        phone.device.setOnline(false);
        await app.attachFiles(recordId, [{}]);

        phone.device.documentFiles.clear();
        phone.device.setOnline(true);
        await flushPromises();

        expect(getItem()).toMatchObject({ status: 'failed', canRetry: false });
        expect(app.getReadiness(recordId).blocker.message).toBe('Remove item 1 to publish.');
    });
});
