// The entry point of `npm run dev`: the server with its stand-ins and sample data, and the app in a browser.
import { loadEnvironment, OperatorError, runEntryPoint, waitForStopSignal } from '@waxmark/server';
import { StoreHealthService } from '@waxmark/server/src/services/store-health.service.js';
import { buildViewer } from '@waxmark/viewer/build';

import { getDatabaseName } from './server/database.js';
import { startDevServer } from './server/dev-server.js';
import { startExpoWebServer } from './server/expo-web-server.js';
import { FREE_LOGIN, PRO_LOGIN, seedDatabase, TEST_PASSWORD } from './server/seed.js';

await runEntryPoint(async () => {
    const environment = { LOG_LEVEL: 'warn', APP_PORT: '8081', ...loadEnvironment() };
    await buildViewer();
    const { app, settings, close } = await startDevServer({ environment, onMail: printMail });
    await assertStoreMatchesDatabase(app);

    // From here on a signal is handled, so that it neither interrupts seeding nor leaves Expo running.
    const stopSignal = waitForStopSignal();
    const { intactUrl, tamperedUrl } = await seedDatabase(app);
    const expo = await startExpoWebServer({ port: Number(environment.APP_PORT), apiUrl: await app.getUrl() });

    console.log(`
Waxmark is running. Press Ctrl-C to stop it.

  App               ${expo.url}
  Server            ${settings.publicUrl}

  Free login        ${FREE_LOGIN.email}   password ${TEST_PASSWORD}
  Pro login         ${PRO_LOGIN.email}    password ${TEST_PASSWORD}

  Intact sample     ${intactUrl}
  Tampered sample   ${tamperedUrl}

  Database          ${getDatabaseName(settings.databaseUrl)}
  Stored files      ${settings.store.directory ?? settings.store.endpoint}
`);

    const hasExpoFailed = await Promise.race([
        stopSignal.then(() => false),
        expo.exitEvent.then(([code]) => code !== 0),
    ]);
    await expo.close();
    await close();
    if (hasExpoFailed) {
        throw new OperatorError('Expo’s web server failed, so the server was stopped too.');
    }
});

async function assertStoreMatchesDatabase(app) {
    if (!(await app.get(StoreHealthService).isHealthy())) {
        throw new OperatorError(
            'The store (dev/data/media by default) is not the one that this database was created with. ' +
                'Restore it, or set DATABASE_URL to a new database name to start afresh.',
        );
    }
}

function printMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text.trimEnd().replace(/^/gm, '  | ')}\n`);
}
