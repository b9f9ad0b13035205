import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createFileOnce } from './create-file-once.js';
import { DEFAULT_DATABASE_URL } from './database.js';

const DATA_DIRECTORY = path.join(import.meta.dirname, '..', 'data');

/** Returns `environment` with a development default for each required variable that it lacks, except SMTP_URL. */
export async function applyDevDefaults(environment) {
    return {
        DATABASE_URL: environment.DATABASE_URL ?? `${DEFAULT_DATABASE_URL}_${await loadDataDirectoryId()}`,
        PUBLIC_URL: `http://127.0.0.1:${environment.PORT ?? 3000}`,
        MEDIA_DIR: environment.S3_ENDPOINT ? undefined : path.join(DATA_DIRECTORY, 'media'),
        SEAL_KEY_FILE: path.join(DATA_DIRECTORY, 'seal-key.pem'),
        MAIL_FROM: 'Waxmark <no-reply@waxmark.example>',
        GOOGLE_CLIENT_IDS: 'waxmark-local-google',
        ...environment,
    };
}

/** A database works only with its own key and store, so a fresh clone must not find another clone's database. */
async function loadDataDirectoryId() {
    const idFile = path.join(DATA_DIRECTORY, 'id');
    await createFileOnce(idFile, (file) => writeFile(file, randomBytes(3).toString('hex')));
    return readFile(idFile, 'utf8');
}
