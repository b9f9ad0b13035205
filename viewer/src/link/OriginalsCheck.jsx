import { formatBytes, formatCount } from '@waxmark/core';

import { ErrorText } from '../ui/ErrorText.jsx';
import { useTask } from '../ui/use-task.js';
import { DOWNLOAD_FAILURE_TEXT } from './link-wording.js';

export function OriginalsCheck({ session, result }) {
    const { status, progress, value: matchedPositions, runTask, resetTask } = useTask();
    const files = result.items.filter((item) => item.kind !== 'note');
    const intactFiles = files.filter((item) => !item.problem);
    const totalBytes = intactFiles.reduce((sum, item) => sum + item.bytes, 0);
    const isRunning = status === 'running';
    const startCheck = () => runTask((options) => session.checkFiles({ variants: ['original'], ...options }));

    return (
        <div className="button-stack originals-check screen-only">
            <button type="button" className="button" onClick={isRunning ? resetTask : startCheck}>
                {isRunning ? 'Cancel' : 'Check originals on this device'}
            </button>
            {isRunning && (
                <progress
                    aria-label="Originals checked"
                    value={progress?.checkedBytes ?? 0}
                    max={progress?.totalBytes ?? 1}
                />
            )}
            <div aria-live={isRunning ? 'off' : 'polite'}>
                {status === 'idle' && <p className="caption">Downloads {formatBytes(totalBytes)}. Nothing is saved.</p>}
                {isRunning && (
                    <p className="caption">
                        {progress?.checkedItems ?? 0} of{' '}
                        {formatCount(progress?.totalItems ?? intactFiles.length, 'original')} checked
                    </p>
                )}
                {status === 'done' && <p className="outcome">{describeOutcome(files, matchedPositions)}</p>}
                {status === 'failed' && <ErrorText>{DOWNLOAD_FAILURE_TEXT}</ErrorText>}
            </div>
        </div>
    );
}

function describeOutcome(files, matchedPositions) {
    const fileCount = files.length;
    const matchingCount = files.filter((item) => !item.problem && matchedPositions.has(item.position)).length;
    if (matchingCount < fileCount) {
        return `Only ${matchingCount} of ${fileCount} originals matched on this device.`;
    }
    return fileCount === 1
        ? 'The original matches on this device.'
        : `All ${fileCount} originals match on this device.`;
}
