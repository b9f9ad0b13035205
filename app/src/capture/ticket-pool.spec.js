import { DAY_MS, MINUTE_MS, SECOND_MS, TICKET_FRESHNESS_MS } from '@waxmark/core';
import { advanceTime, runUntilSettled, waitForDelay } from '@waxmark/test/app/headless-app.js';
import { createStore } from 'zustand/vanilla';

import { createTicketPool } from './ticket-pool.js';

const LATENCY_MS = 2 * SECOND_MS;

let environmentStore;
let requestTicket;
let pool;
let stopPool;

const getStatus = () => pool.store.getState().status;

async function issueTicket() {
    const requestedAtMs = performance.now();
    await waitForDelay(LATENCY_MS);
    return { requestedAtMs, issuedAt: new Date(requestedAtMs).toISOString() };
}

/** Returns the ticket with how long the shutter waited for it, and its age at that moment. */
async function pressShutter() {
    const pressedAtMs = performance.now();
    const ticket = await runUntilSettled(pool.takeTicket());
    return { ticket, waitedMs: performance.now() - pressedAtMs, ageMs: performance.now() - ticket.requestedAtMs };
}

async function takeShots(shotCount, intervalMs) {
    const shots = [];
    for (let index = 0; index < shotCount; index += 1) {
        await advanceTime(intervalMs);
        shots.push(await pressShutter());
    }
    return shots;
}

beforeEach(async () => {
    jest.useFakeTimers();
    environmentStore = createStore(() => ({ isOnline: true, isForeground: true }));
    requestTicket = jest.fn(issueTicket);
    pool = createTicketPool({ requestTicket, environmentStore });
    pool.setReserveCount(3);
    stopPool = pool.start();
    await advanceTime(LATENCY_MS);
});

it.each([1, 7, 16, 100])(
    'with a shot every %i s, the shutter never waits and each ticket is fresh',
    async (seconds) => {
        const shots = await takeShots(20, seconds * SECOND_MS);

        expect(shots.filter((shot) => shot.waitedMs > 0 || shot.ageMs > TICKET_FRESHNESS_MS)).toEqual([]);
    },
);

it('a burst faster than the network gives each shot its own ticket, in the order of their times', async () => {
    const tickets = (await takeShots(20, 100)).map((shot) => shot.ticket);

    const times = tickets.map((ticket) => ticket.issuedAt);
    expect(new Set(tickets).size).toBe(20);
    expect(times).toEqual([...times].sort());
});

it('setting the phone’s clock back does not keep an old ticket fresh', async () => {
    jest.setSystemTime(Date.now() - DAY_MS);

    const [shot] = await takeShots(1, MINUTE_MS);

    expect(shot.ageMs).toBeLessThanOrEqual(TICKET_FRESHNESS_MS);
});

it('no ticket from before the app left the foreground is used, even one that was in flight', async () => {
    await pressShutter();
    environmentStore.setState({ isForeground: false });
    await advanceTime(SECOND_MS);
    const resumedAtMs = performance.now();

    environmentStore.setState({ isForeground: true });

    expect((await pressShutter()).ticket.requestedAtMs).toBe(resumedAtMs);
});

it('offline, live capture says that it needs a connection', async () => {
    environmentStore.setState({ isOnline: false });

    expect(getStatus()).toBe('offline');
    await expect(pool.takeTicket()).rejects.toThrow('Live capture needs a connection');
});

it('an unreachable server disables capture until it answers again', async () => {
    requestTicket.mockRejectedValue(new Error('unreachable'));
    await advanceTime(TICKET_FRESHNESS_MS);
    expect(getStatus()).toBe('offline');

    requestTicket.mockImplementation(issueTicket);
    await advanceTime(5 * SECOND_MS);

    expect(getStatus()).toBe('ready');
});

it.each([
    ['stopped', () => stopPool()],
    ['paused', () => pool.setReserveCount(0)],
    ['in the background', () => environmentStore.setState({ isForeground: false })],
])('no tickets are requested while %s', async (stateName, enterState) => {
    enterState();
    requestTicket.mockClear();

    await advanceTime(MINUTE_MS);

    expect(requestTicket).not.toHaveBeenCalled();
});
