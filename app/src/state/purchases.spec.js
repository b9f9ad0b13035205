import { launchApp, launchWithDraft } from '@waxmark/test/app/headless-app.js';

let phone;
let app;

beforeEach(async () => {
    ({ phone, app } = await launchWithDraft());
});

it('a purchase gives Pro at once', async () => {
    expect(await app.actions.purchasePlan('monthly')).toBe('purchased');

    expect(app.getSession().user.tier).toBe('pro');
});

it('a purchase that the server refuses does not give Pro', async () => {
    phone.billing.purchase.mockResolvedValue({ status: 'purchased', proof: 'forged' });

    await expect(app.actions.purchasePlan('monthly')).rejects.toMatchObject({ code: 'purchase-invalid' });

    expect(app.getSession().user.tier).toBe('free');
});

it('a purchase that did not reach the server gives Pro at the next launch', async () => {
    phone.server.setMode('offline');
    await expect(app.actions.purchasePlan('yearly')).rejects.toMatchObject({ code: 'purchase-unconfirmed' });

    app.stop();
    phone.server.setMode('normal');
    app = await launchApp(phone);

    expect(app.getSession().user.tier).toBe('pro');
});

it('restoring gives Pro for a subscription that the store has', async () => {
    await phone.billing.purchase('monthly');

    expect(await app.actions.restorePurchases()).toBe('restored');
    expect(app.getSession().user.tier).toBe('pro');
});

it('restoring says so when the store has nothing', async () => {
    expect(await app.actions.restorePurchases()).toBe('nothing-to-restore');
});
