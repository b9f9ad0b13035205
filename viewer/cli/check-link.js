import { createInterface } from 'node:readline';

import promptPassword from '@inquirer/password';
import { canShowRecord, formatCount, MINUTE_MS } from '@waxmark/core';

import { LinkSession } from '../src/link/link-session.js';
import {
    describeRequestError,
    describeWrongPassword,
    DOWNLOAD_FAILURE_TEXT,
    LOCKED_TITLE,
    UNAVAILABLE_TITLE,
} from '../src/link/link-wording.js';

/** Opens the link, then downloads and hashes every original and preview. Returns core's check result. */
export async function checkLink({ origin, slug, trustedKeys, onProgress, createHasher }) {
    const session = new LinkSession({ origin, slug, trustedKeys });
    await session.openLink();
    while (session.state.phase === 'password') {
        await session.submitPassword(await readPassword(session.state.attemptsLeft));
    }
    assertChecked(session.state);
    if (!canShowRecord(session.state.result) || session.state.result.verdict === 'unverifiable') {
        return session.state.result;
    }

    try {
        await session.checkFiles({ variants: ['original', 'preview'], onProgress, createFileHasher: createHasher });
    } catch (error) {
        // A change that was already found stands, whatever happened to the remaining downloads.
        if (session.state.result.verdict !== 'tampered') {
            assertChecked(session.state);
            throw new Error(DOWNLOAD_FAILURE_TEXT, { cause: error });
        }
    }
    return session.state.result;
}

function assertChecked({ phase, errorCode, lockedUntil }) {
    if (phase === 'unavailable') {
        throw new Error(`${UNAVAILABLE_TITLE}. If you have its ZIP, give that too.`);
    }
    if (phase === 'locked') {
        const minuteCount = Math.ceil((lockedUntil - Date.now()) / MINUTE_MS);
        throw new Error(`${LOCKED_TITLE}. Try again in ${formatCount(minuteCount, 'minute')}.`);
    }
    if (phase !== 'checked') {
        throw new Error(describeRequestError(errorCode));
    }
}

/** A terminal is prompted until the password is right. Piped input gives one try, from its first line. */
async function readPassword(attemptsLeft) {
    const isFirstTry = attemptsLeft === undefined;
    const reason = isFirstTry ? 'This record needs a password.' : describeWrongPassword(attemptsLeft);
    if (process.stdin.isTTY) {
        const validate = (password) => password !== '' || 'Enter the password.';
        return promptPassword({ message: `${reason} Password:`, mask: true, validate }, { output: process.stderr });
    }
    const password = isFirstTry && (await readPipedLine());
    if (!password) {
        throw new Error(reason);
    }
    return password;
}

async function readPipedLine() {
    console.error('Reading the password from standard input.');
    for await (const line of createInterface({ input: process.stdin })) {
        // An open pipe would keep the process running.
        process.stdin.destroy();
        return line;
    }
    return null;
}
