import { LIMITS, MINUTE_MS } from '@waxmark/core';
import { advanceTime, flushPromises, launchApp, launchWithDraft } from '@waxmark/test/app/headless-app.js';

let phone;
let app;
let recordId;

const getServerRecord = () => phone.server.database.records.get(recordId);
const listTexts = (items) => items.map((item) => item.text ?? item.kind);
const isItemCreation = ({ method, url }) => method === 'POST' && url.endsWith('/items');

async function reconnect() {
    phone.device.setOnline(true);
    await advanceTime(MINUTE_MS);
}

async function restartApp() {
    app.stop();
    app = await launchApp(phone);
}

beforeEach(async () => {
    ({ phone, app, recordId } = await launchWithDraft());
});

describe('offline', () => {
    beforeEach(() => phone.device.setOnline(false));

    it('a draft that was made and edited survives a restart, and syncs when the connection returns', async () => {
        recordId = await app.createTitledDraft('Made offline');
        const editedId = await app.actions.addNote(recordId, 'First');
        const removedId = await app.actions.addNote(recordId, 'Second');
        await app.attachFiles(recordId, [{}]);
        await app.actions.editNote(editedId, 'First, edited');
        await app.actions.moveItem(editedId, 2);
        await app.actions.removeItem(removedId);

        await restartApp();
        await reconnect();

        expect(getServerRecord().title).toBe('Made offline');
        expect(listTexts(getServerRecord().items)).toEqual(['photo', 'First, edited']);
    });

    it('Publish says that it needs a connection', async () => {
        await app.actions.addNote(recordId, 'First');

        await expect(app.actions.publishDraft(recordId)).rejects.toThrow('Publishing needs a connection.');
    });

    it('a discarded draft leaves the phone at once, and the server when the connection returns', async () => {
        await app.actions.addNote(recordId, 'Private');
        await app.attachFiles(recordId, [{}]);

        await app.actions.discardDraft(recordId);
        expect(phone.device.documentFiles.size).toBe(0);
        expect([...phone.keyValueStore.rows].join()).not.toMatch(/Private|Flat 4B/);
        await restartApp();
        await reconnect();

        expect(getServerRecord()).toBeUndefined();
        expect([...phone.keyValueStore.rows].join()).not.toContain(recordId);
    });

    it('a discard does not delete a record that another phone has published meanwhile', async () => {
        await app.actions.discardDraft(recordId);
        await phone.otherPhone.addItem(recordId, {});
        await phone.otherPhone.sendRequest('POST', `/records/${recordId}/publish`);

        await reconnect();

        expect(getServerRecord().status).toBe('published');
    });

    it('leaving a draft that looks empty does not delete what another phone has added', async () => {
        await app.actions.setTitle(recordId, '');
        await phone.otherPhone.addItem(recordId, {});

        await app.actions.discardDraftIfEmpty(recordId);
        await reconnect();

        expect(getServerRecord().items).toHaveLength(1);
    });

    it('what was added to a draft that another phone has published moves to a new draft', async () => {
        await app.attachFiles(recordId, [{}]);
        await phone.otherPhone.addItem(recordId, { text: 'Sealed elsewhere' });
        await phone.otherPhone.sendRequest('POST', `/records/${recordId}/publish`);

        await reconnect();

        expect(phone.server.database.listRecords(phone.user)).toMatchObject([
            { status: 'draft', title: 'Move-out, Flat 4B', items: [{ kind: 'photo', uploadState: 'done' }] },
            { status: 'published', items: [{ text: 'Sealed elsewhere' }] },
        ]);
    });

    it('items added on two phones are all kept', async () => {
        await app.actions.addNote(recordId, 'Here 1');
        await app.actions.addNote(recordId, 'Here 2');
        await phone.otherPhone.addItem(recordId, { text: 'There' });

        await reconnect();

        expect(listTexts(app.listItems(recordId))).toEqual(['Here 1', 'Here 2', 'There']);
        expect(listTexts(getServerRecord().items)).toEqual(['Here 1', 'Here 2', 'There']);
    });
});

