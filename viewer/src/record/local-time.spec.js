import { expect, it } from 'vitest';

import { formatLocalTime } from './local-time.js';

it.each([
    [0, '14:02:11 your time (GMT)'],
    [60, '15:02:11 your time (GMT+1)'],
    [345, '19:47:11 your time (GMT+5:45)'],
    [-210, '10:32:11 your time (GMT-3:30)'],
    [780, '8 Jan 2027, 03:02:11 your time (GMT+13)'],
])('a recipient at offset %i minutes reads %s', (offsetMinutes, expectedText) => {
    expect(formatLocalTime('2027-01-07T14:02:11.000Z', offsetMinutes)).toBe(expectedText);
});
