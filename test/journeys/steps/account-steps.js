import { randomUUID } from 'node:crypto';

import { ApiClient } from '../../support/api-client.js';

/** The server keeps no receipt for Chromium's default headless user agent, which it takes for a bot. */
export const USER_AGENTS = {
    safari: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Mobile/15E148 Safari/604.1',
    firefox: 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0',
};

/** Signs up through the API and returns `{ email, password, client }`. */
export async function createEmailAccount(server, { email = `${randomUUID()}@example.com`, displayName } = {}) {
    const credentials = { email, password: 'correct horse battery' };
    await server.anonymous.requestOk('POST', '/auth/register', { ...credentials, displayName });
    const code = readMailedCode(server, email);
    const session = await server.anonymous.requestOk('POST', '/auth/verify', { ...credentials, code });
    return { ...credentials, client: new ApiClient(server.url, session) };
}

export function readMailedCode(server, email) {
    return server.inbox.mails.find((mail) => mail.to === email).text.match(/\b\d{6}\b/)[0];
}

export function getButton(page, name) {
    return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
    return page.getByRole('textbox', { name, exact: true });
}

export function getHeading(page, name) {
    return page.getByRole('heading', { name, exact: true });
}

/** A row's name is its title, then its status and details. */
export function getRecordRows(page) {
    return page.getByRole('button', { name: /, (Draft|Published|Expired), / });
}

/** Waits until `locator` is visible, and returns its text. */
export async function readText(locator) {
    await locator.waitFor();
    return locator.textContent();
}

/** `values` maps each field's label to its text. */
export async function submitForm(page, values, buttonName) {
    for (const [label, text] of Object.entries(values)) {
        await getField(page, label).fill(text);
    }
    await getButton(page, buttonName).click();
}

export function signInWithPassword(page, { email, password }) {
    return submitForm(page, { 'E-mail': email, Password: password }, 'Sign in');
}

export function openTab(page, name) {
    return page.getByRole('tab', { name }).click();
}

export function openRecord(page, title) {
    return getRecordRows(page).filter({ hasText: title }).click();
}

/** Waits for Record Detail's check to finish, and returns the banner's text. */
export function readVerdict(page) {
    return readText(page.getByRole('status').filter({ hasText: /SEALED|TAMPERED|Not checked/ }));
}

export async function openPaywall(page) {
    await openTab(page, 'Settings');
    await getButton(page, 'Upgrade to Pro').click();
}

/** Holds back the page's requests to `urlPattern`, and returns the function that releases them. */
export async function holdRequests(page, urlPattern) {
    let releaseRequests;
    const released = new Promise((resolve) => {
        releaseRequests = resolve;
    });
    await page.route(urlPattern, (route) => released.then(() => route.continue()));
    return releaseRequests;
}

/** Fails the page's requests to `urlPattern`, and returns the function that lets them through again. */
export async function failRequests(page, urlPattern) {
    await page.route(urlPattern, (route) => route.abort());
    return () => page.unroute(urlPattern);
}

/** Scrolls to the last of the `rows` that a list has rendered so far, and returns its text. */
export function scrollToLastRow(rows) {
    return rows.last().evaluate((row) => {
        row.scrollIntoView();
        return row.textContent;
    });
}
