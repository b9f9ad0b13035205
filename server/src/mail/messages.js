// The wording of every mail. A mail to an unverified address holds no text that its requester chose.
import { formatCount, formatUtcDateTime, LIMITS, MINUTE_MS } from '@waxmark/core';

import { MAIL_CODE_LIFETIME_MS } from '../services/auth-limits.js';

const CODE_VALIDITY = `It works once, for ${MAIL_CODE_LIFETIME_MS / MINUTE_MS} minutes. Don’t give it to anyone.`;

export function createSignUpMessage(code) {
    return {
        subject: 'Your Waxmark sign-up code',
        heading: 'Confirm your e-mail address',
        blocks: [
            { paragraph: 'Enter this code in the Waxmark app to finish creating your account.' },
            { code },
            { paragraph: CODE_VALIDITY },
            { paragraph: 'If you didn’t sign up, ignore this message. No account is made without the code.' },
        ],
    };
}

export function createAccountExistsMessage() {
    return {
        subject: 'You already have a Waxmark account',
        heading: 'You already have an account',
        blocks: [
            { paragraph: 'Someone asked to sign up with this address, but it has an account, so there is no code.' },
            {
                paragraph:
                    'If that was you, go back to the app and sign in with your password or with Google. ' +
                    'You can reset a forgotten password there too.',
            },
            { paragraph: 'If it wasn’t you, ignore this message. Nothing has changed.' },
        ],
    };
}

export function createResetMessage(code) {
    return {
        subject: 'Your Waxmark password reset code',
        heading: 'Choose a new password',
        blocks: [
            { paragraph: 'Enter this code in the Waxmark app, together with your new password.' },
            { code },
            { paragraph: `${CODE_VALIDITY} A new password signs you out on your other devices.` },
            { paragraph: 'If you didn’t ask for this, ignore this message. Your password stays as it is.' },
        ],
    };
}

export function createNoAccountMessage() {
    return {
        subject: 'No Waxmark account uses this address',
        heading: 'There is no password to reset',
        blocks: [
            { paragraph: 'Someone asked to reset a password for this address, but it has no Waxmark account.' },
            { paragraph: 'If that was you, try another of your addresses, or create an account in the app.' },
            { paragraph: 'If it wasn’t you, ignore this message.' },
        ],
    };
}

/** `records` are those to name, out of `totalCount`. It holds no link, since a link gives access to its record. */
export function createExpiryReminderMessage({ records, totalCount, canExtend }) {
    const heading = totalCount === 1 ? 'A link of yours expires soon' : `${totalCount} of your links expire soon`;
    const unlistedCount = totalCount - records.length;
    const blocks = [
        { list: records.map(({ title, expiresAt }) => ({ title, detail: `Expires ${formatUtcDateTime(expiresAt)}` })) },
        unlistedCount > 0 && { paragraph: `And ${formatCount(unlistedCount, 'other link')}, listed in the app.` },
        {
            paragraph:
                'Once a link expires, the people you sent it to can no longer open it. Nothing is deleted: you can ' +
                'still view the record in the app, and share its PDF report or its ZIP of originals and proof.',
        },
        canExtend && {
            paragraph: `If you upgrade to Pro in the app, links that you published on Free stay open for ${LIMITS.pro.linkDays} days from then.`,
        },
    ];
    return { subject: `Waxmark: ${heading}`, heading, blocks: blocks.filter(Boolean) };
}
