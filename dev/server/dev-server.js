import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { createKeyFile, createServer, parseSettings } from '@waxmark/server';
import cors from 'cors';

import { createDatabaseIfAbsent, DEFAULT_DATABASE_URL } from './database.js';
import { createDevRoutes } from './dev-routes.js';
import { createMovableClock } from './movable-clock.js';

const DATA_DIRECTORY = path.join(import.meta.dirname, '..', 'data');

/** Starts the server with every stand-in. `environment` overrides the development defaults. */
export async function startDevServer({ environment, clock = createMovableClock(), logDestination }) {
    const port = environment.PORT ?? '3000';
    const settings = parseSettings({
        DATABASE_URL: DEFAULT_DATABASE_URL,
        PUBLIC_URL: `http://127.0.0.1:${port}`,
        MEDIA_DIR: environment.S3_ENDPOINT ? undefined : path.join(DATA_DIRECTORY, 'media'),
        SEAL_KEY_FILE: path.join(DATA_DIRECTORY, 'seal-key.pem'),
        SMTP_URL: 'smtp://127.0.0.1:2525',
        MAIL_FROM: 'Waxmark <no-reply@waxmark.example>',
        ...environment,
    });
    await createDatabaseIfAbsent(settings.databaseUrl);
    if (!existsSync(settings.sealKeyFile)) {
        await mkdir(path.dirname(settings.sealKeyFile), { recursive: true });
        await createKeyFile(settings.sealKeyFile);
    }
    const app = await createServer({
        settings,
        databaseRole: 'development',
        clock,
        googleKeys: null,
        purchaseChecker: null,
        logDestination,
        middleware: [cors({ exposedHeaders: '*' }), createDevRoutes({ getApp: () => app, clock })],
    });
    await app.listen(settings.port, settings.host);
    return { app, settings, clock, close: () => app.close() };
}
