import { afterAll, beforeAll, expect, it } from 'vitest';

import { ApiClient } from '../../support/api-client.js';
import { startServerProcess } from '../../support/server-process.js';
import { describeEachStore } from '../../support/test-stores.js';

/** Sends each request to the next of `origins`, as a round-robin load balancer does. */
class AlternatingClient extends ApiClient {
    #requestCount = 0;

    constructor(origins, session) {
        super(origins[0], session);
        this.origins = origins;
    }

    fetch(url, options) {
        this.#requestCount += 1;
        return super.fetch(new URL(url, this.origins[this.#requestCount % this.origins.length]), options);
    }
}

describeEachStore('two servers that started together, with requests alternating', ({ createInstallation }) => {
    let installation;
    let servers = [];
    let owner;
    let viewer;

    beforeAll(async () => {
        installation = await createInstallation();
        servers = await Promise.all([startServerProcess({ installation }), startServerProcess({ installation })]);
        const origins = servers.map((server) => server.url);
        owner = new AlternatingClient(origins, await servers[0].createUser('pro'));
        viewer = new AlternatingClient(origins);
    });

    afterAll(async () => {
        await Promise.all(servers.map((server) => server.stop()));
        await installation.remove();
    });

    function sendInParallel(requestCount, sendRequest) {
        return Promise.all(Array.from({ length: requestCount }, sendRequest));
    }

    it('both check a record that they received and sealed between them as sealed', async () => {
        const { slug } = await owner.publishRecord();

        const replies = await sendInParallel(2, () => viewer.openLink(slug));

        expect(replies.map((reply) => reply.body.verdict)).toEqual(['sealed', 'sealed']);
    });

    it('let one ticket be claimed once', async () => {
        const drafts = await sendInParallel(20, () => owner.createDraft());
        // A claim with a file would not race: the check of the storage cap runs one account's claims one at a time.
        const claim = { kind: 'voice', ticketId: (await owner.createTicket('voice')).id };

        const items = await Promise.all(
            drafts.map((draft) => owner.requestOk('POST', '/items', { ...claim, recordId: draft.id })),
        );

        expect(items.filter((item) => item.origin === 'live')).toHaveLength(1);
    });

    it('count wrong passwords together', async () => {
        const { slug } = await owner.publishRecord({ items: [{ text: 'Note' }], password: 'open sesame' });
        await sendInParallel(5, () => viewer.openLink(slug, { password: 'wrong' }));

        const replies = await sendInParallel(2, () => viewer.openLink(slug, { password: 'open sesame' }));

        expect(replies.map((reply) => reply.body.code)).toEqual(['locked', 'locked']);
    });

    it('serve each other’s media and download addresses', async () => {
        const { slug } = await owner.publishRecord();
        const { items, downloads } = (await viewer.openLink(slug)).body;

        for (const url of [items[0].url, items[0].previewUrl, downloads.zip]) {
            const replies = await sendInParallel(2, () => viewer.request('GET', url));
            expect(replies.map((reply) => reply.status)).toEqual([200, 200]);
        }
    });

    it('both close a deleted link at once', async () => {
        const { id, slug } = await owner.publishRecord();
        await sendInParallel(2, () => viewer.openLink(slug));

        await owner.requestOk('DELETE', `/records/${id}`);

        const replies = await sendInParallel(2, () => viewer.openLink(slug));
        expect(replies.map((reply) => reply.body.code)).toEqual(['unavailable', 'unavailable']);
    });
});
