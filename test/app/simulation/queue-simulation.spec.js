import { SECOND_MS } from '@waxmark/core';

import { waitForDelay } from '../headless-app.js';
import { EVENTS, makeRecording, takePhoto } from './events.js';
import { openDraft, runSimulation } from './run-simulation.js';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 500);
const EVENTS_PER_RUN = 20;
const TEST_TIMEOUT_MS = 1200 * SECOND_MS;

async function playRandomEvents(world) {
    for (let eventIndex = 0; eventIndex < EVENTS_PER_RUN; eventIndex += 1) {
        await openDraft(world);
        await world.random.drawElement(EVENTS)(world);
    }
}

/** Two rooms, each with an 8-minute video and then 30 photos, during which the app is killed. */
async function playMoveOut(world) {
    async function captureUntilConfirmed(capture) {
        do {
            await openDraft(world);
            await waitForDelay(SECOND_MS);
        } while (!(await capture(world)));
    }

    for (let roomIndex = 0; roomIndex < 2; roomIndex += 1) {
        await captureUntilConfirmed(() => makeRecording(world, 'video', 8 * 60));
        for (let photoIndex = 0; photoIndex < 30; photoIndex += 1) {
            await captureUntilConfirmed(takePhoto);
            if (photoIndex === 20) {
                world.app.kill();
                world.phone.device.cacheFiles.clear();
            }
        }
    }
}

test(
    `over ${RUN_COUNT} runs with faults, no item is lost, doubled, mislabelled or sent under another account`,
    async () => {
        for (let seed = FIRST_SEED; seed < FIRST_SEED + RUN_COUNT; seed += 1) {
            const { violations } = await runSimulation(seed, playRandomEvents);

            expect({ seed, violations }).toEqual({ seed, violations: [] });
        }
    },
    TEST_TIMEOUT_MS,
);

test('a move-out of 60 photos and two long videos on one bar, killed twice, arrives whole and live', async () => {
    const { violations, sealedItems, launchCount } = await runSimulation(FIRST_SEED, playMoveOut);

    const countLiveItems = (kind) => sealedItems.filter((item) => item.kind === kind && item.origin === 'live').length;
    expect({ violations, launchCount }).toEqual({ violations: [], launchCount: 3 });
    expect([countLiveItems('photo'), countLiveItems('video')]).toEqual([60, 2]);
});
