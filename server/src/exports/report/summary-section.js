import { describeItemCounts, formatUtcDateTime, SEAL_DOES_NOT_PROVE, SEAL_PROVES } from '@waxmark/core';
import QRCode from 'qrcode';

import { canPrintText, markUnprintable } from './fonts.js';
import {
    CONTENT_WIDTH,
    LEFT,
    PALETTE,
    reserveHeight,
    setTextStyle,
    TEXT_STYLES,
    writeText,
    writeUserText,
} from './layout.js';

const PADDING = 16;
const BANNER_HEIGHT = 58;
const QR_CODE_SIZE = 104;

// What the rest of the summary leaves free on the first page.
const MAX_TITLE_HEIGHT = 104;

const REPORT_NOTICE =
    'This is a report of a check. It is not itself sealed, and its pictures are reduced copies. To check the record ' +
    'yourself, open the link, or check the ZIP of originals and proof against it. A character that this report can’t ' +
    'print is shown by its Unicode number in square brackets.';

/** Writes the first page: the verdict, the seal's facts, and what a seal does and does not prove. */
export function writeSummary(document, { sealed, link, checkedAt }) {
    writeBanner(document, checkedAt);
    writeTitle(document, sealed.title);
    writeText(
        document,
        describeItemCounts(sealed.items),
        { ...TEXT_STYLES.secondary, size: 10 },
        { y: document.y + 4 },
    );
    document.y += PADDING;

    writeFacts(document, { sealed, link, checkedAt });
    writeText(document, REPORT_NOTICE, TEXT_STYLES.secondary, { lineGap: 2 });
    writeList(document, 'What the seal proves', SEAL_PROVES);
    writeList(document, 'What it doesn’t prove', SEAL_DOES_NOT_PROVE);
}

function writeBanner(document, checkedAt) {
    const top = document.y;
    const iconX = LEFT + 30;
    const iconY = top + BANNER_HEIGHT / 2;
    document.roundedRect(LEFT, top, CONTENT_WIDTH, BANNER_HEIGHT, 10).fill(PALETTE.sealed);
    document.circle(iconX, iconY, 14).fill(PALETTE.onBanner);
    document
        .save()
        .path(`M${iconX - 6} ${iconY}l4.5 5 8 -10`)
        .lineWidth(2.6)
        .lineCap('round')
        .lineJoin('round')
        .stroke(PALETTE.sealed)
        .restore();

    const x = LEFT + 56;
    const description = `Nothing had changed when this record was checked on ${formatUtcDateTime(checkedAt)}.`;
    writeText(document, 'SEALED', { font: 'bold', size: 15, color: PALETTE.onBanner }, { x, y: top + 12 });
    writeText(document, description, { font: 'body', size: 9.5, color: PALETTE.onBanner }, { x, y: top + 33 });
    document.y = top + BANNER_HEIGHT + 24;
}

/** Line breaks become spaces, as in the viewer's heading. */
function writeTitle(document, title) {
    const singleLineTitle = title.normalize('NFC').replace(/[ \t\r\n\u2028\u2029]+/g, ' ');
    // Newsreader has no Greek or Cyrillic.
    const style = canPrintText(singleLineTitle, 'title')
        ? { font: 'title', size: 26, color: PALETTE.text }
        : { font: 'bold', size: 21, color: PALETTE.text };
    const text = markUnprintable(singleLineTitle, style.font);
    while (setTextStyle(document, style).heightOfString(text, { width: CONTENT_WIDTH }) > MAX_TITLE_HEIGHT) {
        style.size -= 1;
    }
    writeUserText(document, text, style);
}

function writeFacts(document, { sealed, link, checkedAt }) {
    const top = document.y;
    const facts = [
        { caption: 'LINK', value: link, link },
        { caption: 'FINGERPRINT', value: sealed.sealHash },
        { caption: 'STATEMENT HASH', value: sealed.statementHash },
        { caption: 'SIGNING KEY', value: sealed.publicKey },
        { caption: 'SEAL TIME', value: formatUtcDateTime(sealed.sealedAt) },
        { caption: 'CHECKED', value: formatUtcDateTime(checkedAt) },
    ];
    const column = { x: LEFT + PADDING, width: CONTENT_WIDTH - QR_CODE_SIZE - 3 * PADDING };
    document.y += 6;
    for (const fact of facts) {
        writeText(document, fact.caption, TEXT_STYLES.caption, { ...column, y: document.y + 8 });
        writeText(document, fact.value, TEXT_STYLES.mono, { ...column, y: document.y + 1, link: fact.link });
    }
    const height = document.y + PADDING - top;
    drawQrCode(document, link, { x: LEFT + CONTENT_WIDTH - PADDING - QR_CODE_SIZE, y: top + PADDING });
    document.roundedRect(LEFT, top, CONTENT_WIDTH, height, 10).lineWidth(0.75).stroke(PALETTE.line);
    document.y = top + height + 12;
}

function drawQrCode(document, text, { x, y }) {
    const { modules } = QRCode.create(text);
    document
        .save()
        .translate(x, y)
        .scale(QR_CODE_SIZE / modules.size);
    for (let row = 0; row < modules.size; row += 1) {
        for (let column = 0; column < modules.size; column += 1) {
            if (modules.get(row, column)) {
                document.rect(column, row, 1, 1);
            }
        }
    }
    document.fill(PALETTE.text).restore();
}

function writeList(document, heading, sentences) {
    reserveHeight(document, 80);
    writeText(document, heading, { ...TEXT_STYLES.heading, size: 14 }, { y: document.y + 18 });
    for (const sentence of sentences) {
        reserveHeight(document, 32);
        document.circle(LEFT + 3, document.y + 9.5, 1.5).fill(PALETTE.secondaryText);
        writeText(
            document,
            sentence,
            { ...TEXT_STYLES.body, size: 9 },
            { x: LEFT + 12, y: document.y + 4, lineGap: 2 },
        );
    }
}
