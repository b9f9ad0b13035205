import { captureRecordScenes } from './record-scenes.js';
import { captureSettingsScenes } from './settings-scenes.js';
import { captureSignInScenes } from './sign-in-scenes.js';

/** Captures every state of the screens around the Editor. */
export async function captureAccountScenes(context) {
    await captureSignInScenes(context);
    await captureSettingsScenes(context);
    // Last, because it moves the server's clock past a link's expiry.
    await captureRecordScenes(context);
}
