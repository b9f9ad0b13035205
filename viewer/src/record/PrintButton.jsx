import { faPrint } from '@fortawesome/free-solid-svg-icons';

import { ErrorText } from '../ui/ErrorText.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Spinner } from '../ui/Spinner.jsx';
import { useTask } from '../ui/use-task.js';

/** Loads every preview, and then prints. */
export function PrintButton({ session }) {
    const { status, progress, runTask } = useTask();

    async function printRecord({ signal, onProgress }) {
        const positions = session.listUnloadedPreviews();
        for (const [index, position] of positions.entries()) {
            onProgress(`Loading photo ${index + 1} of ${positions.length}`);
            await session.loadPreview(position, signal);
        }
        // By the next frame, the last preview's <img> has been rendered.
        await new Promise(requestAnimationFrame);
        const pendingImages = [...document.images].filter((image) => !image.complete);
        await Promise.allSettled(pendingImages.map((image) => image.decode()));
        window.print();
    }

    return (
        <>
            <button type="button" className="button" onClick={() => runTask(printRecord)}>
                {progress ? <Spinner /> : <Icon icon={faPrint} />}
                {progress ?? 'Print'}
            </button>
            {status === 'failed' && <ErrorText>Not every photo could be loaded. Try again.</ErrorText>}
        </>
    );
}
