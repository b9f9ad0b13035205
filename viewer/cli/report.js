import {
    canShowRecord,
    describeItemCounts,
    describeProblem,
    formatUtcDateTime,
    KIND_NAMES,
    ORIGIN_LABELS,
} from '@waxmark/core';

import { describeMatch, NO_MATCH_TEXT, WRONG_LINK_ADVICE } from '../src/archive/archive-wording.js';
import { describeIntactRecord, describeMatchingItems, listProblems } from '../src/record/result-wording.js';

const VERDICT_WORDS = { sealed: 'SEALED', tampered: 'TAMPERED', unverifiable: 'COULD NOT CHECK' };

// With these, a title or file name could move the cursor, start a line or reorder one, and so fake a verdict.
const TERMINAL_CONTROL_CHARACTERS = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

/** The verdict comes last, where a terminal leaves it on screen. */
export function formatResult(result, { keySource, isZip }) {
    const details = canShowRecord(result) ? [...formatRecord(result, keySource), ''] : [];
    return [...details, `${VERDICT_WORDS[result.verdict]}: ${explainVerdict(result, isZip)}`].join('\n');
}

export function formatFailure(message) {
    return `${VERDICT_WORDS.unverifiable}: ${escapeText(message)}`;
}

export function formatMatches(matches) {
    return matches.length > 0 ? matches.map(describeMatch).join('\n') : NO_MATCH_TEXT;
}

function explainVerdict(result, isZip) {
    if (result.verdict === 'sealed') {
        return describeIntactRecord(result.items.length);
    }
    const sentences = listProblems(result.problems).map(({ text }) => text);
    if (result.verdict === 'tampered' && canShowRecord(result)) {
        sentences.push(describeMatchingItems(result.items));
    }
    if (isZip && result.problems[0].code === 'link-mismatch') {
        sentences.push(WRONG_LINK_ADVICE);
    }
    return escapeText(sentences.join(' ').trim());
}

function formatRecord({ sealed, items, addedNames = [] }, keySource) {
    return [
        `Title        ${escapeText(sealed.title)}`,
        `Contents     ${describeItemCounts(items)}`,
        `Seal time    ${formatUtcDateTime(sealed.sealedAt)}`,
        `Fingerprint  ${sealed.sealHash}`,
        `Statement    ${sealed.statementHash}`,
        `Signing key  ${sealed.publicKey} (${keySource})`,
        '',
        ...items.map(formatItem),
        ...addedNames.map((name) => `  +  Added after sealing: ${escapeText(name)}`),
    ];
}

function formatItem({ position, kind, origin, serverCapturedAt, problem }) {
    const label =
        origin === 'live' ? `${ORIGIN_LABELS.live}  ${formatUtcDateTime(serverCapturedAt)}` : ORIGIN_LABELS.attached;
    const status = problem ? describeProblem({ code: problem, position }) : label;
    return `${String(position + 1).padStart(3)}  ${KIND_NAMES[kind].padEnd(10)}  ${status}`;
}

function escapeText(text) {
    return text.replace(TERMINAL_CONTROL_CHARACTERS, (character) => `\\u{${character.codePointAt(0).toString(16)}}`);
}
