import { faChevronDown, faDownload } from '@fortawesome/free-solid-svg-icons';
import { formatBytes, formatDuration, formatUtcDateTime, getItemFileName } from '@waxmark/core';
import { useState } from 'preact/hooks';

import { DownloadLink } from '../ui/DownloadLink.jsx';
import { Icon } from '../ui/Icon.jsx';

const DETAILS_LABELS = { photo: 'Photo details', video: 'Video details', voice: 'Voice details', note: 'Note details' };

/** The foot of an item's card: its sealed facts on request, and the download of its original. */
export function ItemDetails({ session, item }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <div className="item-details screen-only">
            <div className="item-actions">
                <button type="button" className="item-action" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
                    {DETAILS_LABELS[item.kind]}
                    <Icon icon={faChevronDown} />
                </button>
                {item.kind !== 'note' && <OriginalDownloadLink session={session} item={item} className="item-action" />}
            </div>
            {isOpen && (
                <dl className="facts">
                    {item.origin === 'live' && (
                        <>
                            <dt>Time given by the server</dt>
                            <dd>{formatUtcDateTime(item.serverCapturedAt)}</dd>
                            <dt>Fingerprint received</dt>
                            <dd>{formatUtcDateTime(item.hashReceivedAt)}</dd>
                        </>
                    )}
                    <dt>File</dt>
                    <dd>{describeFile(item)}</dd>
                    <dt>Fingerprint (SHA-256)</dt>
                    <dd className="hash">{item.contentHash}</dd>
                </dl>
            )}
        </div>
    );
}

export function OriginalDownloadLink({ session, item, className, children = 'Download original' }) {
    return (
        <DownloadLink
            className={className}
            icon={faDownload}
            href={item.url}
            fileName={getItemFileName(item)}
            resolveUrl={() => session.resolveOriginalUrl(item.position)}
        >
            {children}
        </DownloadLink>
    );
}

function describeFile(item) {
    const dimensions = item.width !== null && `${item.width} × ${item.height}`;
    const duration = item.durationSec !== null && formatDuration(item.durationSec);
    return [getItemFileName(item), formatBytes(item.bytes), dimensions, duration].filter(Boolean).join(' · ');
}
