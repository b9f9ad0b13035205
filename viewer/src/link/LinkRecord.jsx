import { faFilePdf, faFileZipper } from '@fortawesome/free-solid-svg-icons';
import { buildLink, formatUtcDate } from '@waxmark/core';
import { useEffect } from 'preact/hooks';

import { PrintButton } from '../record/PrintButton.jsx';
import { RecordView } from '../record/RecordView.jsx';
import { SealPanel } from '../record/SealPanel.jsx';
import { DownloadLink } from '../ui/DownloadLink.jsx';
import { OriginalsCheck } from './OriginalsCheck.jsx';
import { loadPreviewsForPrint } from './print-previews.js';

const EXPORTS = [
    { format: 'pdf', icon: faFilePdf, label: 'PDF report' },
    { format: 'zip', icon: faFileZipper, label: 'Originals and proof (ZIP)' },
];

export function LinkRecord({ session, result, reply }) {
    useEffect(() => {
        const handleBeforePrint = () => loadPreviewsForPrint(session);
        window.addEventListener('beforeprint', handleBeforePrint);
        return () => window.removeEventListener('beforeprint', handleBeforePrint);
    }, [session]);

    return (
        <RecordView session={session}>
            <SealPanel result={result} link={buildLink(session.origin, session.slug)} checkedAt={reply.checkedAt}>
                {result.items.some((item) => item.url) && <OriginalsCheck session={session} result={result} />}
            </SealPanel>
            {result.verdict === 'sealed' && reply.downloads && <CopyPanel session={session} reply={reply} />}
        </RecordView>
    );
}

function CopyPanel({ session, reply }) {
    return (
        <div className="card panel screen-only">
            <h2 className="eyebrow">Keep a copy</h2>
            <div className="button-stack">
                {EXPORTS.map(({ format, icon, label }) => (
                    <DownloadLink
                        key={format}
                        className="button"
                        icon={icon}
                        href={reply.downloads[format]}
                        resolveUrl={() => session.resolveExportUrl(format)}
                    >
                        {label}
                    </DownloadLink>
                ))}
                <PrintButton session={session} />
            </div>
            <p className="caption">
                {reply.expiresAt
                    ? `This link expires on ${formatUtcDate(reply.expiresAt)}, and its owner can delete it sooner.`
                    : 'This link stays open until its owner deletes it.'}{' '}
                The ZIP can still be{' '}
                <a href="/verify" target="_blank" rel="noreferrer">
                    checked offline
                </a>{' '}
                after that.
            </p>
        </div>
    );
}
