import { Dependencies, Injectable } from '@nestjs/common';
import { HOUR_MS, MINUTE_MS, SLUG_PATTERN } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { AccessTokensService } from '../cryptography/access-tokens.service.js';
import { SharedPasses } from '../hashing/shared-passes.js';
import { ApiError, NotFoundError, ServiceUnavailableError } from '../http/api-error.js';
import { CLOCK } from '../injection-tokens.js';
import { assertLinkAvailable } from '../links/link-state.js';
import { buildOpenReply } from '../links/open-reply.js';
import { isBot } from '../links/viewer-description.js';
import { LinkPasswordsService } from './link-passwords.service.js';
import { MediaAccessService } from './media-access.service.js';
import { RateLimitsService } from './rate-limits.service.js';
import { ReceiptsService } from './receipts.service.js';
import { findOwnedRecord } from './record-access.js';
import { RecordCheckService } from './record-check.service.js';

const VISIT_LIFETIME_MS = 12 * HOUR_MS;

// Well above an office of 600 behind one address, where a record with a password takes two opens per person.
export const OPEN_RATE_LIMIT = { name: 'open-link', maxCount: 3000, windowMs: MINUTE_MS };

// Above the rate limit, so that one address cannot take every slot.
export const MAX_ACTIVE_OPEN_COUNT = 4000;

@Injectable()
@Dependencies(
    DataSource,
    RecordCheckService,
    LinkPasswordsService,
    ReceiptsService,
    MediaAccessService,
    AccessTokensService,
    RateLimitsService,
    CLOCK,
)
export class LinkOpenService {
    #activeOpenCount = 0;
    #viewerRepliesByResult = new WeakMap();
    #ownerRepliesByResult = new WeakMap();
    // Concurrent opens of one link share its lookup under the same rule as its hashing.
    #slugLookups = new SharedPasses((slug) => this.#findRecordBySlug(slug));

    constructor(dataSource, recordCheck, linkPasswords, receipts, mediaAccess, accessTokens, rateLimits, clock) {
        this.dataSource = dataSource;
        this.recordCheck = recordCheck;
        this.linkPasswords = linkPasswords;
        this.receipts = receipts;
        this.mediaAccess = mediaAccess;
        this.accessTokens = accessTokens;
        this.rateLimits = rateLimits;
        this.clock = clock;
    }

    /**
     * A viewer's open. `openRequest` is `{ slug, password, visit, viewer: { address, network, userAgent } }`, and
     * `checkOptions` are those of checkStoredRecord. Returns `{ reply, visit }`.
     */
    openLink(openRequest, checkOptions) {
        return this.#admitOpen(openRequest.viewer.network, () => this.#openAsViewer(openRequest, checkOptions));
    }

    /** The owner's open: it needs no password, leaves no receipt, and also works after expiry. */
    openOwnRecord(user, recordId, checkOptions) {
        return this.#admitOpen(user.id, () => this.#openAsOwner(user, recordId, checkOptions));
    }

    async #admitOpen(rateLimitSubject, runOpen) {
        if (this.#activeOpenCount >= MAX_ACTIVE_OPEN_COUNT) {
            throw new ServiceUnavailableError('overloaded');
        }
        this.#activeOpenCount += 1;
        try {
            await this.rateLimits.consumeQuota(OPEN_RATE_LIMIT, rateLimitSubject);
            return await runOpen();
        } finally {
            this.#activeOpenCount -= 1;
        }
    }

    async #openAsOwner(user, recordId, checkOptions) {
        const record = await findOwnedRecord(this.dataSource.manager, user.id, recordId);
        if (record.status === 'draft') {
            throw new ApiError(409, 'not-published', 'This record is still a draft, so it has no seal to check.');
        }
        const result = await this.recordCheck.checkStoredRecord(recordId, checkOptions);
        if (!result) {
            throw new NotFoundError('record');
        }
        return { reply: this.#getSharedReply(result, { isOwner: true }), visit: null };
    }

    async #openAsViewer({ slug, password, visit, viewer }, checkOptions) {
        const record = await this.#slugLookups.joinNextPass(slug);
        assertLinkAvailable(record, { isOwner: false, now: this.clock.now() });

        const hasPassword = record.passwordHash !== null;
        const isRenewal = this.accessTokens.readToken('visit', visit ?? '') === record.id;
        if (hasPassword && !isRenewal) {
            await this.linkPasswords.assertPassword(record, viewer, password);
        }

        // A client that sent the correct password is not a link-preview bot, regardless of its User-Agent.
        const needsReceipt = !isRenewal && (hasPassword || !isBot(viewer.userAgent));
        const result = needsReceipt
            ? await this.#checkWithReceipt(record.id, viewer, checkOptions)
            : await this.recordCheck.checkStoredRecord(record.id, checkOptions);
        // The pass checked the slug that the row had then, which has to be the one that the viewer holds.
        const checkedRecord = result?.record.slug === slug ? result.record : null;
        assertLinkAvailable(checkedRecord, { isOwner: false, now: this.clock.now() });

        return {
            reply: this.#getSharedReply(result, { isOwner: false }),
            visit: isRenewal ? visit : this.accessTokens.issueToken('visit', record.id, VISIT_LIFETIME_MS),
        };
    }

    /** Inserts the receipt during the pass, from its first progress on: an open refused for overload leaves none. */
    async #checkWithReceipt(recordId, viewer, { signal, onProgress }) {
        let pendingInsert;
        const addReceiptOnce = () =>
            (pendingInsert ??= this.receipts.addReceipt(recordId, viewer, { passwordOk: true }));
        const result = await this.recordCheck.checkStoredRecord(recordId, {
            signal,
            onProgress(progress) {
                // A failure is thrown by the await below.
                addReceiptOnce().catch(() => {});
                onProgress?.(progress);
            },
        });
        await addReceiptOnce();
        return result;
    }

    async #findRecordBySlug(slug) {
        if (!SLUG_PATTERN.test(slug)) {
            return null;
        }
        const [record] = await this.dataSource.query(
            'SELECT id, status, "expiresAt", "passwordHash" FROM records WHERE slug = $1',
            [slug],
        );
        return record ?? null;
    }

    #getSharedReply(result, { isOwner }) {
        const repliesByResult = isOwner ? this.#ownerRepliesByResult : this.#viewerRepliesByResult;
        if (!repliesByResult.has(result)) {
            repliesByResult.set(result, buildOpenReply(result, { isOwner, mediaAccess: this.mediaAccess }));
        }
        return repliesByResult.get(result);
    }
}
