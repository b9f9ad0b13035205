import { ObjectHasherService } from '@waxmark/server/src/hashing/object-hasher.service.js';
import { onTestFinished, vi } from 'vitest';

/** Replaces the server's next hashing pass with `wrapper(runPass)`, so that a test can act before or after it. */
export function wrapNextPass(server, wrapper) {
    const hasher = server.app.get(ObjectHasherService);
    const hashObjects = ObjectHasherService.prototype.hashObjects.bind(hasher);
    const spy = vi
        .spyOn(hasher, 'hashObjects')
        .mockImplementationOnce((objects, options) => wrapper(() => hashObjects(objects, options)));
    onTestFinished(() => spy.mockRestore());
    return spy;
}

/** Runs `action` when the server's next hashing pass has read every object, and before its result is used. */
export function runAfterNextPass(server, action) {
    return wrapNextPass(server, async (runPass) => {
        const results = await runPass();
        await action();
        return results;
    });
}
