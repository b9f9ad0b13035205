import { HOUR_MS, MINUTE_MS } from '@waxmark/core';

import { runUntilSettled, waitForDelay } from '../headless-app.js';
import { listViolations } from './check-outcome.js';
import { addNote } from './events.js';
import { createSeededRandom } from './seeded-random.js';
import { createSimulationContext } from './context.js';

/** Opens the app as the current owner, with a draft to work on, and records the labels that it shows. */
export async function openDraft(context) {
    await context.openApp();
    while (!context.owner.recordId) {
        const creation = context.app.createTitledDraft();
        context.owner.recordId = (await context.app.completeUnlessKilled(creation)) ? await creation : null;
        await context.openApp();
    }
    const items = context.app.listItems(context.owner.recordId);
    context.shownLabels.push(...items.filter((item) => item.origin !== 'pending'));
}

/** Removes what is shown as failed, and keeps trying to publish, as a user would. */
async function publishDraft(context) {
    const { app, owner, phone } = context;
    await addNote(context);
    while (app.getAccount().draftStore.getDraft(owner.recordId)) {
        await waitForDelay(MINUTE_MS);
        for (const item of app.listItems(owner.recordId).filter(({ status }) => status === 'failed')) {
            await app.actions.removeItem(item.id);
        }
        await app.actions.publishDraft(owner.recordId).catch(() => {});
        await openDraft(context);
    }
    return phone.server.database.records.get(owner.recordId);
}

async function publishAndCheck(context) {
    const { device } = context.phone;
    const violations = [];
    const sealedItems = [];
    context.app.killAfterSteps(Infinity);
    device.setOnline(true);
    for (const owner of new Set([context.owner, ...context.owners.filter(({ recordId }) => recordId)])) {
        context.owner = owner;
        await openDraft(context);
        const record = await publishDraft(context);
        sealedItems.push(...record.items);
        violations.push(record.status !== 'published' && 'lost draft', ...listViolations(owner, record.items));
    }
    const isLabelWrong = ({ id, origin }) => sealedItems.some((item) => item.id === id && item.origin !== origin);
    await waitForDelay(MINUTE_MS);
    violations.push(
        context.shownLabels.some(isLabelWrong) && 'wrong label shown',
        context.crossAccountRequests.length > 0 && 'request under another account',
        device.documentFiles.size > 0 && 'file left on the phone',
        ...device.crashReports.reportError.mock.calls
            .map(([error]) => error.stack)
            // The system emptied the cache after a kill, before the app could move a file out of it.
            .filter((stack) => !stack.includes('No such file: file:///cache/')),
    );
    return { violations: violations.filter(Boolean), sealedItems, launchCount: context.launchCount };
}

/**
 * Runs `runScenario(context)` on the real queue under fake timers, then publishes every draft. Returns
 * `{ violations, sealedItems, launchCount }`. The same `seed` gives the same run.
 */
export async function runSimulation(seed, runScenario) {
    const random = createSeededRandom(seed);
    jest.useFakeTimers();
    // One value for the whole run, because Jest's own code also draws from Math.random.
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(random.drawFraction());
    try {
        const context = await createSimulationContext(random);
        const outcome = runScenario(context).then(() => publishAndCheck(context));
        return await runUntilSettled(outcome, 12 * HOUR_MS);
    } catch (error) {
        return { violations: [error.stack], sealedItems: [], launchCount: 0 };
    } finally {
        randomSpy.mockRestore();
        jest.clearAllMocks();
    }
}
