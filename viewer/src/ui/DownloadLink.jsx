import { ErrorText } from './ErrorText.jsx';
import { Icon } from './Icon.jsx';
import { Spinner } from './Spinner.jsx';
import { useTask } from './use-task.js';

/**
 * A click downloads `await resolveUrl()`, because `href` may have expired. `href` only serves the link's context menu.
 * An empty `fileName` keeps the name that the server sends.
 */
export function DownloadLink({ className, icon, href, fileName = '', resolveUrl, children }) {
    const { status, runTask } = useTask();
    const isPreparing = status === 'running';

    function handleClick(event) {
        event.preventDefault();
        if (!isPreparing) {
            runTask(async () => startDownload(await resolveUrl(), fileName));
        }
    }

    return (
        <>
            <a
                className={className}
                href={href ?? '#'}
                download={fileName}
                aria-busy={isPreparing}
                onClick={handleClick}
            >
                {isPreparing ? <Spinner /> : <Icon icon={icon} />}
                {children}
            </a>
            {status === 'failed' && <ErrorText>The download couldn’t start. Try again.</ErrorText>}
        </>
    );
}

function startDownload(url, fileName) {
    const link = document.createElement('a');
    link.href = url;
    link.download = fileName;
    link.click();
}
