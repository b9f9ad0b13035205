import { randomUUID } from 'node:crypto';
import { readdir, rm, stat, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { HOUR_MS } from '@waxmark/core';

const FILE_NAME_PREFIX = 'waxmark-spool-';

/** Calls `action` with the path of a new, empty file that only this user can read, and removes it afterwards. */
export async function withTemporaryFile(action) {
    const filePath = path.join(os.tmpdir(), FILE_NAME_PREFIX + randomUUID());
    await writeFile(filePath, '', { flag: 'wx', mode: 0o600 });
    try {
        return await action(filePath);
    } finally {
        await rm(filePath, { force: true });
    }
}

/** Removes the temporary files that a killed server left behind. */
export async function removeStaleTemporaryFiles() {
    const fileNames = (await readdir(os.tmpdir())).filter((fileName) => fileName.startsWith(FILE_NAME_PREFIX));
    // A file can belong to another user, or be removed concurrently.
    await Promise.allSettled(fileNames.map((fileName) => removeIfStale(path.join(os.tmpdir(), fileName))));
}

async function removeIfStale(filePath) {
    const { mtimeMs } = await stat(filePath);
    if (Date.now() - mtimeMs > HOUR_MS) {
        await rm(filePath);
    }
}
