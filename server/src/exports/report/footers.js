import { BRANDING_TEXT, DISCLAIMER, formatShortFingerprint, MARK } from '@waxmark/core';

import { CONTENT_WIDTH, drawDivider, LEFT, PALETTE, setTextStyle, TEXT_STYLES, writeText } from './layout.js';

const FOOTER_STYLE = { ...TEXT_STYLES.secondary, size: 7.5 };
const BRANDING_STYLE = { font: 'bold', size: 7.5, color: PALETTE.text };
const MARK_SIZE = 13;

export function writeFooters(document, { sealHash, branding }) {
    const pageCount = document.bufferedPageRange().count;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
        document.switchToPage(pageIndex);
        const top = document.page.maxY() + 16;
        // PDFKit would start a new page for text inside the bottom margin.
        document.page.margins.bottom = 0;
        drawDivider(document, top);
        writeText(document, DISCLAIMER, FOOTER_STYLE, { y: top + 8 });
        writeText(document, `Fingerprint ${formatShortFingerprint(sealHash)}`, FOOTER_STYLE, { y: top + 21 });
        writeText(document, `Page ${pageIndex + 1} of ${pageCount}`, FOOTER_STYLE, { y: top + 8, align: 'right' });
        if (branding) {
            writeBranding(document, top + 21);
        }
    }
}

function writeBranding(document, y) {
    const textWidth = setTextStyle(document, BRANDING_STYLE).widthOfString(BRANDING_TEXT);
    writeText(document, BRANDING_TEXT, BRANDING_STYLE, { y, align: 'right' });
    document
        .save()
        .translate(LEFT + CONTENT_WIDTH - textWidth - MARK_SIZE - 4, y - 2)
        .scale(MARK_SIZE / 100);
    document.path(MARK.discPath).fill(PALETTE.brand);
    document
        .path(MARK.letterPath)
        .lineWidth(MARK.letterStrokeWidth)
        .lineCap('round')
        .lineJoin('round')
        .stroke(PALETTE.onBrand);
    document.restore();
}
