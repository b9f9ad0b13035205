// Runs in a worker thread, because laying out long notes would block the event loop for seconds.
import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { FONT_FILES } from './fonts.js';
import { writeFooters } from './footers.js';
import { writeItems } from './items-section.js';
import { MARGINS } from './layout.js';
import { writeSummary } from './summary-section.js';

/** Returns the bytes of the PDF report. `items` are the sealed items, and each note has its `text`. */
export async function renderReport({ sealed, items, pictures, link, checkedAt, branding }) {
    const document = new PDFDocument({
        size: 'A4',
        margins: MARGINS,
        bufferPages: true,
        lang: 'en',
        displayTitle: true,
        info: { Title: sealed.title, CreationDate: checkedAt },
    });
    for (const [name, file] of Object.entries(FONT_FILES)) {
        document.registerFont(name, file);
    }
    writeSummary(document, { sealed, link, checkedAt });
    writeItems(document, { items, pictures });
    writeFooters(document, { sealHash: sealed.sealHash, branding });
    document.end();
    return buffer(document);
}
