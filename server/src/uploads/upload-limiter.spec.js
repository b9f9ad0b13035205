import { expect, it } from 'vitest';

import { MAX_UPLOADS_PER_ACCOUNT, MAX_UPLOADS_PER_SERVER, UploadLimiter } from './upload-limiter.js';

function createBusyLimiter(requestCount, getOwnerId) {
    const limiter = new UploadLimiter();
    for (let index = 0; index < requestCount; index += 1) {
        limiter.runRequest(getOwnerId(index), () => new Promise(() => {}));
    }
    return limiter;
}

it('refuses only the account that is at its limit', async () => {
    const limiter = createBusyLimiter(MAX_UPLOADS_PER_ACCOUNT, () => 'busy');
    await expect(limiter.runRequest('busy', () => 'ran')).rejects.toMatchObject({ code: 'too-many-uploads' });
    await expect(limiter.runRequest('other', () => 'ran')).resolves.toBe('ran');
});

it('refuses every account when the server is at its limit', async () => {
    const limiter = createBusyLimiter(MAX_UPLOADS_PER_SERVER, (index) => index);
    await expect(limiter.runRequest('other', () => 'ran')).rejects.toMatchObject({ code: 'overloaded' });
});

it('does not count requests that have failed', async () => {
    const limiter = new UploadLimiter();
    for (let index = 0; index < MAX_UPLOADS_PER_SERVER; index += 1) {
        await limiter.runRequest('owner', () => Promise.reject(new Error('failed'))).catch(() => {});
    }
    await expect(limiter.runRequest('owner', () => 'ran')).resolves.toBe('ran');
});
