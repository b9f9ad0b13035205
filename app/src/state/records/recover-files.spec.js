import { flushPromises, launchApp, launchWithDraft, runUntil } from '@waxmark/test/app/headless-app.js';
import { isCheckRequest, isPublishRequest } from '@waxmark/test/app/request-matchers.js';

let phone;
let app;
let recordId;

beforeEach(async () => {
    ({ phone, app, recordId } = await launchWithDraft());
    await app.takePhoto(recordId);
    await app.takePhoto(recordId);
    await flushPromises();
});

async function relaunchApp() {
    app.stop();
    app = await launchApp(phone);
}

async function publishWhenReady(draftId) {
    await runUntil(() => !app.getReadiness(draftId).blocker);
    return app.actions.publishDraft(draftId);
}

describe('a record that is tampered with before its first check', () => {
    beforeEach(async () => {
        phone.network.setInterceptor((request, forward) => {
            if (isCheckRequest(request)) {
                phone.server.tamperWithItem(recordId, 0);
            }
            return forward(request);
        });
        await app.actions.publishDraft(recordId);
        phone.network.setInterceptor(null);
    });

    it('offers the files that the phone still holds', async () => {
        expect(await app.actions.checkRecord(recordId)).toMatchObject({ verdict: 'tampered', hasLocalFiles: true });
    });

    it('can be sealed again from those files, after it is deleted and the app restarts', async () => {
        const draftId = await app.actions.recoverFiles(recordId);
        await app.actions.deleteRecord(recordId);
        await relaunchApp();

        expect(phone.device.documentFiles.size).toBe(2);
        expect(await publishWhenReady(draftId)).toMatchObject({ verdict: 'sealed' });
    });

    it('gives the recovered items no capture time', async () => {
        const draftId = await app.actions.recoverFiles(recordId);
        await publishWhenReady(draftId);

        const { items } = await app.actions.checkRecord(draftId);

        expect(items).toMatchObject(Array(2).fill({ origin: 'attached', serverCapturedAt: null }));
    });

    it('leaves the recovered files when it is deleted after a kill kept its own rows', async () => {
        const { draftStore } = app.getAccount();
        const originalRows = { drafts: [draftStore.getDraft(recordId)], items: draftStore.listItems(recordId) };
        await app.actions.recoverFiles(recordId);
        draftStore.applyChanges(originalRows);

        await app.actions.deleteRecord(recordId);

        expect(phone.device.documentFiles.size).toBe(2);
    });
});

it('a record that the server sealed with other content stays tampered after its files are recovered', async () => {
    phone.network.interceptMatching(isPublishRequest, (request, forward) => {
        phone.server.database.records.get(recordId).items.reverse();
        return forward({ ...request, body: {} });
    });
    await app.actions.publishDraft(recordId);

    await app.actions.recoverFiles(recordId);

    expect(await app.actions.checkRecord(recordId)).toMatchObject({ verdict: 'tampered', hasLocalFiles: false });
});
