import { LIMITS, MEGABYTE, MINUTE_MS, TEXT_LIMITS } from '@waxmark/core';
import { advanceTime, flushPromises, launchApp, launchWithDraft } from '@waxmark/test/app/headless-app.js';
import { isUploadRequest } from '@waxmark/test/app/request-matchers.js';

const STORAGE_FULL_MESSAGE = expect.stringContaining('This phone is out of storage.');

let phone;
let app;
let recordId;

async function restartApp() {
    app.stop();
    app = await launchApp(phone);
}

describe('on Free', () => {
    beforeEach(async () => {
        ({ phone, app, recordId } = await launchWithDraft());
    });

    it('of several picked files, only the refused ones are left out, each with its reason', async () => {
        const files = [{}, { kind: 'video' }, { content: Buffer.from('<svg/>') }, {}];

        const { refusals } = await app.attachFiles(recordId, files);

        expect(refusals).toMatchObject([
            { assetIndex: 1, code: 'pro-required' },
            { assetIndex: 2, code: 'unsupported-type' },
        ]);
        expect([app.listItems(recordId).length, phone.device.documentFiles.size]).toEqual([2, 2]);
    });

    it('a file beyond the item limit is refused in words that name the limit', async () => {
        const { refusals } = await app.attachFiles(recordId, Array(LIMITS.free.maxItems + 1).fill({}));

        expect(refusals).toMatchObject([{ assetIndex: 20, message: 'A record on your plan holds up to 20 items.' }]);
        expect(phone.device.cacheFiles.size).toBe(0);
    });

    it('a title over the limit is refused, and the earlier title stays', async () => {
        await expect(app.actions.setTitle(recordId, 'x'.repeat(81))).rejects.toThrow('up to 80 characters');

        expect(app.getAccount().draftStore.getDraft(recordId).title).toBe('Move-out, Flat 4B');
    });

    it('Publish names each thing that it waits for', async () => {
        const getReason = () => app.getReadiness(recordId).blocker?.message;
        await app.actions.setTitle(recordId, '');
        expect(getReason()).toBe('Add at least one item to publish.');

        phone.server.setMode('offline');
        await app.attachFiles(recordId, [{}, {}]);
        expect(getReason()).toBe('Waiting for 2 uploads. Keep the app open.');

        phone.server.setMode('normal');
        await advanceTime(MINUTE_MS);
        expect(getReason()).toBe('Add a title to publish.');
    });
});

describe('with Pro', () => {
    beforeEach(async () => {
        ({ phone, app, recordId } = await launchWithDraft({ tier: 'pro' }));
    });

    it('the largest possible draft of notes can be read back within Android’s row limit', async () => {
        phone.device.setOnline(false);
        for (let index = 0; index < LIMITS.pro.maxItems; index += 1) {
            await app.actions.addNote(recordId, '🔑'.repeat(TEXT_LIMITS.note.max));
        }

        await restartApp();

        expect(app.listItems(recordId)).toHaveLength(LIMITS.pro.maxItems);
    });

    it('after a downgrade, a draft with a video is kept and says what to remove', async () => {
        await app.attachFiles(recordId, [{}, { kind: 'video' }]);
        await flushPromises();

        phone.server.setTier(phone.user.id, 'free');
        await restartApp();

        expect(app.getReadiness(recordId).blocker.message).toBe('Remove item 2 to publish. Video needs Pro.');
    });

    describe('on a full disk', () => {
        beforeEach(async () => {
            await app.takePhoto(recordId);
            await flushPromises();
            phone.device.setDiskFull(true);
        });

        it.each([
            ['a note', () => app.actions.addNote(recordId, 'Keys')],
            ['a recording', () => app.startRecording(recordId, 'voice')],
            ['a draft', () => app.actions.createDraft()],
        ])('adding %s gives a clear message and harms no draft', async (name, addContent) => {
            await expect(addContent()).rejects.toMatchObject({ message: STORAGE_FULL_MESSAGE });
            await flushPromises();
            await restartApp();

            expect(app.getAccount().draftStore.listDrafts()).toHaveLength(1);
            expect(app.listItems(recordId)).toMatchObject([{ kind: 'photo', origin: 'live', status: 'done' }]);
        });

        it('attaching gives a clear message and leaves no file behind', async () => {
            const { refusals } = await app.attachFiles(recordId, [{}, { kind: 'video' }]);

            expect(refusals).toMatchObject([{ message: STORAGE_FULL_MESSAGE }, { message: STORAGE_FULL_MESSAGE }]);
            expect(phone.device.documentFiles.size).toBe(1);
        });

        it('a photo that was already taken gives the message and still reaches the server', async () => {
            await expect(app.takePhoto(recordId)).rejects.toMatchObject({ message: STORAGE_FULL_MESSAGE });
            await flushPromises();

            expect(app.listItems(recordId)[1]).toMatchObject({ origin: 'live', status: 'done' });
        });

        it('a photo whose row was never saved is still uploaded after a restart', async () => {
            phone.network.interceptMatching(isUploadRequest, () => null);
            await expect(app.takePhoto(recordId)).rejects.toMatchObject({ message: STORAGE_FULL_MESSAGE });
            await flushPromises();

            phone.network.setInterceptor(null);
            await restartApp();

            expect(app.listItems(recordId)[1]).toMatchObject({ origin: 'live', status: 'done' });
        });

        it('a recording that filled the disk is kept across a restart', async () => {
            phone.device.setDiskFull(false);
            const itemId = await app.startRecording(recordId, 'video');
            await flushPromises();
            phone.device.setDiskFull(true);
            phone.device.setOnline(false);
            await expect(app.finishRecording(itemId, { kind: 'video' })).rejects.toMatchObject({
                code: 'storage-full',
            });

            await restartApp();
            phone.device.setOnline(true);
            await flushPromises();

            expect(app.listItems(recordId)[1]).toMatchObject({ origin: 'live', status: 'done' });
        });

        it('publishing works, and frees the space', async () => {
            expect(await app.actions.publishDraft(recordId)).toMatchObject({ verdict: 'sealed' });
            expect(phone.device.documentFiles.size).toBe(0);
        });

        it('a long upload says why it waits, and continues once there is space', async () => {
            phone.device.setDiskFull(false);
            phone.device.setOnline(false);
            await app.attachFiles(recordId, [{ kind: 'video', bytes: 17 * MEGABYTE }]);
            phone.device.setDiskFull(true);
            phone.device.setOnline(true);
            await flushPromises();
            expect(app.listItems(recordId)[1].statusMessage).toEqual(STORAGE_FULL_MESSAGE);

            phone.device.setDiskFull(false);
            await advanceTime(MINUTE_MS);

            expect(app.listItems(recordId)[1].status).toBe('done');
        });
    });
});
