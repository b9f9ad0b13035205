import { SECOND_MS } from '@waxmark/core';

import { waitForDelay } from '../headless-app.js';
import { startKillableApp } from '../killable-app.js';
import { createTestPhone } from '../test-phone.js';
import { createUnreliableInterceptor } from './unreliable-network.js';

/**
 * Returns one phone on a weak signal, shared by two accounts. Each of `owners` records, independently of the app,
 * what its user did: `entries` are the items that its draft must have, in order.
 */
export async function createSimulationContext(random) {
    const phone = await createTestPhone({ tier: 'pro', isSignedIn: false });
    const { database } = phone.server;
    const users = [phone.user, database.createUser({ tier: 'pro', password: 'another password' })];
    const owners = users.map((user) => ({
        user,
        recordId: null,
        entries: [],
        isOrderKnown: true,
        connectedPeriods: [],
    }));
    const context = {
        random,
        phone,
        owners,
        owner: owners[0],
        app: null,
        crossAccountRequests: [],
        shownLabels: [],
        launchCount: 0,
    };
    const ownerIdsByItemId = new Map();

    function recordCrossAccountRequest({ method, url, headers, body }) {
        const userId = database.userIdsByToken.get(headers.authorization?.replace('Bearer ', ''));
        const ids = [...url.split('/'), body?.id, body?.recordId].filter(Boolean);
        const recordOwner = owners.find((owner) => ids.includes(owner.recordId));
        const ownerId = recordOwner?.user.id ?? ids.map((id) => ownerIdsByItemId.get(id)).find(Boolean);
        if (body?.recordId) {
            ownerIdsByItemId.set(body.id, ownerId);
        }
        if (userId && ownerId && userId !== ownerId) {
            context.crossAccountRequests.push(`${method} ${url}`);
        }
    }

    const interceptRequest = createUnreliableInterceptor(random);
    phone.network.setInterceptor((request, forward) => {
        recordCrossAccountRequest(request);
        return interceptRequest(request, forward);
    });

    const delayStep = () => random.drawChance(0.05) && waitForDelay(random.drawInteger(SECOND_MS));

    let connectedPeriod = null;

    /** An owner is connected while the app is running, online and signed in to their account. */
    function updateConnectedPeriods() {
        const { status, user } = context.app.getSession();
        if (connectedPeriod) {
            connectedPeriod.endMs = performance.now();
            connectedPeriod = null;
        }
        if (!context.app.isKilled() && phone.device.state.isOnline && status === 'signed-in') {
            connectedPeriod = { startMs: performance.now(), endMs: Infinity };
            owners.find((owner) => owner.user.id === user.id).connectedPeriods.push(connectedPeriod);
        }
    }

    function launchApp() {
        context.app = startKillableApp(phone, { delayStep });
        context.launchCount += 1;
        context.app.sessionStore.subscribe(updateConnectedPeriods);
        context.app.environmentStore.subscribe(updateConnectedPeriods);
        context.app.killed.then(updateConnectedPeriods);
    }

    /** Launches the app and signs `context.owner` in, retrying until both succeed. */
    context.openApp = async function openApp() {
        for (;;) {
            if (!context.app || context.app.isKilled()) {
                launchApp();
            }
            const { authActions, completeUnlessKilled, getSession } = context.app;
            const { status, user } = getSession();
            if (status === 'signed-in' && user.id === context.owner.user.id) {
                return;
            }
            if (status === 'signed-in') {
                await completeUnlessKilled(authActions.signOut());
            } else if (status === 'signed-out') {
                phone.device.setOnline(true);
                const { email, password } = context.owner.user;
                await completeUnlessKilled(authActions.signInWithPassword({ email, password }).catch(() => {}));
            }
            await waitForDelay(SECOND_MS);
        }
    };

    return context;
}
