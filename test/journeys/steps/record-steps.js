import { readText } from './locators.js';

/** A row's name is its title, then its status and details. */
export function getRecordRows(page) {
    return page.getByRole('button', { name: /, (Draft|Published|Expired), / });
}

export function openRecord(page, title) {
    return getRecordRows(page).filter({ hasText: title }).click();
}

/** Waits for Record Detail's check to finish, and returns the banner's text. */
export function readVerdict(page) {
    return readText(page.getByRole('status').filter({ hasText: /SEALED|TAMPERED|Not checked/ }));
}
