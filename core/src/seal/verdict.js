const UNVERIFIABLE_CODES = ['unknown-format', 'unknown-key', 'unreadable'];
const VERDICTS_BY_SEVERITY = ['sealed', 'unverifiable', 'tampered'];

export function isVerdict(value) {
    return VERDICTS_BY_SEVERITY.includes(value);
}

/** Returns the more severe of two verdicts. A value that is not a verdict counts as `unverifiable`. */
export function pickWorseVerdict(firstVerdict, secondVerdict) {
    return VERDICTS_BY_SEVERITY[Math.max(getSeverity(firstVerdict), getSeverity(secondVerdict))];
}

/** Returns `sealed`, `unverifiable` or `tampered` for a list of `{ code }` problems. */
export function decideVerdict(problems) {
    return problems
        .map((problem) => (UNVERIFIABLE_CODES.includes(problem.code) ? 'unverifiable' : 'tampered'))
        .reduce(pickWorseVerdict, 'sealed');
}

/** Anybody can sign a record with a key of their own, so under an unknown key its labels and times mean nothing. */
export function canShowRecord({ sealed, problems }) {
    return sealed !== null && !problems.some(({ code }) => code === 'unknown-key');
}

function getSeverity(verdict) {
    return VERDICTS_BY_SEVERITY.indexOf(isVerdict(verdict) ? verdict : 'unverifiable');
}
