import { computeLinkExpiry } from '@waxmark/core';

import { formatLocalDate } from '../../ui/format-dates.js';

/** Returns the date on which a link published now on `tier` would expire. The server sets the real one. */
export function formatExpectedExpiry(tier) {
    return formatLocalDate(computeLinkExpiry({ tier, startsAt: new Date() }));
}
