import { Dependencies, Injectable } from '@nestjs/common';
import { MEDIA_URL_LIFETIME_MS } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { AccessTokensService } from '../cryptography/access-tokens.service.js';
import { ServiceUnavailableError } from '../http/api-error.js';
import { CLOCK, STORE } from '../injection-tokens.js';
import { assertLinkAvailable, LinkUnavailableError, loadLinkState } from '../links/link-state.js';
import { ObjectChangedError, ObjectMissingError } from '../storage/store-errors.js';
import { StoreHealthService } from './store-health.service.js';

/** Issues and resolves the media and download URLs in an open's reply. `access` is `{ recordId, isOwner }`. */
@Injectable()
@Dependencies(AccessTokensService, DataSource, STORE, StoreHealthService, CLOCK)
export class MediaAccessService {
    constructor(accessTokens, dataSource, store, storeHealth, clock) {
        this.accessTokens = accessTokens;
        this.dataSource = dataSource;
        this.store = store;
        this.storeHealth = storeHealth;
        this.clock = clock;
    }

    /** `media` is `{ key, version, bytes, position, mimeType }`: an object as it was hashed, and its sealed type. */
    createMediaUrl(access, media) {
        return `/media/${this.accessTokens.issueToken('media', { ...access, ...media }, MEDIA_URL_LIFETIME_MS)}`;
    }

    createDownloadUrls(access) {
        const token = this.accessTokens.issueToken('download', access, MEDIA_URL_LIFETIME_MS);
        return { zip: `/downloads/${token}/evidence.zip`, pdf: `/downloads/${token}/report.pdf` };
    }

    /** Returns the `media` of createMediaUrl, or throws the 404. */
    resolveMedia(token) {
        return this.#authorizeToken('media', token);
    }

    /** Returns the id of the record that `token` can download, or throws the 404. */
    async resolveDownload(token) {
        const { recordId } = await this.#authorizeToken('download', token);
        return recordId;
    }

    /** Returns a stream of `media`, or of its inclusive `range`. Throws the 404 if it changed after it was hashed. */
    async openMedia({ key, version }, range) {
        try {
            const { stream } = await this.store.openObject(key, { version, ...range });
            return stream;
        } catch (error) {
            if (error instanceof ObjectChangedError || error instanceof ObjectMissingError) {
                await this.storeHealth.assertHealthy();
                throw new LinkUnavailableError();
            }
            throw new ServiceUnavailableError('storage-unavailable', error);
        }
    }

    async #authorizeToken(purpose, token) {
        const claims = this.accessTokens.readToken(purpose, token);
        if (!claims) {
            throw new LinkUnavailableError();
        }
        const linkState = await loadLinkState(this.dataSource, claims.recordId);
        assertLinkAvailable(linkState, { isOwner: claims.isOwner, now: this.clock.now() });
        return claims;
    }
}
