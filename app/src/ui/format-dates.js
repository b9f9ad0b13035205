import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** Example: `7 Jan 2027`, in the phone's time zone. */
export function formatLocalDate(time) {
    return format(time, 'd MMM yyyy');
}

/** Examples: `Today, 16:40`, `7 Jan 2027, 09:05`, in the phone's time zone. */
export function formatLocalDateTime(time) {
    return `${formatRelativeDate(time)}, ${format(time, 'HH:mm')}`;
}

/** `status` comes from the server, because the phone's clock may be wrong. */
export function describeLinkExpiry({ status, expiresAt }) {
    if (expiresAt === null) {
        return 'Permanent link';
    }
    return `Link ${status === 'expired' ? 'expired' : 'expires'} ${formatLocalDate(expiresAt)}`;
}

function formatRelativeDate(time) {
    if (isToday(time)) {
        return 'Today';
    }
    return isYesterday(time) ? 'Yesterday' : formatLocalDate(time);
}
