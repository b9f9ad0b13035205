import { Dependencies, Injectable } from '@nestjs/common';
import { computeLinkExpiry, hasExpired } from '@waxmark/core';
import { DataSource, In } from 'typeorm';

import { Record } from '../database/schemas/record.schema.js';
import { User } from '../database/schemas/user.schema.js';
import { CLOCK } from '../injection-tokens.js';
import { lockUser } from './users.js';

const HAS_LINK = In(['published', 'expired']);

/** Returns whether `user` is stored as Pro although `proExpiresAt` has been reached. */
export function hasProLapsed(user, now) {
    return user.tier === 'pro' && hasExpired(user.proExpiresAt, now);
}

/** Changes a user's tier together with the expiry of their links. Each method returns the updated user. */
@Injectable()
@Dependencies(DataSource, CLOCK)
export class TiersService {
    constructor(dataSource, clock) {
        this.dataSource = dataSource;
        this.clock = clock;
    }

    /** Makes the user Pro until at least `expiresAt` (null for no end). */
    grantPro(userId, expiresAt) {
        return this.#changeUser(userId, async (manager, user) => {
            if (user.tier === 'free') {
                await upgradeUser(manager, userId, { upgradedAt: this.clock.now(), proExpiresAt: expiresAt });
            } else if (isLaterExpiry(expiresAt, user.proExpiresAt)) {
                await manager.update(User, userId, { proExpiresAt: expiresAt });
            }
        });
    }

    revokePro(userId) {
        return this.#changeUser(userId, async (manager, user) => {
            if (user.tier === 'pro') {
                await downgradeUser(manager, userId, this.clock.now());
            }
        });
    }

    downgradeIfLapsed(userId) {
        return this.#changeUser(userId, async (manager, user) => {
            if (hasProLapsed(user, this.clock.now())) {
                await downgradeUser(manager, userId, user.proExpiresAt);
            }
        });
    }

    #changeUser(userId, applyChange) {
        return this.dataSource.transaction(async (manager) => {
            await applyChange(manager, await lockUser(manager, userId));
            return manager.findOneBy(User, { id: userId });
        });
    }
}

/** Compares two expiry times, where null means never. */
function isLaterExpiry(expiresAt, otherExpiresAt) {
    return (expiresAt ?? Infinity) > (otherExpiresAt ?? Infinity);
}

async function upgradeUser(manager, userId, { upgradedAt, proExpiresAt }) {
    await manager.update(User, userId, { tier: 'pro', proExpiresAt });
    // `branding` marks a record that was published on Free.
    await manager.update(
        Record,
        { ownerId: userId, status: HAS_LINK, branding: true },
        { status: 'published', expiresAt: computeLinkExpiry({ tier: 'pro', startsAt: upgradedAt }) },
    );
    await manager.update(
        Record,
        { ownerId: userId, status: HAS_LINK, permanent: true },
        { status: 'published', expiresAt: null },
    );
}

async function downgradeUser(manager, userId, proExpiresAt) {
    await manager.update(User, userId, { tier: 'free', proExpiresAt });
    await manager.update(
        Record,
        { ownerId: userId, status: HAS_LINK, permanent: true },
        { expiresAt: computeLinkExpiry({ tier: 'pro', startsAt: proExpiresAt }) },
    );
}
