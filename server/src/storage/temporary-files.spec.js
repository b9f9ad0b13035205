import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';

import { MINUTE_MS } from '@waxmark/core';
import { expect, it } from 'vitest';

import { removeStaleTemporaryFiles, withTemporaryFile } from './temporary-files.js';

it.each([
    { ageMinutes: 50, isKept: true },
    { ageMinutes: 70, isKept: false },
])('keeps a temporary file that is $ageMinutes minutes old: $isKept', async ({ ageMinutes, isKept }) => {
    await withTemporaryFile(async (filePath) => {
        const modifiedAt = new Date(Date.now() - ageMinutes * MINUTE_MS);
        await utimes(filePath, modifiedAt, modifiedAt);
        await removeStaleTemporaryFiles();
        expect(existsSync(filePath)).toBe(isKept);
    });
});
