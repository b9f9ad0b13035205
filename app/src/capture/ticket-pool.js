import { SECOND_MS, TICKET_FRESHNESS_MS } from '@waxmark/core';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../app-error.js';

export const LIVE_CAPTURE_OFFLINE_MESSAGE = 'Live capture needs a connection';

/** A ticket of this age gets a replacement, which leaves the request time to arrive before the ticket is stale. */
const RENEWAL_AGE_MS = 8 * SECOND_MS;
const RETRY_DELAY_MS = 2 * SECOND_MS;
const UPDATE_INTERVAL_MS = SECOND_MS;

/**
 * Keeps fresh capture tickets ready, so that the shutter does not wait for the network. `store` has the `status`:
 * `ready`, `waiting` or `offline`.
 *
 * A ticket's age counts from when it was requested, on the monotonic clock, which the user cannot set. That clock
 * stops while a phone sleeps, so every ticket is dropped when the app leaves the foreground.
 */
export function createTicketPool({ requestTicket, environmentStore }) {
    const store = createStore(() => ({ status: environmentStore.getState().isOnline ? 'waiting' : 'offline' }));
    // `{ requestedAtMs, ticket }`, where `ticket` is null while the request is in flight.
    let entries = [];
    let waiters = [];
    let reserveCount = 0;
    let lastFailureAtMs = null;
    let lastIssuedAt = '';
    let isStarted = false;

    const getAgeMs = (entry) => performance.now() - entry.requestedAtMs;

    /** Oldest first, and none from before the last one taken, so that times follow the order of the shots. */
    function listReadyEntries() {
        entries = entries.filter(
            (entry) =>
                !entry.ticket || (getAgeMs(entry) <= TICKET_FRESHNESS_MS && entry.ticket.issuedAt >= lastIssuedAt),
        );
        return entries
            .filter((entry) => entry.ticket)
            .sort((first, second) => Date.parse(first.ticket.issuedAt) - Date.parse(second.ticket.issuedAt));
    }

    async function addEntry() {
        const entry = { requestedAtMs: performance.now(), ticket: null };
        entries.push(entry);
        try {
            entry.ticket = await requestTicket();
            lastFailureAtMs = null;
        } catch {
            if (entries.includes(entry)) {
                lastFailureAtMs = performance.now();
            }
            entries = entries.filter((otherEntry) => otherEntry !== entry);
        }
        update();
    }

    function resolveWaiters() {
        for (const entry of listReadyEntries().slice(0, waiters.length)) {
            entries = entries.filter((otherEntry) => otherEntry !== entry);
            lastIssuedAt = entry.ticket.issuedAt;
            waiters.shift().resolve(entry.ticket);
        }
    }

    function rejectWaiters() {
        for (const waiter of waiters) {
            waiter.reject(new AppError({ code: 'offline', message: LIVE_CAPTURE_OFFLINE_MESSAGE }));
        }
        waiters = [];
    }

    function requestMissingTickets() {
        const hasFailed = lastFailureAtMs !== null;
        if (hasFailed && performance.now() - lastFailureAtMs < RETRY_DELAY_MS) {
            return;
        }
        const targetCount = hasFailed ? Math.min(reserveCount, 1) : Math.max(reserveCount, waiters.length);
        const recentCount = entries.filter((entry) => getAgeMs(entry) < RENEWAL_AGE_MS).length;
        for (let count = recentCount; count < targetCount; count += 1) {
            addEntry();
        }
    }

    function update() {
        const { isOnline, isForeground } = environmentStore.getState();
        if (!isStarted || !isOnline || !isForeground) {
            entries = [];
            lastFailureAtMs = null;
            rejectWaiters();
            store.setState({ status: isOnline ? 'waiting' : 'offline' });
            return;
        }
        resolveWaiters();
        requestMissingTickets();
        if (listReadyEntries().length > 0) {
            store.setState({ status: 'ready' });
        } else if (lastFailureAtMs === null) {
            store.setState({ status: 'waiting' });
        } else {
            rejectWaiters();
            store.setState({ status: 'offline' });
        }
    }

    return {
        store,

        /** Returns the function that stops the pool and drops its tickets. */
        start() {
            const timer = setInterval(update, UPDATE_INTERVAL_MS);
            const unsubscribe = environmentStore.subscribe(update);
            isStarted = true;
            update();
            return function stop() {
                clearInterval(timer);
                unsubscribe();
                isStarted = false;
                update();
            };
        },

        /** Sets how many tickets are kept ready. */
        setReserveCount(count) {
            reserveCount = count;
            update();
        },

        /** Resolves with a fresh ticket that no other capture gets. Rejects if the server cannot be reached. */
        takeTicket() {
            return new Promise((resolve, reject) => {
                waiters.push({ resolve, reject });
                update();
            });
        },
    };
}
