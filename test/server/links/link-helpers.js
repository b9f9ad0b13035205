import { readFile, stat, utimes, writeFile } from 'node:fs/promises';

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
