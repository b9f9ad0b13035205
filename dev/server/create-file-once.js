import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

/**
 * Creates `file` from what `writeContent(temporaryFile)` writes, unless it exists. The hard link is atomic and never
 * overwrites, so processes that race all end up with the same complete file.
 */
export async function createFileOnce(file, writeContent) {
    if (existsSync(file)) {
        return;
    }
    const temporaryFile = `${file}.${randomUUID()}.tmp`;
    await mkdir(path.dirname(file), { recursive: true });
    try {
        await writeContent(temporaryFile);
        await link(temporaryFile, file);
    } catch (error) {
        if (error.code !== 'EEXIST') {
            throw error;
        }
    } finally {
        await rm(temporaryFile, { force: true });
    }
}
