import { faCheck, faCopy, faXmark } from '@fortawesome/free-solid-svg-icons';
import { formatShortFingerprint, formatUtcDateTime } from '@waxmark/core';

import { Icon } from '../ui/Icon.jsx';
import { useTask } from '../ui/use-task.js';

/** The record's fingerprint, seal time and the checks that it passed. `checkedAt` is optional. */
export function SealPanel({ result, link, checkedAt, children }) {
    const { sealHash, sealedAt } = result.sealed;
    const isSealed = result.verdict === 'sealed';
    return (
        <div className="card panel">
            <div>
                <h2 className="eyebrow">Fingerprint</h2>
                <Fingerprint sealHash={sealHash} />
            </div>
            <dl className="panel-section seal-times">
                <dt className="eyebrow">Seal time</dt>
                <dd>{formatUtcDateTime(sealedAt)}</dd>
                {checkedAt && (
                    <>
                        <dt className="eyebrow">Last check</dt>
                        <dd>{formatUtcDateTime(checkedAt)}</dd>
                    </>
                )}
            </dl>
            <ul className={`panel-section icon-list checks-${result.verdict}`}>
                <li className={isSealed ? '' : 'check-failed'}>
                    <Icon icon={isSealed ? faCheck : faXmark} />
                    {isSealed ? 'Every stored file matches' : 'The contents don’t all match'}
                </li>
                <li>
                    <Icon icon={faCheck} />
                    The link matches the seal
                </li>
                <li>
                    <Icon icon={faCheck} />
                    The signature is valid
                </li>
            </ul>
            <p className="hash print-only">{link}</p>
            {children}
        </div>
    );
}

function Fingerprint({ sealHash }) {
    const { status, runTask } = useTask();
    // The Clipboard API is absent on plain HTTP. The task then fails, and the text can be copied by hand.
    const copyFingerprint = () => runTask(() => navigator.clipboard.writeText(sealHash));
    const isExpanded = status !== 'idle';
    return (
        <>
            <button
                type="button"
                className="fingerprint screen-only"
                title="Show and copy the whole fingerprint"
                aria-expanded={isExpanded}
                onClick={copyFingerprint}
            >
                {formatShortFingerprint(sealHash)}
                <Icon icon={faCopy} />
            </button>
            <p className={isExpanded ? 'hash' : 'hash print-only'}>{sealHash}</p>
            <p className="caption screen-only" aria-live="polite">
                {status === 'done' && 'Copied.'}
                {status === 'failed' && 'Select it to copy it.'}
            </p>
        </>
    );
}
