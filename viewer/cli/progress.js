import { formatBytes, formatCount } from '@waxmark/core';

/** Reports to stderr: on one rewritten line in a terminal, and otherwise with one line per tenth of the bytes. */
export function createProgressReporter() {
    const { stderr } = process;
    const stepCount = stderr.isTTY ? 100 : 10;
    let lastStep = -1;

    function clearProgress() {
        if (stderr.isTTY) {
            stderr.clearLine(0);
            stderr.cursorTo(0);
        }
    }

    function onProgress({ checkedItems, totalItems, checkedBytes, totalBytes }) {
        const step = Math.floor((checkedBytes / totalBytes) * stepCount);
        if (step > lastStep) {
            lastStep = step;
            clearProgress();
            stderr.write(
                `Checking… ${checkedItems} of ${formatCount(totalItems, 'item')}, ` +
                    `${formatBytes(checkedBytes)} of ${formatBytes(totalBytes)}${stderr.isTTY ? '' : '\n'}`,
            );
        }
    }

    return { onProgress, clearProgress };
}
