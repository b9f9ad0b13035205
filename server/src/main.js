import { startListening } from './create-server.js';
import { LOGGER } from './injection-tokens.js';
import { runEntryPoint } from './operator-error.js';
import { createProductionServer } from './production-server.js';
import { loadEnvironment, parseSettings } from './settings.js';
import { waitForStopSignal } from './stop-signal.js';

await runEntryPoint(async () => {
    const settings = parseSettings(loadEnvironment());
    const app = await createProductionServer(settings);
    await startListening(app, settings);
    app.get(LOGGER).info({ host: settings.host, port: settings.port }, 'listening');

    await waitForStopSignal();
    await app.close();
});
