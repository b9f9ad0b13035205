import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons';
import { formatDuration, SECOND_MS } from '@waxmark/core';
import { useEffect, useState } from 'preact/hooks';

import { Message } from '../ui/Message.jsx';
import { LOCKED_TITLE } from './link-wording.js';

export function LockNotice({ session, lockedUntil }) {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const intervalId = setInterval(
            () => (Date.now() < lockedUntil ? setNow(Date.now()) : session.clearLock()),
            SECOND_MS,
        );
        return () => clearInterval(intervalId);
    }, [session, lockedUntil]);

    return (
        <Message
            icon={faHourglassHalf}
            title={LOCKED_TITLE}
            text="This record is locked on your network for a while. Check the password with the person who sent you the link."
        >
            <p className="card countdown">
                Try again in <strong role="timer">{formatDuration((lockedUntil - now) / SECOND_MS)}</strong>
            </p>
        </Message>
    );
}
