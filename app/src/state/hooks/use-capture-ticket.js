import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { createTicketPool } from '../../capture/ticket-pool.js';
import { useAccount, useServices } from './session-hooks.js';

/** Photos come in bursts, faster than a weak connection can replace their tickets. */
const RESERVE_COUNTS = { photo: 3, video: 1, voice: 1 };

/** Returns `{ status, takeTicket }` of a ticket pool that runs while the caller is mounted and not `isPaused`. */
export function useCaptureTicket(recordId, kind, { isPaused = false } = {}) {
    const { environmentStore } = useServices();
    const { requestTicket } = useAccount();
    const pool = useMemo(
        () => createTicketPool({ requestTicket: () => requestTicket(recordId, kind), environmentStore }),
        [requestTicket, recordId, kind, environmentStore],
    );
    useEffect(() => pool.setReserveCount(isPaused ? 0 : RESERVE_COUNTS[kind]), [pool, kind, isPaused]);
    useEffect(() => pool.start(), [pool]);
    return { status: useStore(pool.store, (state) => state.status), takeTicket: pool.takeTicket };
}
