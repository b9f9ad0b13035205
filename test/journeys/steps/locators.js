export function getButton(page, name) {
    return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
    return page.getByRole('textbox', { name, exact: true });
}

export function getHeading(page, name) {
    return page.getByRole('heading', { name, exact: true });
}

/** Waits until `locator` is visible, and returns its text. */
export async function readText(locator) {
    await locator.waitFor();
    return locator.textContent();
}

/** Scrolls to the last of the `rows` that a list has rendered so far, and returns its text. */
export function scrollToLastRow(rows) {
    return rows.last().evaluate((row) => {
        row.scrollIntoView();
        return row.textContent;
    });
}
