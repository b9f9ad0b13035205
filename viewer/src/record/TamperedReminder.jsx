import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons';

import { Icon } from '../ui/Icon.jsx';

/**
 * A strip fixed behind the banner, which scrolling uncovers. A mismatch can be found far down the page, where the
 * banner is out of view. Screen readers get the banner's announcement instead.
 */
export function TamperedReminder() {
    return (
        <div className="tampered-reminder screen-only" aria-hidden="true">
            <div className="container">
                <Icon icon={faTriangleExclamation} />
                This record was changed
            </div>
        </div>
    );
}
