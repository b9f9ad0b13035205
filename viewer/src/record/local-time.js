import { formatUtcDate, MINUTE_MS } from '@waxmark/core';

/**
 * Example: `15:02:11 your time (GMT+1)`. The date is included only if it differs from the UTC date. The default
 * `offsetMinutes` is the device's offset at `time`, which can differ from today's.
 */
export function formatLocalTime(time, offsetMinutes = -new Date(time).getTimezoneOffset()) {
    const shiftedTime = new Date(Date.parse(time) + offsetMinutes * MINUTE_MS);
    const localDate = formatUtcDate(shiftedTime);
    const datePrefix = localDate === formatUtcDate(time) ? '' : `${localDate}, `;
    return `${datePrefix}${shiftedTime.toISOString().slice(11, 19)} your time (${formatOffset(offsetMinutes)})`;
}

function formatOffset(offsetMinutes) {
    if (offsetMinutes === 0) {
        return 'GMT';
    }
    const hours = Math.floor(Math.abs(offsetMinutes) / 60);
    const minutes = Math.abs(offsetMinutes) % 60;
    return `GMT${offsetMinutes > 0 ? '+' : '-'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}
