import os from 'node:os';

import { expect, it } from 'vitest';

import { HashingPool } from './hashing-pool.js';

it('a server that stops just after its start lets its threads finish loading before it ends them', async () => {
    const events = [];
    process.once('worker', (thread) => {
        thread.once('message', () => events.push('loaded'));
        thread.once('exit', () => events.push('exited'));
    });
    const storeSettings = { type: 'directory', directory: os.tmpdir() };

    await new HashingPool({ storeSettings, logger: console, maxPassCount: 1, niceIncrement: 0 }).stopThreads();

    expect(events).toEqual(['loaded', 'exited']);
});
