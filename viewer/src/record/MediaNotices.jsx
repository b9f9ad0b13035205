import { formatDuration, KIND_NAMES } from '@waxmark/core';

import { OriginalDownloadLink } from './ItemDetails.jsx';

export function LoadFailure({ item, onRetry }) {
    return (
        <div className="media-notice screen-only">
            <p>This {KIND_NAMES[item.kind].toLowerCase()} couldn’t be loaded.</p>
            <button type="button" className="button" onClick={onRetry}>
                Retry
            </button>
        </div>
    );
}

export function UnplayableNotice({ session, item }) {
    return (
        <div className="media-notice">
            <p>This browser can’t play this {KIND_NAMES[item.kind].toLowerCase()}. That doesn’t affect the seal.</p>
            <OriginalDownloadLink session={session} item={item} className="button screen-only">
                Download to play
            </OriginalDownloadLink>
        </div>
    );
}

export function PrintedRecording({ item }) {
    return (
        <p className="note-text print-only">
            {KIND_NAMES[item.kind]}, {formatDuration(item.durationSec)} long. Open the record to play it.
        </p>
    );
}
