// A message is `{ subject, heading, blocks }`. A block is `{ paragraph }`, `{ code }` or `{ list: [{ title, detail }] }`.
import { COLORS, SHAPE } from '@waxmark/core';

const FOOTER = 'Waxmark. Show it as it was.';
const HTML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

// Mail clients load no bundled font and ignore most style sheets, so the styles are inline and the fonts are generic.
const { page, card, line, text, secondaryText, brand, brandTint } = COLORS.light;
const STYLES = {
    body: `margin:0;padding:32px 20px;background:${page};color:${text};font:16px/1.5 Helvetica,Arial,sans-serif`,
    column: 'max-width:480px;margin:0 auto;overflow-wrap:break-word',
    name: `margin:0 0 16px;color:${brand};font:600 22px Georgia,serif`,
    card: `padding:24px 24px 8px;background:${card};border:1px solid ${line};border-radius:${SHAPE.cardRadius}px`,
    heading: 'margin:0 0 16px;font:600 24px/1.25 Georgia,serif',
    paragraph: 'margin:0 0 16px',
    code:
        `margin:0 0 16px;padding:16px;background:${brandTint};color:${brand};border-radius:${SHAPE.buttonRadius}px;` +
        'font:600 32px Menlo,Consolas,monospace;letter-spacing:6px;text-align:center',
    listEntry: `margin:0 0 16px;padding-left:12px;border-left:3px solid ${line}`,
    detail: `color:${secondaryText};font-size:14px`,
};

export function renderText({ heading, blocks }) {
    return `${[heading, ...blocks.map(renderTextBlock), FOOTER].join('\n\n')}\n`;
}

export function renderHtml({ subject, heading, blocks }) {
    return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="${STYLES.body}">
<div style="${STYLES.column}">
<p style="${STYLES.name}">Waxmark</p>
<div style="${STYLES.card}">
<h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>
${blocks.map(renderHtmlBlock).join('\n')}
</div>
<p style="${STYLES.detail}">${FOOTER}</p>
</div>
</body>
</html>
`;
}

function renderTextBlock({ paragraph, code, list }) {
    if (list) {
        return list.map(({ title, detail }) => `- ${title}\n  ${detail}`).join('\n');
    }
    return code ? `    ${code}` : paragraph;
}

function renderHtmlBlock({ paragraph, code, list }) {
    if (list) {
        return list.map(renderHtmlListEntry).join('\n');
    }
    return `<p style="${code ? STYLES.code : STYLES.paragraph}">${escapeHtml(code ?? paragraph)}</p>`;
}

function renderHtmlListEntry({ title, detail }) {
    return (
        `<p style="${STYLES.listEntry}"><strong>${escapeHtml(title)}</strong><br>` +
        `<span style="${STYLES.detail}">${escapeHtml(detail)}</span></p>`
    );
}

/** Escapes `value` for use as element content, not as an attribute. */
function escapeHtml(value) {
    return value.replace(/[&<>]/g, (character) => HTML_ESCAPES[character]);
}
