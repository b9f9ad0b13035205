import { MINUTE_MS } from '@waxmark/core';
import { advanceTime, flushPromises, launchApp, launchWithDraft } from '@waxmark/test/app/headless-app.js';
import { isCheckRequest, isPublishRequest } from '@waxmark/test/app/request-matchers.js';

let phone;
let app;
let recordId;

const getServerRecord = () => phone.server.database.records.get(recordId);

beforeEach(async () => {
    ({ phone, app, recordId } = await launchWithDraft({ tier: 'pro' }));
    await app.takePhoto(recordId);
    await app.attachFiles(recordId, [{}]);
    await app.actions.addNote(recordId, 'Keys left with the agent.');
    await flushPromises();
});

it('publishing gives the link with a sealed verdict', async () => {
    const result = await app.actions.publishDraft(recordId);

    expect(result).toMatchObject({ verdict: 'sealed', url: `${phone.apiUrl}/v/${getServerRecord().slug}` });
    expect(getServerRecord().items.map((item) => item.origin)).toEqual(['live', 'attached', 'attached']);
});

it('the files leave the phone once the record has checked as sealed', async () => {
    expect(phone.device.documentFiles.size).toBe(2);

    await app.actions.publishDraft(recordId);

    expect(phone.device.documentFiles.size).toBe(0);
    expect(phone.network.requests.filter(isCheckRequest)).toHaveLength(1);
});

it('a title and an order changed at the last moment are sealed', async () => {
    app.actions.setTitle(recordId, '  Final title ');
    app.actions.moveItem(app.listItems(recordId)[2].id, 0);

    expect(await app.actions.publishDraft(recordId)).toMatchObject({ verdict: 'sealed' });
    expect(getServerRecord()).toMatchObject({ title: 'Final title', items: [{ kind: 'note' }, {}, {}] });
});

it('an item that the owner has not seen is shown to them, not sealed', async () => {
    await phone.otherPhone.addItem(recordId, { text: 'Added elsewhere' });

    await expect(app.actions.publishDraft(recordId)).rejects.toMatchObject({ code: 'draft-changed' });
    await flushPromises();

    expect(app.listItems(recordId)[3].text).toBe('Added elsewhere');
});

it('a server that seals other content is reported as tampered, and the files stay', async () => {
    phone.network.setInterceptor((request, forward) => {
        if (isPublishRequest(request)) {
            getServerRecord().items.reverse();
            return forward({ ...request, body: {} });
        }
        return forward(request);
    });

    expect(await app.actions.publishDraft(recordId)).toMatchObject({ verdict: 'tampered' });
    expect(await app.actions.checkRecord(recordId)).toMatchObject({ verdict: 'tampered', downloads: null });
    expect(phone.device.documentFiles.size).toBe(2);
});

it('a returned link that belongs to another record is reported as tampered', async () => {
    const { url } = await phone.publishRecord();
    phone.network.setInterceptor(async (request, forward) => {
        const reply = await forward(request);
        return isPublishRequest(request)
            ? { ...reply, body: JSON.stringify({ ...JSON.parse(reply.body), url }) }
            : reply;
    });

    expect(await app.actions.publishDraft(recordId)).toMatchObject({ verdict: 'tampered' });
});

it('the files stay when the record is tampered with before its first check', async () => {
    phone.network.setInterceptor((request, forward) => {
        if (isCheckRequest(request)) {
            phone.server.tamperWithItem(recordId, 0);
        }
        return forward(request);
    });

    expect(await app.actions.publishDraft(recordId)).toMatchObject({ verdict: 'tampered' });
    await advanceTime(MINUTE_MS);

    expect(phone.device.documentFiles.size).toBe(2);
});

it('the files stay while the check cannot run, and leave after it has run at a later launch', async () => {
    phone.network.loseReplies(isCheckRequest);
    expect(await app.actions.publishDraft(recordId)).toMatchObject({ verdict: 'unverifiable' });
    expect(phone.device.documentFiles.size).toBe(2);

    app.stop();
    phone.network.setInterceptor(null);
    app = await launchApp(phone);

    expect(phone.device.documentFiles.size).toBe(0);
});

it('a lost publish reply still gives the link', async () => {
    phone.network.loseReplies(isPublishRequest, 1);

    const result = await app.actions.publishDraft(recordId, { password: 'secret' });

    expect(result).toMatchObject({ verdict: 'sealed', slug: getServerRecord().slug });
});

it('when every publish reply is lost, the app finds the published record by itself', async () => {
    phone.network.loseReplies(isPublishRequest);

    await expect(app.actions.publishDraft(recordId)).rejects.toMatchObject({ code: 'publish-unconfirmed' });
    await flushPromises();

    expect(app.getAccount().recordsCache.findCachedRecord(recordId).status).toBe('published');
    expect(phone.device.documentFiles.size).toBe(0);
});

it('trying again after an unconfirmed publish gives the link', async () => {
    phone.network.loseReplies(isPublishRequest, 2);
    await expect(app.actions.publishDraft(recordId)).rejects.toMatchObject({ code: 'publish-unconfirmed' });
    await flushPromises();

    expect(await app.actions.publishDraft(recordId)).toMatchObject({ verdict: 'sealed', slug: getServerRecord().slug });
});

it('a password added after an unconfirmed publish is not reported as set', async () => {
    phone.network.loseReplies(isPublishRequest, 2);
    await expect(app.actions.publishDraft(recordId)).rejects.toMatchObject({ code: 'publish-unconfirmed' });
    await flushPromises();

    await expect(app.actions.publishDraft(recordId, { password: 'secret' })).rejects.toMatchObject({
        code: 'already-published',
    });
});

it('a file damaged on the server is sent again from the phone by Retry, and keeps its label', async () => {
    phone.server.tamperWithItem(recordId, 0);
    await expect(app.actions.publishDraft(recordId)).rejects.toMatchObject({ code: 'item-damaged' });
    await flushPromises();
    const [photo] = app.listItems(recordId);
    expect(photo).toMatchObject({ status: 'failed', canRetry: true });

    await app.actions.retryItem(photo.id);
    await flushPromises();

    expect(await app.actions.publishDraft(recordId)).toMatchObject({ verdict: 'sealed' });
    expect(getServerRecord().items[0].origin).toBe('live');
});

it('a gateway’s own 200 is not taken for a published record', async () => {
    phone.network.interceptMatching(isPublishRequest, () => ({ status: 200, headers: {}, body: '' }));

    await expect(app.actions.publishDraft(recordId)).rejects.toMatchObject({ code: 'publish-unconfirmed' });
});
