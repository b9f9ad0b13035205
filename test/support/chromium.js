import { chromium } from 'playwright-core';
import which from 'which';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the Chromium named by CHROMIUM_PATH or found on PATH, with a synthetic camera and microphone. */
export function launchChromium({ args = ['--use-fake-ui-for-media-stream'] } = {}) {
    const executablePath =
        process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH.`);
    }
    return chromium.launch({ executablePath, args: ['--disable-quic', '--use-fake-device-for-media-stream', ...args] });
}
