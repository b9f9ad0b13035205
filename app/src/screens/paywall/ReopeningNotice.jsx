import { useState } from 'react';

import { Notice } from '../../ui/Notice.jsx';

// A busy account has hundreds of expired links, and the plans below the list must stay within reach.
const INITIAL_TITLE_COUNT = 5;
const TITLE_COUNT_STEP = 50;

/** Names the expired `records` whose links a purchase opens again. */
export function ReopeningNotice({ records }) {
    const [titleCount, setTitleCount] = useState(INITIAL_TITLE_COUNT);
    const subject = records.length === 1 ? 'this expired link' : `these ${records.length} expired links`;
    const unlistedCount = records.length - titleCount;
    const lines = [
        `With Pro, ${subject} will open again:`,
        ...records.slice(0, titleCount).map((record) => `•  ${record.title}`),
        unlistedCount > 0 && `And ${unlistedCount} more.`,
        'To keep a link closed, delete its record first.',
    ];
    return (
        <Notice
            tone="warning"
            message={lines.filter(Boolean).join('\n')}
            actionLabel={unlistedCount > 0 && 'Show more'}
            onAction={() => setTitleCount(titleCount + TITLE_COUNT_STEP)}
        />
    );
}
