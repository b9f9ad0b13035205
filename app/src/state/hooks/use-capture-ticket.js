import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { createTicketKeeper } from '../../capture/ticket-keeper.js';
import { useAccount, useServices } from './session-hooks.js';

/** Photos come in bursts, faster than a weak connection can replace their tickets. */
const RESERVE_COUNTS = { photo: 3, video: 1, voice: 1 };

/** Returns `{ status, takeTicket }` of a ticket keeper that runs while the caller is mounted and not `isPaused`. */
export function useCaptureTicket(recordId, kind, { isPaused = false } = {}) {
    const { environmentStore } = useServices();
    const { requestTicket } = useAccount();
    const keeper = useMemo(
        () => createTicketKeeper({ requestTicket: () => requestTicket(recordId, kind), environmentStore }),
        [requestTicket, recordId, kind, environmentStore],
    );
    useEffect(() => keeper.setReserveCount(isPaused ? 0 : RESERVE_COUNTS[kind]), [keeper, kind, isPaused]);
    useEffect(() => keeper.start(), [keeper]);
    return { status: useStore(keeper.store, (state) => state.status), takeTicket: keeper.takeTicket };
}
