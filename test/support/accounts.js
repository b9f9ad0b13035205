// Account steps for a server from startTestServer.
import { randomUUID } from 'node:crypto';

import { DAY_MS, SECOND_MS } from '@waxmark/core';

import { ApiClient } from './api-client.js';

export const ACCOUNT_PASSWORD = 'correct horse battery';
export const DAY_SEC = DAY_MS / SECOND_MS;

export function createEmail() {
    return `${randomUUID()}@example.com`;
}

export function createLocalProof(planId = 'monthly') {
    return `local-purchase:${planId}:${randomUUID()}`;
}

/** Returns the mails in `inbox` for `email`, newest first. */
export function listMails({ inbox }, email) {
    return inbox.mails.filter((mail) => mail.to === email);
}

/** Returns the code in the newest mail for `email`, or undefined if it has none. */
export function readMailCode({ inbox }, email) {
    return /\b\d{6}\b/.exec(listMails({ inbox }, email)[0].text)?.[0];
}

export function createWrongCode(code) {
    return code === '000000' ? '000001' : '000000';
}

/** Requests a sign-up, and returns the body of POST /auth/verify that confirms it. */
export async function requestSignUp(server, { email = createEmail(), password = ACCOUNT_PASSWORD, displayName } = {}) {
    await server.anonymous.requestOk('POST', '/auth/register', { email, password, displayName });
    return { email, password, code: readMailCode(server, email) };
}

/** Requests a reset, and returns the body of POST /auth/reset that confirms it. */
export async function requestReset(server, email, password = 'a brand new password') {
    await server.anonymous.requestOk('POST', '/auth/forgot', { email });
    return { email, password, code: readMailCode(server, email) };
}

/** Returns a client for a new, verified e-mail account. */
export async function signUp(server, account) {
    const confirmation = await requestSignUp(server, account);
    return new ApiClient(server.url, await server.anonymous.requestOk('POST', '/auth/verify', confirmation));
}

export function requestLogin(server, email, password = ACCOUNT_PASSWORD, headers) {
    return server.anonymous.request('POST', '/auth/login', { email, password }, headers);
}

export function setTier(client, tier) {
    return client.requestOk('POST', `/dev/users/${client.user.id}/tier`, { tier });
}

export async function fetchUser(client) {
    return (await client.requestOk('GET', '/me')).user;
}

/** Returns the ISO time that is `dayCount` days after the server's current time. */
export function getTimeAfterDays({ clock }, dayCount) {
    return new Date(clock.now().getTime() + dayCount * DAY_MS).toISOString();
}

/** Returns every row of every table as one string. */
export async function dumpDatabase(server) {
    const tables = await server.runQuery(`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);
    const rowsByTable = {};
    for (const { tablename } of tables) {
        rowsByTable[tablename] = await server.runQuery(`SELECT * FROM ${tablename} AS entry ORDER BY entry::text`);
    }
    return JSON.stringify(rowsByTable, null, 1);
}
