import {
    describeAttachedTime,
    formatBytes,
    formatDuration,
    formatUtcDateTime,
    getArchivePaths,
    KIND_NAMES,
    ORIGIN_LABELS,
} from '@waxmark/core';

import { markUnprintable } from './fonts.js';
import {
    CONTENT_WIDTH,
    drawDivider,
    LEFT,
    MARGINS,
    PALETTE,
    reserveHeight,
    setTextStyle,
    TEXT_STYLES,
    writeText,
    writeUserText,
} from './layout.js';

const HEADER_HEIGHT = 64;
const LABEL_HEIGHT = 18;
const ITEM_GAP = 14;
const MIN_TEXT_HEIGHT = 32;
const NOTE_INDENT = 12;

// PDFKit takes quadratic time to wrap a word that is longer than a line.
const LONG_WORD_SEGMENT = /[^ \n]{250}(?=[^ \n])| {250}/gu;

// Two photos fit on a page.
const MAX_PHOTO_HEIGHT = 286;

/** Writes every item with its label. `pictures` maps a photo's position to its JPEG bytes. */
export function writeItems(document, { items, pictures }) {
    document.addPage();
    for (const item of items) {
        if (item.kind === 'photo') {
            writePhoto(document, item, pictures.get(item.position));
        } else if (item.kind === 'note') {
            writeNote(document, item);
        } else {
            writeRecording(document, item);
        }
        document.y += ITEM_GAP;
    }
}

function writePhoto(document, item, picture) {
    const scale = Math.min(CONTENT_WIDTH / item.preview.width, MAX_PHOTO_HEIGHT / item.preview.height);
    const size = { width: item.preview.width * scale, height: item.preview.height * scale };
    writeHeader(document, item, size.height);
    const top = document.y;
    document.image(Buffer.from(picture), LEFT, top, size);
    document.y = top + size.height;
}

function writeRecording(document, item) {
    writeHeader(document, item, MIN_TEXT_HEIGHT);
    const { itemPath } = getArchivePaths(item);
    writeText(
        document,
        `Play it at the link, or open ${itemPath} in the ZIP of originals and proof.`,
        TEXT_STYLES.body,
    );
}

/** A rule runs beside the note on every page, so that its text cannot pass for part of the report. */
function writeNote(document, item) {
    writeHeader(document, item, MIN_TEXT_HEIGHT);
    const start = { pageIndex: getLastPageIndex(document), y: document.y };
    const text = markUnprintable(item.text.replace(LONG_WORD_SEGMENT, '$&\n'), 'body');
    writeUserText(document, text, TEXT_STYLES.body, { x: LEFT + NOTE_INDENT, lineGap: 3 });
    const end = { pageIndex: getLastPageIndex(document), y: document.y };

    for (let pageIndex = start.pageIndex; pageIndex <= end.pageIndex; pageIndex += 1) {
        document.switchToPage(pageIndex);
        const top = pageIndex === start.pageIndex ? start.y : MARGINS.top;
        const bottom = pageIndex === end.pageIndex ? end.y : document.page.maxY();
        document.rect(LEFT, top, 2.5, bottom - top).fill(PALETTE.line);
        if (pageIndex > start.pageIndex) {
            const caption = `Item ${item.position + 1}, continued · ${ORIGIN_LABELS[item.origin]}`;
            writeText(document, caption, TEXT_STYLES.caption, { y: MARGINS.top - 16 });
        }
    }
    document.y = end.y;
}

function getLastPageIndex(document) {
    return document.bufferedPageRange().count - 1;
}

/** Keeps the header on the same page as the first `contentHeight` points of its item. */
function writeHeader(document, item, contentHeight) {
    reserveHeight(document, HEADER_HEIGHT + contentHeight);
    const top = document.y;
    drawDivider(document, top);
    writeText(document, String(item.position + 1), { ...TEXT_STYLES.body, font: 'bold' }, { y: top + 12 });
    drawLabel(document, item.origin, { x: LEFT + 26, y: top + 9 });
    const timeOptions = { y: top + 12.5, align: 'right' };
    if (item.origin === 'live') {
        writeText(document, formatUtcDateTime(item.serverCapturedAt), { ...TEXT_STYLES.mono, size: 9.5 }, timeOptions);
    } else {
        writeText(document, describeAttachedTime(item.kind), TEXT_STYLES.secondary, timeOptions);
    }
    writeText(document, describeItem(item), TEXT_STYLES.secondary, { y: top + 32 });
    writeText(
        document,
        `SHA-256 ${item.contentHash}`,
        { font: 'mono', size: 8, color: PALETTE.secondaryText },
        { y: top + 46 },
    );
    document.y = top + HEADER_HEIGHT;
}

function describeItem(item) {
    const details = [
        KIND_NAMES[item.kind],
        item.durationSec !== null && formatDuration(item.durationSec),
        item.width !== null && `${item.width} × ${item.height}`,
        item.kind !== 'note' && formatBytes(item.bytes),
        item.origin === 'live' && `fingerprint received ${formatUtcDateTime(item.hashReceivedAt)}`,
    ];
    return details.filter(Boolean).join(' · ');
}

/** The live label is filled and the attached one dashed, so that they differ in greyscale too. */
function drawLabel(document, origin, { x, y }) {
    const isLive = origin === 'live';
    const style = { font: 'bold', size: 8, color: isLive ? PALETTE.onBrand : PALETTE.secondaryText };
    const width = setTextStyle(document, style).widthOfString(ORIGIN_LABELS[origin]) + 26;
    document.save().roundedRect(x, y, width, LABEL_HEIGHT, 5);
    if (isLive) {
        document
            .fill(PALETTE.brand)
            .circle(x + 10, y + LABEL_HEIGHT / 2, 3)
            .fill(PALETTE.onBrand);
    } else {
        const paperclipPath = `M${x + 12.6} ${y + 6}v5.4a2.6 2.6 0 0 1 -5.2 0v-5.6a1.8 1.8 0 0 1 3.6 0v5.4a1 1 0 0 1 -2 0v-4.6`;
        document.lineWidth(0.8).dash(2.5, { space: 2 }).stroke(PALETTE.secondaryText);
        document.undash().path(paperclipPath).stroke(PALETTE.secondaryText);
    }
    document.restore();
    writeText(document, ORIGIN_LABELS[origin], style, { x: x + 18, y: y + 4.2 });
}
