import { SECOND_MS } from '@waxmark/core';

import { waitForDelay } from '../headless-app.js';
import { EVENTS, makeRecording, takePhoto } from './events.js';
import { openDraft, runSimulation } from './run-simulation.js';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 500);
const EVENTS_PER_RUN = 20;
const TEST_TIMEOUT_MS = 1200 * SECOND_MS;

async function runRandomEvents(context) {
    for (let eventIndex = 0; eventIndex < EVENTS_PER_RUN; eventIndex += 1) {
        await openDraft(context);
        await context.random.drawElement(EVENTS)(context);
    }
}

/** Two rooms, each with an 8-minute video and then 30 photos, during which the app is killed. */
async function runMoveOutScenario(context) {
    async function captureUntilConfirmed(capture) {
        do {
            await openDraft(context);
            await waitForDelay(SECOND_MS);
        } while (!(await capture(context)));
    }

    for (let roomIndex = 0; roomIndex < 2; roomIndex += 1) {
        await captureUntilConfirmed(() => makeRecording(context, 'video', 8 * 60));
        for (let photoIndex = 0; photoIndex < 30; photoIndex += 1) {
            await captureUntilConfirmed(takePhoto);
            if (photoIndex === 20) {
                context.app.kill();
                context.phone.device.cacheFiles.clear();
            }
        }
    }
}

it(
    `over ${RUN_COUNT} runs with faults, no item is lost, duplicated, mislabelled or sent under another account`,
    async () => {
        for (let seed = FIRST_SEED; seed < FIRST_SEED + RUN_COUNT; seed += 1) {
            const { violations } = await runSimulation(seed, runRandomEvents);

            expect({ seed, violations }).toEqual({ seed, violations: [] });
        }
    },
    TEST_TIMEOUT_MS,
);

it('a move-out of 60 photos and two long videos on a weak signal, killed twice, arrives whole and live', async () => {
    const { violations, sealedItems, launchCount } = await runSimulation(FIRST_SEED, runMoveOutScenario);

    const countLiveItems = (kind) => sealedItems.filter((item) => item.kind === kind && item.origin === 'live').length;
    expect({ violations, launchCount }).toEqual({ violations: [], launchCount: 3 });
    expect([countLiveItems('photo'), countLiveItems('video')]).toEqual([60, 2]);
});
