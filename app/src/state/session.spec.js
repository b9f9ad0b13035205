import { inspect } from 'node:util';

import { MINUTE_MS } from '@waxmark/core';
import {
    advanceTime,
    flushPromises,
    launchApp,
    launchWithDraft,
    runUntilSettled,
} from '@waxmark/test/app/headless-app.js';

let phone;
let app;
let recordId;

const getServerItems = () => phone.server.database.records.get(recordId).items;
const isAccountDeletion = ({ method, url }) => method === 'DELETE' && url.endsWith('/me');

function listStoredData() {
    const { documentFiles, cacheFiles, state } = phone.device;
    return [...phone.keyValueStore.rows.keys(), ...documentFiles.keys(), ...cacheFiles.keys(), state.token].filter(
        Boolean,
    );
}

async function signInAgain() {
    await app.authActions.signInWithPassword(phone.credentials);
    await flushPromises();
}

// Each test starts offline, with one photo that exists only on the phone.
beforeEach(async () => {
    ({ phone, app, recordId } = await launchWithDraft({ tier: 'pro' }));
    phone.device.setOnline(false);
    await app.attachFiles(recordId, [{}]);
});

it('the app opens offline, signed in and with its tier', async () => {
    app.stop();

    app = await launchApp(phone);

    expect(app.getSession()).toMatchObject({ status: 'signed-in', user: { id: phone.user.id, tier: 'pro' } });
});

it('a 401 clears the token and returns to Sign-in with the message', async () => {
    phone.server.revokeSessions();

    phone.device.setOnline(true);
    await flushPromises();

    expect(app.getSession()).toMatchObject({ status: 'signed-out', signInError: 'Sign-in failed, try again' });
    expect(phone.device.state.token).toBeNull();
});

it('an upload suspended by a 401 is sent when its account returns', async () => {
    phone.server.revokeSessions();
    phone.device.setOnline(true);
    await flushPromises();

    await signInAgain();

    expect(getServerItems()).toMatchObject([{ uploadState: 'done' }]);
});

it('another account on the phone neither sees nor sends an unsent draft', async () => {
    await app.authActions.signOut();
    phone.device.setOnline(true);

    await app.authActions.signInWithGoogle();
    await advanceTime(MINUTE_MS);

    expect([app.getAccount().draftStore.listDrafts(), getServerItems()]).toEqual([[], []]);
    expect(phone.device.documentFiles.size).toBe(1);
});

it('signing out revokes the token', async () => {
    const { token } = phone.device.state;
    phone.device.setOnline(true);

    await app.authActions.signOut();
    await flushPromises();

    expect(phone.server.database.userIdsByToken.has(token)).toBe(false);
});

it('a 401 lets a recording finish, and the recording is kept for its account', async () => {
    phone.device.setOnline(true);
    const itemId = await app.startRecording(recordId, 'voice');
    await flushPromises();
    phone.server.revokeSessions();
    await app.getAccount().refreshUser();
    await flushPromises();
    expect(app.getSession().status).toBe('signed-in');

    await app.finishRecording(itemId, { kind: 'voice' });
    await flushPromises();
    expect(app.getSession().status).toBe('signed-out');
    await signInAgain();

    expect(getServerItems()[1]).toMatchObject({ origin: 'live', uploadState: 'done' });
});

it.each(['slow', 'offline', 'refusing'])('signing in to a server that is %s gives the same message', async (mode) => {
    await app.authActions.signOut();
    phone.device.setOnline(true);
    phone.server.setMode(mode);

    const signIn = app.authActions.signInWithPassword(phone.credentials);

    await expect(runUntilSettled(signIn)).rejects.toThrow('Sign-in failed, try again');
});

describe('deleting the account', () => {
    it('leaves nothing on the phone', async () => {
        phone.device.setOnline(true);
        phone.device.createCacheFile();

        await app.authActions.deleteAccount();
        await advanceTime(MINUTE_MS);

        expect(listStoredData()).toEqual([]);
        expect(phone.device.sharing.deleteDownloads).toHaveBeenCalled();
    });

    it('leaves nothing on the phone when its reply is lost', async () => {
        phone.device.setOnline(true);
        await flushPromises();
        phone.network.loseReplies(isAccountDeletion, 1);
        await expect(app.authActions.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

        await app.authActions.deleteAccount();

        expect(listStoredData()).toEqual([]);
    });

    it('leaves nothing on the phone when its reply is lost and the user then signs out', async () => {
        phone.device.setOnline(true);
        await flushPromises();
        phone.network.loseReplies(isAccountDeletion, 1);
        await expect(app.authActions.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

        await app.authActions.signOut();

        expect(listStoredData()).toEqual([]);
    });

    it('keeps the drafts when it never reached the server and the user then signs out', async () => {
        phone.server.setMode('offline');
        phone.device.setOnline(true);
        await flushPromises();
        await expect(app.authActions.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
        phone.server.setMode('normal');

        await app.authActions.signOut();

        expect([app.getSession().status, phone.device.documentFiles.size]).toEqual(['signed-out', 1]);
    });

    it('keeps the drafts when it fails offline, even after a later 401', async () => {
        await expect(app.authActions.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

        phone.server.revokeSessions();
        phone.device.setOnline(true);
        await flushPromises();

        expect([app.getSession().status, phone.device.documentFiles.size]).toEqual(['signed-out', 1]);
    });

    it('keeps the drafts when the session had already ended', async () => {
        phone.device.setOnline(true);
        await flushPromises();
        phone.server.revokeSessions();

        await expect(app.authActions.deleteAccount()).rejects.toMatchObject({ status: 401 });
        await flushPromises();

        expect([app.getSession().status, phone.device.documentFiles.size]).toEqual(['signed-out', 1]);
    });
});

it('crash reports of a whole journey hold no slug, token, password, title, note or address', async () => {
    // Every distinct request fails once.
    const seenRequests = new Set();
    phone.network.setInterceptor((request, forward) => {
        const key = `${request.method} ${request.url}`;
        const isRepeat = seenRequests.has(key);
        seenRequests.add(key);
        return isRepeat ? forward(request) : null;
    });
    const retryOnce = (action) => action().catch(action);
    await app.authActions.signOut();
    phone.device.setOnline(true);
    await retryOnce(signInAgain);
    await app.actions.addNote(recordId, 'Mould behind the sofa');
    await advanceTime(MINUTE_MS);
    const { slug } = await app.actions.publishDraft(recordId, { password: 'link-secret' });
    await retryOnce(() => app.getAccount().api.listRecords({ q: 'Flat' }));
    await retryOnce(() => app.actions.deleteRecord(recordId));

    const { reportFailedCall, reportError } = phone.device.crashReports;
    const reports = inspect([reportFailedCall.mock.calls, reportError.mock.calls], {
        depth: null,
        maxArrayLength: null,
    });
    const secrets = [
        slug,
        phone.device.state.token,
        'link-secret',
        'Flat',
        'Mould',
        ...Object.values(phone.credentials),
    ];
    expect([...secrets, recordId].filter((secret) => reports.includes(secret))).toEqual([]);
    expect(reportFailedCall).toHaveBeenCalledWith({
        method: 'POST',
        route: '/records/:id/publish',
        status: null,
        code: 'unreachable',
    });
});
