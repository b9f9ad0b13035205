// The entry point of `npm run dev:server`: the server and the viewer with the stand-ins, and no seeding.
import { loadEnvironment, runEntryPoint, waitForStopSignal } from '@waxmark/server';
import { buildViewer } from '@waxmark/viewer/build';

import { startDevServer } from './server/dev-server.js';

await runEntryPoint(async () => {
    await buildViewer();
    const server = await startDevServer({ environment: loadEnvironment() });
    console.log(`The development server is running at ${server.settings.publicUrl}`);

    await waitForStopSignal();
    await server.close();
});
