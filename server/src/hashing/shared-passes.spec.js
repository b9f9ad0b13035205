import { expect, it, vi } from 'vitest';

import { SharedPasses } from './shared-passes.js';

/** Each started pass is appended to `passes` as `{ signal, onProgress, resolve, reject }`, for the test to settle. */
function createManualPasses() {
    const passes = [];
    const sharedPasses = new SharedPasses(
        (key, options) => new Promise((resolve, reject) => passes.push({ ...options, resolve, reject })),
    );
    return { sharedPasses, passes };
}

it('a caller that arrives during a pass gets the result of the next one', async () => {
    let passCount = 0;
    const sharedPasses = new SharedPasses(async () => (passCount += 1));

    const results = await Promise.all(['a', 'a', 'a'].map((key) => sharedPasses.joinNextPass(key)));

    expect(results).toEqual([1, 2, 2]);
});

it('passes over different keys do not wait for each other', () => {
    const { sharedPasses, passes } = createManualPasses();

    sharedPasses.joinNextPass('a');
    sharedPasses.joinNextPass('b');

    expect(passes).toHaveLength(2);
});

it('a failed pass does not fail the callers of the next one', async () => {
    const sharedPasses = new SharedPasses(vi.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('ok'));

    const outcomes = await Promise.allSettled([sharedPasses.joinNextPass('a'), sharedPasses.joinNextPass('a')]);

    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

it('a shared pass is aborted only when its last caller leaves', async () => {
    const { sharedPasses, passes } = createManualPasses();
    const controllers = [new AbortController(), new AbortController()];
    const firstResult = sharedPasses.joinNextPass('a');
    const outcomes = Promise.allSettled(controllers.map(({ signal }) => sharedPasses.joinNextPass('a', { signal })));
    passes[0].resolve();
    await firstResult;

    controllers[0].abort();
    expect(passes[1].signal.aborted).toBe(false);
    controllers[1].abort();
    expect(passes[1].signal.aborted).toBe(true);
    await outcomes;
});

it('a pass whose callers have all left never starts', async () => {
    const { sharedPasses, passes } = createManualPasses();
    const controller = new AbortController();
    const results = [sharedPasses.joinNextPass('a'), sharedPasses.joinNextPass('a', { signal: controller.signal })];

    controller.abort();
    passes[0].resolve();
    await Promise.allSettled(results);

    expect(passes).toHaveLength(1);
});

it('a waiting caller is not shown the running pass’s progress as its own', () => {
    const { sharedPasses, passes } = createManualPasses();
    const waitingCaller = { onProgress: vi.fn(), onWait: vi.fn() };
    sharedPasses.joinNextPass('a');
    sharedPasses.joinNextPass('a', waitingCaller);

    passes[0].onProgress('half');

    expect(waitingCaller.onProgress).not.toHaveBeenCalled();
    expect(waitingCaller.onWait).toHaveBeenCalledWith('half');
});
