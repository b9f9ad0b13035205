import { stat } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { hashPassword } from './passwords.js';

const BURST_SIZE = 40;

it('does not make a file read wait for a burst of password hashes', async () => {
    let finishedCount = 0;
    const hashes = Array.from({ length: BURST_SIZE }, () => hashPassword('secret').then(() => (finishedCount += 1)));
    await setImmediate();

    await stat(import.meta.filename);

    expect(finishedCount).toBeLessThan(BURST_SIZE / 2);
    await Promise.all(hashes);
});
