import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { DAY_MS } from '@waxmark/core';

import { Refusal } from './refusal.js';

/** The memory server's tables and clock, with the look-ups that its routes share. */
export class Database {
    users = new Map();
    userIdsByToken = new Map();
    tickets = new Map();
    /** Each record holds its ordered `items` and its `receipts`. An item holds its received bytes as `chunks`. */
    records = new Map();
    /** `{ to, code, displayName }`, newest first. */
    mails = [];
    keyPair = generateKeyPairSync('ed25519');

    // The clock runs on performance.now(), so a test can set the device's Date wrong without moving the server's.
    #clockOffsetMs = Date.now() - performance.now();

    constructor(origin) {
        this.origin = origin;
    }

    getTime() {
        return new Date(performance.now() + this.#clockOffsetMs);
    }

    advanceClock(durationMs) {
        this.#clockOffsetMs += durationMs;
    }

    createUser({ tier = 'free', email = `${randomUUID()}@example.com`, password = null, displayName = '' } = {}) {
        const user = { id: randomUUID(), email, password, displayName, createdAt: this.getTime() };
        this.users.set(user.id, user);
        this.setTier(user.id, tier);
        return user;
    }

    setTier(userId, tier) {
        const proExpiresAt = tier === 'pro' ? new Date(this.getTime().getTime() + 30 * DAY_MS) : null;
        Object.assign(this.users.get(userId), { tier, proExpiresAt });
    }

    findUserByEmail(email) {
        return [...this.users.values()].find((user) => user.email === email);
    }

    createToken(user) {
        const token = randomUUID();
        this.userIdsByToken.set(token, user.id);
        return token;
    }

    /** Newest first. */
    listRecords(user) {
        return [...this.records.values()].filter((record) => record.ownerId === user.id).reverse();
    }

    getRecord(user, recordId) {
        const record = this.records.get(recordId);
        if (record?.ownerId !== user.id) {
            throw new Refusal(404, 'not-found', 'This record was not found.');
        }
        return record;
    }

    getDraft(user, recordId) {
        const record = this.getRecord(user, recordId);
        if (record.status !== 'draft') {
            throw new Refusal(409, 'record-published', 'This record is sealed, so it can’t be changed.');
        }
        return record;
    }

    findItem(itemId) {
        return [...this.records.values()].map(({ items }) => items.find(({ id }) => id === itemId)).find(Boolean);
    }

    /** Returns `{ item, record }`. */
    getItem(user, itemId) {
        const item = this.findItem(itemId);
        const record = this.records.get(item?.recordId);
        if (record?.ownerId !== user.id) {
            throw new Refusal(404, 'not-found', 'This item was not found.');
        }
        return { item, record };
    }

    getDraftItem(user, itemId) {
        const { item } = this.getItem(user, itemId);
        return { item, record: this.getDraft(user, item.recordId) };
    }
}