it('a draft made on another phone can be continued and published', async () => {
    const { id } = await phone.otherPhone.createDraft();

    await app.getAccount().draftSync.refreshDraft(id);
    await app.takePhoto(id);
    await flushPromises();

    expect(app.listItems(id).map((item) => item.origin)).toEqual(['live', 'attached', 'attached', 'live']);
    expect(await app.actions.publishDraft(id)).toMatchObject({ verdict: 'sealed' });
});

it('a title, an order and a note changed on another phone show after a restart', async () => {
    const itemIds = [await app.actions.addNote(recordId, 'First'), await app.actions.addNote(recordId, 'Second')];
    await flushPromises();
    await phone.otherPhone.sendRequest('PATCH', `/items/${itemIds[0]}`, { text: 'Edited' });
    await phone.otherPhone.sendRequest('PATCH', `/records/${recordId}`, {
        title: 'Renamed',
        itemIds: itemIds.reverse(),
    });

    await restartApp();

    expect(app.getAccount().draftStore.getDraft(recordId).title).toBe('Renamed');
    expect(listTexts(app.listItems(recordId))).toEqual(['Second', 'Edited']);
});

it('a draft that the server has lost keeps its files, and Retry sends it again', async () => {
    await app.attachFiles(recordId, [{}]);
    await flushPromises();
    phone.server.database.records.clear();
    await restartApp();
    const [item] = app.listItems(recordId);
    expect(item).toMatchObject({ status: 'failed', canRetry: true });

    await app.actions.retryItem(item.id);
    await flushPromises();

    expect(getServerRecord()).toMatchObject({ title: 'Move-out, Flat 4B', items: [{ uploadState: 'done' }] });
});

it('a removed item stays removed when the request that created it arrives late', async () => {
    phone.network.interceptMatching(isItemCreation, () => null);
    const itemId = await app.takePhoto(recordId);
    await flushPromises();
    await app.actions.removeItem(itemId);
    await flushPromises();

    await phone.server.handleRequest(phone.network.requests.find(isItemCreation));
    await restartApp();

    expect([app.listItems(recordId), getServerRecord().items]).toEqual([[], []]);
});

it('a photo that replaces a removed item in a full draft is not refused', async () => {
    await app.attachFiles(recordId, Array(LIMITS.free.maxItems).fill({}));
    const ticket = await app.getAccount().requestTicket(recordId, 'photo');
    await flushPromises();
    phone.device.setOnline(false);

    await app.actions.removeItem(app.listItems(recordId)[0].id);
    await app.actions.addLivePhoto(recordId, { ticket, uri: phone.device.createCacheFile() });
    await reconnect();

    expect(app.listItems(recordId).at(-1)).toMatchObject({ status: 'done', origin: 'live' });
});

it('a note that is altered on its way to the server fails', async () => {
    const alterText = (request, forward) => forward({ ...request, body: { ...request.body, text: 'Altered' } });
    phone.network.interceptMatching(({ body }) => body?.text, alterText);

    await app.actions.addNote(recordId, 'Original');
    await flushPromises();

    expect(app.listItems(recordId)).toMatchObject([{ text: 'Original', status: 'failed', canRetry: true }]);
});

it('a draft discarded while its title is being sent is deleted once a failing server recovers', async () => {
    phone.network.setInterceptor(async (request, forward) => {
        if (request.method !== 'PATCH') {
            return { status: 500, headers: {}, body: '' };
        }
        await app.actions.discardDraft(recordId);
        return forward(request);
    });
    await app.actions.setTitle(recordId, 'Renamed');
    await advanceTime(MINUTE_MS);

    phone.network.setInterceptor(null);
    await advanceTime(MINUTE_MS);

    expect(getServerRecord()).toBeUndefined();
});
