import { startPausedPublish } from '@waxmark/test/server/operations/paused-publish.js';
import { wrapNextPass } from '@waxmark/test/support/hashing-passes.js';
import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

const LOCK_NOT_AVAILABLE = '55P03';

const server = useTestServer();
let owner;

beforeEach(async () => {
    owner = await server.createUser('pro');
});

describe('a change while publishing hashes the stored files', () => {
    let draft;
    let itemIds;

    beforeEach(async () => {
        draft = await owner.createDraft();
        itemIds = [(await owner.addNote(draft.id, 'First')).id, (await owner.addNote(draft.id, 'Second')).id];
    });

    /** Publishes the draft, and sends `request` after the server has read the draft and before it seals. */
    function publishAroundRequest(request, options) {
        wrapNextPass(server, async (runPass) => {
            await owner.requestOk(...request);
            return runPass();
        });
        return owner.request('POST', `/records/${draft.id}/publish`, options);
    }

    function buildDowngradeRequest() {
        return ['POST', `/dev/users/${owner.user.id}/tier`, { tier: 'free' }];
    }

    it.each([
        ['the title', () => ['PATCH', `/records/${draft.id}`, { title: 'Edited' }]],
        ['the order', () => ['PATCH', `/records/${draft.id}`, { itemIds: itemIds.toReversed() }]],
        ['a note', () => ['PATCH', `/items/${itemIds[0]}`, { text: 'Edited' }]],
        ['the item count', () => ['DELETE', `/items/${itemIds[1]}`]],
    ])('refuses the publishing if it changes %s', async (name, buildRequest) => {
        expect((await publishAroundRequest(buildRequest())).body.code).toBe('draft-changed');
    });

    it('refuses a permanent link if it ends Pro', async () => {
        const reply = await publishAroundRequest(buildDowngradeRequest(), { permanent: true });

        expect(reply.body.code).toBe('pro-required');
    });

    it('gives a Free link if it ends Pro', async () => {
        await publishAroundRequest(buildDowngradeRequest());

        const record = await owner.requestOk('GET', `/records/${draft.id}`);
        expect(record).toMatchObject({ status: 'published', branding: true });
    });
});

it('keeps a draft locked against edits while it is being signed', async () => {
    const { draft, replyPromise, resume } = await startPausedPublish(
        owner,
        server.installation.environment.DATABASE_URL,
    );
    onTestFinished(() => Promise.all([resume(), replyPromise]));

    const lockAttempt = server.runQuery('SELECT 1 FROM records WHERE id = $1 FOR UPDATE NOWAIT', [draft.id]);

    await expect(lockAttempt).rejects.toMatchObject({ code: LOCK_NOT_AVAILABLE });
});
