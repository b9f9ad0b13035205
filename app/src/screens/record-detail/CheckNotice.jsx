import { describeProblem } from '@waxmark/core';

import { Notice } from '../../ui/Notice.jsx';

/** Explains a `tampered` or `unverifiable` verdict. `check` is what useRecordCheck returns. */
export function CheckNotice({ verdict, check }) {
    const problemSentences = new Set(check.result?.problems.map(describeProblem));
    if (verdict === 'tampered') {
        const sentences = [...problemSentences, 'This record no longer matches its seal.'];
        return <Notice tone="error" message={sentences.join(' ')} />;
    }
    if (verdict === 'unverifiable') {
        const causes = check.error ? [check.error.message] : problemSentences;
        const sentences = ['The seal couldn’t be checked just now.', ...causes];
        return (
            <Notice
                tone="warning"
                message={sentences.join(' ')}
                actionLabel="Check again"
                onAction={() => check.recheck()}
            />
        );
    }
    return null;
}
