import { ACCOUNT_PASSWORD } from '../../support/accounts.js';
import { getButton, getField } from './locators.js';

/** `values` maps each field's label to its text. */
export async function submitForm(page, values, buttonName) {
    for (const [label, text] of Object.entries(values)) {
        await getField(page, label).fill(text);
    }
    await getButton(page, buttonName).click();
}

export function signInWithPassword(page, { email, password = ACCOUNT_PASSWORD }) {
    return submitForm(page, { 'E-mail': email, Password: password }, 'Sign in');
}

export function openTab(page, name) {
    return page.getByRole('tab', { name }).click();
}

export async function openPaywall(page) {
    await openTab(page, 'Settings');
    await getButton(page, 'Upgrade to Pro').click();
}
