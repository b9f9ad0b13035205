import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';

import { StatusPill } from './StatusPill.jsx';

const APPEARANCES = {
    ready: { icon: faClock, label: 'Server time ready' },
    waiting: { icon: faHourglassHalf, label: 'Getting server time…' },
    offline: { icon: faTriangleExclamation, label: 'No connection' },
};

/** Shows whether a capture ticket is available. `status` comes from useCaptureTicket. */
export function TicketStatus({ status, isOnCamera }) {
    return <StatusPill {...APPEARANCES[status]} isOnCamera={isOnCamera} />;
}
