import { describeProblem, formatCount } from '@waxmark/core';

import { Notice } from '../../ui/Notice.jsx';

const MAX_LISTED_PROBLEM_COUNT = 4;

/** Explains a `tampered` or `unverifiable` verdict. `check` is what useRecordCheck returns. */
export function CheckNotice({ verdict, check }) {
    const problemSentences = summarizeProblems(check.result?.problems ?? []);
    if (verdict === 'tampered') {
        const sentences = ['This record no longer matches its seal.', ...problemSentences];
        return <Notice tone="error" message={sentences.join('\n')} />;
    }
    if (verdict === 'unverifiable') {
        const causes = check.error ? [check.error.message] : problemSentences;
        const sentences = ['The seal couldn’t be checked just now.', ...causes];
        return (
            <Notice
                tone="warning"
                message={sentences.join('\n')}
                actionLabel="Check again"
                onAction={() => check.recheck()}
            />
        );
    }
    return null;
}

function summarizeProblems(problems) {
    const sentences = [...new Set(problems.map(describeProblem))];
    const unlistedCount = sentences.length - MAX_LISTED_PROBLEM_COUNT;
    return unlistedCount > 0
        ? [...sentences.slice(0, MAX_LISTED_PROBLEM_COUNT), `And ${formatCount(unlistedCount, 'more problem')}.`]
        : sentences;
}
