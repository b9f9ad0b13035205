import { Dependencies, Injectable } from '@nestjs/common';
import { hasExpired } from '@waxmark/core';
import { DataSource, LessThanOrEqual } from 'typeorm';

import { Purchase } from '../database/schemas/purchase.schema.js';
import { User } from '../database/schemas/user.schema.js';
import { ApiError, ServiceUnavailableError } from '../http/api-error.js';
import { CLOCK, LOGGER, PURCHASE_CHECKER } from '../injection-tokens.js';
import { RATE_LIMITS } from './auth-limits.js';
import { RateLimitsService } from './rate-limits.service.js';
import { hasProLapsed, TiersService } from './tiers.service.js';
import { lockUser } from './users.js';

/**
 * Sets tiers from the purchase checker's results. Its `checkPurchase(proof)` resolves to `{ purchaseId, expiresAt }`,
 * or to null for a proof that the store does not know, and rejects if the store is unreachable. See docs/accounts.md.
 */
@Injectable()
@Dependencies(DataSource, TiersService, RateLimitsService, PURCHASE_CHECKER, CLOCK, LOGGER)
export class BillingService {
    constructor(dataSource, tiers, rateLimits, purchaseChecker, clock, logger) {
        this.dataSource = dataSource;
        this.tiers = tiers;
        this.rateLimits = rateLimits;
        this.purchaseChecker = purchaseChecker;
        this.clock = clock;
        this.logger = logger;
    }

    /** Binds the purchase of `proof` to the user, and returns the user as Pro. Also restores a purchase. */
    async redeemPurchase(userId, proof) {
        await this.rateLimits.consumeQuota(RATE_LIMITS.purchasesPerUser, userId);
        const { purchaseId, expiresAt } = await this.#requireActivePurchase(proof);
        await this.dataSource.transaction(async (manager) => {
            await lockUser(manager, userId);
            const boundRows = await manager.query(
                `INSERT INTO purchases (id, "userId", proof) VALUES ($1, $2, $3)
                 ON CONFLICT (id) DO UPDATE SET proof = $3 WHERE purchases."userId" = $2
                 RETURNING id`,
                [purchaseId, userId, proof],
            );
            if (boundRows.length === 0) {
                throw new ApiError(
                    409,
                    'purchase-in-use',
                    'This subscription belongs to another Waxmark account. Sign in to that account to use it.',
                );
            }
        });
        return this.tiers.grantPro(userId, expiresAt);
    }

    /** Returns `user` with the tier in force. A lapsed user is renewed if the store says so, and else downgraded. */
    async refreshTier(user) {
        if (!hasProLapsed(user, this.clock.now())) {
            return user;
        }
        const purchases = this.purchaseChecker
            ? await this.dataSource.manager.findBy(Purchase, { userId: user.id })
            : [];
        for (const { proof } of purchases) {
            let purchase;
            try {
                purchase = await this.purchaseChecker.checkPurchase(proof);
            } catch (error) {
                // The subscription may have been renewed, so the user stays Pro until the store answers.
                this.logger.error({ err: error, userId: user.id }, 'renewal check failed');
                return user;
            }
            if (purchase && !hasExpired(purchase.expiresAt, this.clock.now())) {
                return this.tiers.grantPro(user.id, purchase.expiresAt);
            }
        }
        return this.tiers.downgradeIfLapsed(user.id);
    }

    async refreshLapsedUsers({ signal }) {
        const lapsedUsers = await this.dataSource.manager.findBy(User, {
            tier: 'pro',
            proExpiresAt: LessThanOrEqual(this.clock.now()),
        });
        for (const user of lapsedUsers) {
            if (signal.aborted) {
                return;
            }
            await this.refreshTier(user);
        }
    }

    async #requireActivePurchase(proof) {
        if (!this.purchaseChecker) {
            throw new ApiError(403, 'purchases-unavailable', 'Purchases aren’t available on this server.');
        }
        let purchase;
        try {
            purchase = await this.purchaseChecker.checkPurchase(proof);
        } catch (error) {
            throw new ServiceUnavailableError('purchase-check-unavailable', error);
        }
        if (!purchase) {
            throw new ApiError(400, 'purchase-invalid', 'The store did not confirm this purchase.');
        }
        if (hasExpired(purchase.expiresAt, this.clock.now())) {
            throw new ApiError(400, 'purchase-expired', 'This subscription has ended. Choose a plan to start again.');
        }
        return purchase;
    }
}
