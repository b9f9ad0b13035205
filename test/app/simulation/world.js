import { SECOND_MS } from '@waxmark/core';

import { waitForDelay } from '../headless-app.js';
import { startKillableApp } from '../killable-app.js';
import { createTestPhone } from '../test-phone.js';
import { createUnreliableInterceptor } from './unreliable-network.js';

/**
 * Returns one phone on a weak signal, shared by two accounts. Each of `owners` records, independently of the app,
 * what its user did: `entries` are the items that its draft must have, in order.
 */
export async function createWorld(random) {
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
    const world = {
        random,
        phone,
        owners,
        owner: owners[0],
        app: null,
        foreignRequests: [],
        shownLabels: [],
        launchCount: 0,
    };
    const ownerIdsByItemId = new Map();

    function noteForeignRequest({ method, url, headers, body }) {
        const userId = database.userIdsByToken.get(headers.authorization?.replace('Bearer ', ''));
        const ids = [...url.split('/'), body?.id, body?.recordId].filter(Boolean);
        const recordOwner = owners.find((owner) => ids.includes(owner.recordId));
        const ownerId = recordOwner?.user.id ?? ids.map((id) => ownerIdsByItemId.get(id)).find(Boolean);
        if (body?.recordId) {
            ownerIdsByItemId.set(body.id, ownerId);
        }
        if (userId && ownerId && userId !== ownerId) {
            world.foreignRequests.push(`${method} ${url}`);
        }
    }

    const interceptRequest = createUnreliableInterceptor(random);
    phone.network.setInterceptor((request, forward) => {
        noteForeignRequest(request);
        return interceptRequest(request, forward);
    });

    const delayStep = () => random.drawChance(0.05) && waitForDelay(random.drawInteger(SECOND_MS));

    let connectedPeriod = null;

    /** An owner is connected while the app is running, online and signed in to their account. */
    function updateConnectedPeriods() {
        const { status, user } = world.app.getSession();
        if (connectedPeriod) {
            connectedPeriod.endMs = performance.now();
            connectedPeriod = null;
        }
        if (!world.app.isKilled() && phone.device.state.isOnline && status === 'signed-in') {
            connectedPeriod = { startMs: performance.now(), endMs: Infinity };
            owners.find((owner) => owner.user.id === user.id).connectedPeriods.push(connectedPeriod);
        }
    }

    function launchApp() {
        world.app = startKillableApp(phone, { delayStep });
        world.launchCount += 1;
        world.app.sessionStore.subscribe(updateConnectedPeriods);
        world.app.environmentStore.subscribe(updateConnectedPeriods);
        world.app.killed.then(updateConnectedPeriods);
    }

    /** Launches the app and signs `world.owner` in, as often as it takes. */
    world.openApp = async function openApp() {
        for (;;) {
            if (!world.app || world.app.isKilled()) {
                launchApp();
            }
            const { authActions, completeUnlessKilled, getSession } = world.app;
            const { status, user } = getSession();
            if (status === 'signed-in' && user.id === world.owner.user.id) {
                return;
            }
            if (status === 'signed-in') {
                await completeUnlessKilled(authActions.signOut());
            } else if (status === 'signed-out') {
                phone.device.setOnline(true);
                const { email, password } = world.owner.user;
                await completeUnlessKilled(authActions.signInWithPassword({ email, password }).catch(() => {}));
            }
            await waitForDelay(SECOND_MS);
        }
    };

    return world;
}
