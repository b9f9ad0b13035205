import { writeFile } from 'node:fs/promises';

import { createPhoto } from '@waxmark/test/support/photos.js';
import { useTestServer } from '@waxmark/test/support/use-test-server.js';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

describe('an owner’s files', () => {
    const server = useTestServer();
    let owner;
    let content;
    let item;

    beforeEach(async () => {
        owner = await server.createUser();
        content = await createPhoto();
        item = await owner.addFile((await owner.createDraft()).id, { content });
    });

    it('gives a small square thumbnail', async () => {
        const response = await owner.fetch(item.thumbnailUrl);

        expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ width: 240, height: 240 });
    });

    it('makes no thumbnail from a swapped preview', async () => {
        await writeFile((await server.getStoredPaths(item.id)).preview, await createPhoto());

        expect((await owner.fetch(item.thumbnailUrl)).status).toBe(409);
    });

    it('gives a draft’s original to a second phone', async () => {
        const response = await owner.fetch(item.originalUrl);

        expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
    });

    it('gives no unchecked original of a published record', async () => {
        await owner.requestOk('POST', `/records/${item.recordId}/publish`);

        expect((await owner.fetch(item.originalUrl)).status).toBe(404);
    });
});
