import { HOUR_MS, MINUTE_MS } from '@waxmark/core';

import { runUntilSettled, waitForDelay } from '../headless-app.js';
import { listViolations } from './check-outcome.js';
import { addNote } from './events.js';
import { createSeededRandom } from './seeded-random.js';
import { createWorld } from './world.js';

/** Opens the app as the current owner, with a draft to work on, and notes the labels that it shows. */
export async function openDraft(world) {
    await world.openApp();
    while (!world.owner.recordId) {
        const creation = world.app.createTitledDraft();
        world.owner.recordId = (await world.app.completeUnlessKilled(creation)) ? await creation : null;
        await world.openApp();
    }
    const items = world.app.listItems(world.owner.recordId);
    world.shownLabels.push(...items.filter((item) => item.origin !== 'pending'));
}

/** Removes what is shown as failed, and keeps trying to publish, as a user would. */
async function publishDraft(world) {
    const { app, owner, phone } = world;
    await addNote(world);
    while (app.getAccount().draftStore.getDraft(owner.recordId)) {
        await waitForDelay(MINUTE_MS);
        for (const item of app.listItems(owner.recordId).filter(({ status }) => status === 'failed')) {
            await app.actions.removeItem(item.id);
        }
        await app.actions.publishDraft(owner.recordId).catch(() => {});
        await openDraft(world);
    }
    return phone.server.database.records.get(owner.recordId);
}

async function publishAndCheck(world) {
    const { device } = world.phone;
    const violations = [];
    const sealedItems = [];
    world.app.killAfterSteps(Infinity);
    device.setOnline(true);
    for (const owner of new Set([world.owner, ...world.owners.filter(({ recordId }) => recordId)])) {
        world.owner = owner;
        await openDraft(world);
        const record = await publishDraft(world);
        sealedItems.push(...record.items);
        violations.push(record.status !== 'published' && 'lost draft', ...listViolations(owner, record.items));
    }
    const isLabelWrong = ({ id, origin }) => sealedItems.some((item) => item.id === id && item.origin !== origin);
    await waitForDelay(MINUTE_MS);
    violations.push(
        world.shownLabels.some(isLabelWrong) && 'wrong label shown',
        world.foreignRequests.length > 0 && 'request under another account',
        device.documentFiles.size > 0 && 'file left on the phone',
        ...device.crashReports.reportError.mock.calls
            .map(([error]) => error.stack)
            // The system emptied the cache after a kill, before the app could move a file out of it.
            .filter((stack) => !stack.includes('No such file: file:///cache/')),
    );
    return { violations: violations.filter(Boolean), sealedItems, launchCount: world.launchCount };
}

/**
 * Runs `playScenario(world)` on the real queue under fake timers, then publishes every draft. Returns
 * `{ violations, sealedItems, launchCount }`. The same `seed` gives the same run.
 */
export async function runSimulation(seed, playScenario) {
    const random = createSeededRandom(seed);
    jest.useFakeTimers();
    // One value for the whole run, because Jest's own code also draws from Math.random.
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(random.drawFraction());
    try {
        const world = await createWorld(random);
        const outcome = playScenario(world).then(() => publishAndCheck(world));
        return await runUntilSettled(outcome, 12 * HOUR_MS);
    } catch (error) {
        return { violations: [error.stack], sealedItems: [], launchCount: 0 };
    } finally {
        randomSpy.mockRestore();
        jest.clearAllMocks();
    }
}
