import { formatUtcDateTime } from '@waxmark/core';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { DAY_SEC, listMails, setTier } from '../../support/accounts.js';
import { createFrozenClock } from '../../support/frozen-clock.js';
import { startTestServer } from '../../support/test-server.js';
import { useTestServer } from '../../support/use-test-server.js';

describe('the expiry reminder', () => {
    const server = useTestServer({ clock: createFrozenClock() });
    let owner;
    beforeEach(async () => {
        owner = await server.createUser('free');
    });
    const publishRecord = (title) => owner.publishRecord({ title, items: [{ text: 'A note' }] });
    const listReminders = () => listMails(server, owner.user.email);

    it('is sent seven days before a link expires, and no sooner', async () => {
        await publishRecord();

        await server.advanceClock(83 * DAY_SEC - 1);
        expect(listReminders()).toEqual([]);
        await server.advanceClock(1);
        expect(listReminders()).toMatchObject([{ subject: 'Waxmark: A link of yours expires soon' }]);
    });

    it('names the record and its expiry, but not its link', async () => {
        const { expiresAt, slug } = await publishRecord('Move-out, Flat 4B');

        await server.advanceClock(83 * DAY_SEC);

        const [{ text, html }] = listReminders();
        expect(text).toContain(`Move-out, Flat 4B\n  Expires ${formatUtcDateTime(expiresAt)}`);
        expect(text + html).not.toContain(slug);
    });

    it('keeps markup in a title as text', async () => {
        await publishRecord('<img src=x> & <b>bold</b>');

        await server.advanceClock(83 * DAY_SEC);

        expect(listReminders()[0].html).toContain('&lt;img src=x&gt; &amp; &lt;b&gt;bold&lt;/b&gt;');
    });

    it('is sent once for a link', async () => {
        await publishRecord();
        await server.advanceClock(83 * DAY_SEC);

        await server.advanceClock(2 * DAY_SEC);

        expect(listReminders()).toHaveLength(1);
    });

    it('lists several links in one message', async () => {
        await publishRecord('First delivery');
        await publishRecord('Second delivery');

        await server.advanceClock(83 * DAY_SEC);

        expect(listReminders()).toMatchObject([{ subject: 'Waxmark: 2 of your links expire soon' }]);
    });

    it('waits a day after the previous message', async () => {
        await publishRecord('First delivery');
        await server.advanceClock(60);
        await publishRecord('Second delivery');
        await server.advanceClock(83 * DAY_SEC - 60);

        await server.advanceClock(DAY_SEC - 1);
        expect(listReminders()).toHaveLength(1);
        await server.advanceClock(1);
        expect(listReminders().map(({ text }) => text.match(/\w+ delivery/g))).toEqual([
            ['Second delivery'],
            ['First delivery'],
        ]);
    });

    it('is sent again when an upgrade has moved the expiry', async () => {
        await publishRecord();
        await server.advanceClock(83 * DAY_SEC);
        await setTier(owner, 'pro');

        await server.advanceClock(358 * DAY_SEC);

        expect(listReminders()).toHaveLength(2);
    });

    it('is not sent for a deleted record', async () => {
        const { id } = await publishRecord();
        await owner.requestOk('DELETE', `/records/${id}`);

        await server.advanceClock(83 * DAY_SEC);

        expect(listReminders()).toEqual([]);
    });

    it('is sent once when two servers run their jobs together', async () => {
        await publishRecord();
        const otherServer = await startTestServer({ installation: server.installation, clock: server.clock });
        onTestFinished(() => otherServer.close());
        server.clock.advanceTime(83 * DAY_SEC * 1000);

        await Promise.all([server.advanceClock(0), otherServer.advanceClock(0)]);

        expect([...listReminders(), ...listMails(otherServer, owner.user.email)]).toHaveLength(1);
    });
});
