import { flushPromises, launchApp, launchWithDraft } from '@waxmark/test/app/headless-app.js';
import { isCheckRequest } from '@waxmark/test/app/request-matchers.js';

let phone;
let app;
let recordId;

beforeEach(async () => {
    ({ phone, app, recordId } = await launchWithDraft());
    await app.takePhoto(recordId);
    await flushPromises();
});

async function relaunchApp() {
    app.stop();
    phone.network.setInterceptor(null);
    app = await launchApp(phone);
    await flushPromises();
}

describe('a record that has checked as sealed', () => {
    beforeEach(() => app.actions.publishDraft(recordId));

    it('is not called tampered when its check returns an empty body', async () => {
        phone.network.interceptMatching(isCheckRequest, () => ({ status: 200, headers: {}, body: '' }));

        await expect(app.actions.checkRecord(recordId)).rejects.toMatchObject({ code: 'server-failure' });
    });

    it('is not called tampered when its check returns a gateway’s own JSON', async () => {
        const body = '{"status":"maintenance"}';
        phone.network.interceptMatching(isCheckRequest, () => ({ status: 200, headers: {}, body }));

        expect(await app.actions.checkRecord(recordId)).toMatchObject({ verdict: 'unverifiable' });
    });

    it('shows no labels under a key that the server has not published', async () => {
        phone.network.interceptMatching(
            ({ url }) => url.endsWith('/waxmark-keys.json'),
            () => ({ status: 200, headers: {}, body: '{"keys":[]}' }),
        );

        expect(await app.actions.checkRecord(recordId)).toMatchObject({ verdict: 'unverifiable', items: [] });
    });

    it('is tampered once the server replaces it with other content under another link', async () => {
        const { records } = phone.server.database;
        const otherRecord = await phone.publishRecord();
        records.set(recordId, { ...records.get(otherRecord.id), id: recordId });
        await relaunchApp();
        const { api, recordsCache } = app.getAccount();
        await recordsCache.putRecord(await api.getRecord(recordId));

        expect(await app.actions.checkRecord(recordId)).toMatchObject({ verdict: 'tampered', items: [] });
    });
});

describe('a record published just before the server was restored from a backup, and not yet checked', () => {
    let backedUpDraft;

    beforeEach(async () => {
        backedUpDraft = { ...phone.server.database.records.get(recordId) };
        phone.network.loseReplies(isCheckRequest);
        await app.actions.publishDraft(recordId);
    });

    it('keeps its files, with Retry, if the server no longer has it', async () => {
        phone.server.database.records.delete(recordId);

        await relaunchApp();

        expect(phone.device.documentFiles.size).toBe(1);
        expect(app.listItems(recordId)).toMatchObject([{ status: 'failed', canRetry: true }]);
    });

    it('can be published again if the server has it as a draft', async () => {
        phone.server.database.records.set(recordId, backedUpDraft);

        await relaunchApp();

        expect(await app.actions.publishDraft(recordId)).toMatchObject({ verdict: 'sealed' });
    });
});
