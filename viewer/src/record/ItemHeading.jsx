import { faCircleDot, faPaperclip } from '@fortawesome/free-solid-svg-icons';
import { describeAttachedTime, formatUtcDateTime, ORIGIN_LABELS } from '@waxmark/core';

import { Icon } from '../ui/Icon.jsx';
import { formatLocalTime } from './local-time.js';

const ORIGIN_ICONS = { live: faCircleDot, attached: faPaperclip };

/** An item's number, label and time. It holds no text of the record's owner. */
export function ItemHeading({ item }) {
    return (
        <div className="item-heading">
            <div className="item-label">
                <span className="item-number">{item.position + 1}</span>
                <OriginLabel origin={item.origin} />
            </div>
            {item.origin === 'live' ? (
                <p className="item-time">
                    <time dateTime={item.serverCapturedAt}>{formatUtcDateTime(item.serverCapturedAt)}</time>
                    <span>{formatLocalTime(item.serverCapturedAt)}</span>
                </p>
            ) : (
                <p className="item-time">{describeAttachedTime(item.kind)}.</p>
            )}
        </div>
    );
}

function OriginLabel({ origin }) {
    return (
        <span className={`origin-label origin-${origin}`}>
            <Icon icon={ORIGIN_ICONS[origin]} />
            {ORIGIN_LABELS[origin]}
        </span>
    );
}
