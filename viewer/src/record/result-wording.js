// Statements about a check result, shared by the pages and the terminal verifier.
import { describeProblem } from '@waxmark/core';

/** Returns one `{ text, position }` per distinct sentence. */
export function listProblems(problems) {
    const problemsByText = new Map(problems.map((problem) => [describeProblem(problem), problem]));
    return [...problemsByText].map(([text, { position }]) => ({ text, position }));
}

export function describeIntactRecord(itemCount) {
    const subject = itemCount === 1 ? 'Its one item was' : `All ${itemCount} items were`;
    return `Nothing has changed since this record was sealed. ${subject} checked just now.`;
}

/** Returns a sentence about the items of a tampered record that have no problem, or '' if there are none. */
export function describeMatchingItems(items) {
    const matchingCount = items.filter((item) => !item.problem).length;
    if (matchingCount === 0) {
        return '';
    }
    const article = matchingCount === items.length ? 'The' : 'The other';
    return matchingCount === 1 ? `${article} item still matches.` : `${article} ${matchingCount} items still match.`;
}
