import { MINUTE_MS } from '@waxmark/core';
import { expect, it } from 'vitest';

import { useViewer } from './use-viewer.js';
import { clickButton, OPEN_URL_PATTERN, submitPassword, waitForHeading, waitForVerdict } from './viewer-steps.js';

const PASSWORD = 'crème brûlée';
const PROMPT_TITLE = 'This record needs a password';
const { server, openPage, publishRecord } = useViewer();

async function openProtectedRecord() {
    const page = await openPage((await publishRecord({ tier: 'pro', password: PASSWORD, items: [{}] })).url);
    await waitForHeading(page, PROMPT_TITLE);
    return page;
}

function getFormError(page) {
    return page.locator('form').getByRole('alert').innerText();
}

it('the right password opens the record from the keyboard alone', async () => {
    const page = await openProtectedRecord();

    await page.keyboard.type(PASSWORD);
    await page.keyboard.press('Enter');

    expect(await waitForVerdict(page)).toBe('SEALED');
});

it('an empty password costs no attempt', async () => {
    const page = await openProtectedRecord();

    await clickButton(page, 'Open record');
    expect(await getFormError(page)).toBe('Enter the password.');
    await submitPassword(page, 'wrong');

    expect(await getFormError(page)).toBe('Wrong password. 4 attempts left.');
});

it.each([
    [`${PASSWORD} `, 'space'],
    [`\u200E${PASSWORD}`, 'invisible character'],
    ['Sam’s flat', 'curly quote'],
])('the wrong password %j is explained by its %s', async (password, expectedCause) => {
    const page = await openProtectedRecord();

    await submitPassword(page, password);

    expect(await getFormError(page)).toContain(expectedCause);
});

it('a double tap costs one attempt', async () => {
    const page = await openProtectedRecord();
    const heldRoutes = [];
    await page.route(OPEN_URL_PATTERN, (route) => heldRoutes.push(route));

    await page.keyboard.type('wrong');
    await page.getByRole('button', { name: 'Open record' }).dblclick();
    await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
    await heldRoutes[0].continue();
    await getFormError(page);

    expect(heldRoutes).toHaveLength(1);
});

it('five wrong passwords start a 15-minute countdown, after which the prompt returns', async () => {
    const page = await openProtectedRecord();
    await page.clock.install();
    for (let attempt = 1; attempt <= 5; attempt += 1) {
        await submitPassword(page, 'wrong');
    }
    expect(await page.getByRole('timer').innerText()).toMatch(/^(15:00|14:\d\d)$/);

    await page.clock.fastForward(10 * MINUTE_MS);
    await expect.poll(() => page.getByRole('timer').innerText()).toMatch(/^(5:00|4:\d\d)$/);
    await server.advanceClock(15 * 60);
    await page.clock.fastForward(5 * MINUTE_MS);
    await submitPassword(page, PASSWORD);

    expect(await waitForVerdict(page)).toBe('SEALED');
});

it.each([
    [2, 'The original matches on this device.'],
    [13, PROMPT_TITLE],
])('using the page %i hours later gives "%s"', async (hourCount, expectedText) => {
    const page = await openProtectedRecord();
    await submitPassword(page, PASSWORD);
    await page.getByAltText('Photo 1').waitFor();

    await server.advanceClock(hourCount * 3600);
    await clickButton(page, 'Check originals on this device');

    await expect.poll(() => page.getByRole('main').innerText()).toContain(expectedText);
});
