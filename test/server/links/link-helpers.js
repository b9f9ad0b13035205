import { readFile, stat, utimes, writeFile } from 'node:fs/promises';

import { ObjectHasherService } from '@waxmark/server/src/hashing/object-hasher.service.js';
import { onTestFinished, vi } from 'vitest';

import { USER_AGENTS } from '../../support/user-agents.js';

export const FIREFOX_HEADERS = { 'User-Agent': USER_AGENTS.firefox };

/** Inverts one bit of `file` in place, and keeps its size and modification time. A second call undoes it. */
export async function flipBit(file) {
    const { atime, mtime } = await stat(file);
    const content = await readFile(file);
    content[Math.floor(content.length / 2)] ^= 1;
    await writeFile(file, content);
    await utimes(file, atime, mtime);
}

/** Returns the 200 body of a viewer's open. */
export function openRecord(server, record, body = {}, headers) {
    return server.anonymous.requestOk('POST', `/v/${record.slug}/open`, body, headers);
}

/** Returns the raw Response of an open that accepts NDJSON. */
export function openWithProgress(server, record, { signal } = {}) {
    const headers = { Accept: 'application/x-ndjson', ...FIREFOX_HEADERS };
    return server.anonymous.fetch(`/v/${record.slug}/open`, { method: 'POST', headers, signal });
}

export async function readJsonLines(response) {
    const text = await response.text();
    return text.trimEnd().split('\n').map(JSON.parse);
}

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
