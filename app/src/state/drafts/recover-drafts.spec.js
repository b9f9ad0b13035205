import { MINUTE_MS } from '@waxmark/core';
import { advanceTime, flushPromises, launchWithDraft } from '@waxmark/test/app/headless-app.js';
import { startKillableApp } from '@waxmark/test/app/killable-app.js';

async function launchAndSync(phone) {
    const app = startKillableApp(phone);
    await advanceTime(MINUTE_MS);
    return app;
}

/**
 * Runs `runAction` on a draft with one photo, once for each step at which the app can be killed during it and the
 * sync that follows. `assertOutcome` gets the next launch, and `isConfirmed` if `runAction` resolved before the kill.
 */
async function checkKillAtEveryStep(runAction, assertOutcome) {
    for (let stepCount = 0, wasKilled = true; wasKilled; stepCount += 1) {
        const { phone, app: setupApp, recordId } = await launchWithDraft({ tier: 'pro' });
        await setupApp.takePhoto(recordId);
        await flushPromises();
        setupApp.stop();

        const killedApp = await launchAndSync(phone);
        killedApp.killAfterSteps(stepCount);
        const isConfirmed = await killedApp.completeUnlessKilled(runAction(killedApp, recordId));
        await flushPromises();
        wasKilled = killedApp.isKilled();
        killedApp.kill();

        const fileCountAtKill = phone.device.documentFiles.size;
        const app = await launchAndSync(phone);
        const serverRecord = phone.server.database.records.get(recordId);
        await assertOutcome({ phone, app, recordId, serverRecord, isConfirmed, fileCountAtKill });
    }
}

it('a kill at any step after a photo has left the cache keeps it, live', () =>
    checkKillAtEveryStep(
        (app, recordId) => app.takePhoto(recordId),
        ({ app, recordId, serverRecord, fileCountAtKill }) => {
            expect(serverRecord.items.length).toBeGreaterThanOrEqual(fileCountAtKill);
            expect(app.listItems(recordId)).toMatchObject(
                serverRecord.items.map(() => ({ status: 'done', origin: 'live' })),
            );
        },
    ));

it('a photo that the system purged from the cache after a kill is shown as gone', async () => {
    const { phone, app, recordId } = await launchWithDraft();
    jest.spyOn(phone.device.files, 'adoptFile').mockReturnValueOnce(new Promise(() => {}));
    app.takePhoto(recordId);
    await flushPromises();
    app.stop();
    phone.device.cacheFiles.clear();

    const [item] = (await launchAndSync(phone)).listItems(recordId);

    expect(item).toMatchObject({ canRetry: false, statusMessage: expect.stringContaining('no longer on the phone') });
});

it('a kill at any step of a recording keeps it live, or shows it as failed and removable', () =>
    checkKillAtEveryStep(
        async (app, recordId) => app.finishRecording(await app.startRecording(recordId, 'video'), { kind: 'video' }),
        async ({ app, recordId, fileCountAtKill }) => {
            const [, video] = app.listItems(recordId);
            if (fileCountAtKill === 2) {
                expect(video).toMatchObject({ status: 'done', origin: 'live' });
            } else if (video?.status === 'failed') {
                expect(video).toMatchObject({ canRetry: false, statusMessage: expect.stringContaining('was closed') });
                await app.actions.removeItem(video.id);
            }
            expect(await app.actions.publishDraft(recordId)).toMatchObject({ verdict: 'sealed' });
        },
    ));

it('a kill at any step of attaching finishes each file or shows it as failed, and leaves no stray file', () =>
    checkKillAtEveryStep(
        (app, recordId) => app.attachFiles(recordId, [{}, { kind: 'video' }]),
        ({ phone, app, recordId, isConfirmed }) => {
            const statuses = app.listItems(recordId).map((item) => item.status);
            expect(statuses.join()).toMatch(
                isConfirmed ? /^done,done,done$/ : /^done(,done,done|,failed,done|,done,failed)?$/,
            );
            expect(phone.device.documentFiles.size).toBe(statuses.filter((status) => status === 'done').length);
        },
    ));

it('a kill at any step of publishing leaves a whole draft, or a sealed record and no files', () =>
    checkKillAtEveryStep(
        (app, recordId) => app.actions.publishDraft(recordId),
        ({ phone, app, recordId, serverRecord }) => {
            const expectedCount = serverRecord.status === 'draft' ? 1 : 0;
            expect([app.listItems(recordId).length, phone.device.documentFiles.size]).toEqual([
                expectedCount,
                expectedCount,
            ]);
        },
    ));

it('a kill at any step of deleting the account leaves everything, or nothing on the phone', () =>
    checkKillAtEveryStep(
        (app) => app.authActions.deleteAccount(),
        ({ phone, app, recordId, serverRecord }) => {
            if (serverRecord) {
                expect([app.listItems(recordId).length, phone.device.documentFiles.size]).toEqual([1, 1]);
            } else {
                expect([...phone.keyValueStore.rows.keys(), ...phone.device.documentFiles.keys()]).toEqual([]);
            }
        },
    ));
