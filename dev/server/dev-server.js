import path from 'node:path';

import { createKeyFile, createServer, parseSettings, startListening } from '@waxmark/server';

import { createFileOnce } from './create-file-once.js';
import { createDatabaseIfAbsent } from './database.js';
import { applyDevDefaults } from './dev-defaults.js';
import { createDevRoutes } from './dev-routes.js';
import { createLocalGoogle } from './local-google.js';
import { allowLoopbackOrigins } from './local-only.js';
import { createLocalPurchaseChecker } from './local-purchase-checker.js';
import { startMailInbox } from './mail-inbox.js';
import { createMovableClock } from './movable-clock.js';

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
        const settings = parseSettings(await applyDevDefaults({ SMTP_URL: inbox.url, ...environment }));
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
        await startListening(app, settings);
        return { app, settings, clock, inbox, localGoogle, close };
    } catch (error) {
        await close();
        throw error;
    }
}
