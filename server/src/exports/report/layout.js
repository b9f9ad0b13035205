// Page geometry in points, and the text styles.
import { COLORS } from '@waxmark/core';

export const PALETTE = COLORS.light;

export const MARGINS = { top: 52, right: 50, bottom: 72, left: 50 };
export const LEFT = MARGINS.left;
export const CONTENT_WIDTH = 595.28 - MARGINS.left - MARGINS.right;

export const TEXT_STYLES = {
    heading: { font: 'title', size: 17, color: PALETTE.text },
    body: { font: 'body', size: 10, color: PALETTE.text },
    secondary: { font: 'body', size: 9, color: PALETTE.secondaryText },
    caption: { font: 'bold', size: 7.5, color: PALETTE.secondaryText },
    mono: { font: 'mono', size: 8.5, color: PALETTE.text },
};

export function setTextStyle(document, { font, size, color }) {
    return document.font(font).fontSize(size).fillColor(color);
}

/** Writes `text` at the cursor, or at `x` and `y`, and moves the cursor below it. Other options go to PDFKit. */
export function writeText(document, text, style, { x = LEFT, y = document.y, ...options } = {}) {
    setTextStyle(document, style).text(text, x, y, { width: LEFT + CONTENT_WIDTH - x, ...options });
}

/** Like writeText, but without Inter's contextual alternates, which print `12x34` as `12×34` and `->` as an arrow. */
export function writeUserText(document, text, style, options) {
    writeText(document, text, style, { ...options, features: { calt: false } });
}

/** Starts a new page unless `height` points fit below the cursor. */
export function reserveHeight(document, height) {
    if (document.y + height > document.page.maxY()) {
        document.addPage();
    }
}

export function drawDivider(document, y) {
    document
        .moveTo(LEFT, y)
        .lineTo(LEFT + CONTENT_WIDTH, y)
        .lineWidth(0.75)
        .stroke(PALETTE.line);
}
