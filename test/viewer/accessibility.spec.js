import { DISCLAIMER } from '@waxmark/core';
import axe from 'axe-core';
import { beforeAll, expect, it } from 'vitest';

import { captureWebScenes } from '../screenshots/web-scenes.js';
import { launchChromium } from '../support/chromium.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();
const audits = [];

beforeAll(async () => {
    const browser = await launchChromium();
    try {
        await captureWebScenes({ server, browser, saveScreenshots: auditScene });
    } finally {
        await browser.close();
    }
}, 600_000);

async function auditScene(page, name) {
    await page.evaluate(axe.source);
    const violations = [...(await findViolations(page, 1280, 'light')), ...(await findViolations(page, 320, 'dark'))];
    const hasDisclaimer = await page.getByText(DISCLAIMER).isVisible();
    audits.push({ name, violations, hasDisclaimer, overflowPx: await page.evaluate(measureOverflowAtDoubleTextSize) });
}

async function findViolations(page, width, colorScheme) {
    await page.setViewportSize({ width, height: 900 });
    await page.emulateMedia({ colorScheme });
    return page.evaluate(async () => {
        const { violations } = await window.axe.run({ preload: false, resultTypes: ['violations'] });
        return violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.target).join(', ')}`);
    });
}

function measureOverflowAtDoubleTextSize() {
    const root = document.documentElement;
    root.style.fontSize = '200%';
    const containers = [root, ...document.querySelectorAll('.card, [role="dialog"]')];
    const overflowPx = Math.max(...containers.map((element) => element.scrollWidth - element.clientWidth));
    root.style.fontSize = '';
    return overflowPx;
}

it('no state has an axe violation, in light or dark', () => {
    expect(audits.length).toBeGreaterThan(20);
    expect(audits.filter(({ violations }) => violations.length > 0)).toEqual([]);
});

it('no state overflows at 320 px with 200% text', () => {
    expect(audits.filter(({ overflowPx }) => overflowPx > 0)).toEqual([]);
});

it('every state shows the disclaimer', () => {
    expect(audits.filter(({ hasDisclaimer }) => !hasDisclaimer)).toEqual([]);
});
