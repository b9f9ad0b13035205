import { expect, it, vi } from 'vitest';

import { KeyedBatcher } from './keyed-batcher.js';

const doubleValues = async (values) => values.map((value) => value * 2);

it('each caller gets the result for its own value', async () => {
    const batcher = new KeyedBatcher(doubleValues);

    expect(await Promise.all([1, 2, 3].map((value) => batcher.submitValue('a', value)))).toEqual([2, 4, 6]);
});

it('only calls with the same key that arrive during a batch are combined', async () => {
    const runBatch = vi.fn(doubleValues);
    const batcher = new KeyedBatcher(runBatch);

    await Promise.all(['a', 'a', 'b', 'a'].map((key, index) => batcher.submitValue(key, index)));

    expect(runBatch.mock.calls.map(([values]) => values)).toEqual([[0], [2], [1, 3]]);
});

it('a failed batch does not fail the next one', async () => {
    const batcher = new KeyedBatcher(vi.fn(doubleValues).mockRejectedValueOnce(new Error('failed')));

    const outcomes = await Promise.allSettled([batcher.submitValue('a', 1), batcher.submitValue('a', 2)]);

    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
