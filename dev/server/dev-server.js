import path from 'node:path';

import { createKeyFile, createServer, parseSettings, StartupError } from '@waxmark/server';

import { createFileOnce } from './create-file-once.js';
import { createDatabaseIfAbsent, DEFAULT_DATABASE_URL } from './database.js';
import { createDevRoutes } from './dev-routes.js';
import { createLocalGoogle } from './local-google.js';
import { allowLoopbackOrigins } from './local-only.js';
import { createLocalPurchaseChecker } from './local-purchase-checker.js';
import { startMailInbox } from './mail-inbox.js';
import { createMovableClock } from './movable-clock.js';

const DATA_DIRECTORY = path.join(import.meta.dirname, '..', 'data');

/**
 * Starts the server with every stand-in, and returns `{ app, settings, clock, inbox, localGoogle, close }`.
 * `environment` overrides the development defaults, and `onMail` is called with each mail that the inbox receives.
 */
export async function startDevServer({
    environment,
    clock = createMovableClock(),
    purchaseChecker = createLocalPurchaseChecker(clock),
    logDestination,
    onMail,
}) {
    const inbox = await startMailInbox({ onMail });
    let app;

    async function close() {
        await app?.close();
        await inbox.close();
    }

    try {
        const settings = parseSettings({ ...getDefaultEnvironment(environment), SMTP_URL: inbox.url, ...environment });
        await createDatabaseIfAbsent(settings.databaseUrl);
        await createFileOnce(settings.sealKeyFile, createKeyFile);
        const localGoogle = createLocalGoogle({
            keyFile: path.join(path.dirname(settings.sealKeyFile), 'local-google-key.pem'),
            clientId: settings.googleClientIds[0],
            clock,
        });
        app = await createServer({
            settings,
            databaseRole: 'development',
            clock,
            googleKeys: localGoogle.resolveKey,
            purchaseChecker,
            logDestination,
            middleware: [allowLoopbackOrigins, createDevRoutes({ getApp: () => app, clock, inbox, localGoogle })],
        });
        await app.listen(settings.port, settings.host);
        return { app, settings, clock, inbox, localGoogle, close };
    } catch (error) {
        await close();
        throw error.code === 'EADDRINUSE' ? new PortInUseError('PORT', error.port) : error;
    }
}

export class PortInUseError extends StartupError {
    constructor(variableName, port) {
        super(`Port ${port} is in use. Stop the program that listens on it, or set ${variableName} to a free port.`);
    }
}

function getDefaultEnvironment({ PORT = '3000', S3_ENDPOINT }) {
    return {
        DATABASE_URL: DEFAULT_DATABASE_URL,
        PUBLIC_URL: `http://127.0.0.1:${PORT}`,
        MEDIA_DIR: S3_ENDPOINT ? undefined : path.join(DATA_DIRECTORY, 'media'),
        SEAL_KEY_FILE: path.join(DATA_DIRECTORY, 'seal-key.pem'),
        MAIL_FROM: 'Waxmark <no-reply@waxmark.example>',
        GOOGLE_CLIENT_IDS: 'waxmark-local-google',
    };
}
