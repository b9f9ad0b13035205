import { Readable } from 'node:stream';

import { hashText } from '@waxmark/core';
import { expect, it } from 'vitest';

import { SealMismatchError, VerifiedObjectsService } from './verified-objects.service.js';

it('withholds the last chunk of an object that does not match its hash', async () => {
    const store = { openObject: () => ({ stream: Readable.from([Buffer.from('first '), Buffer.from('edited')]) }) };
    let receivedText = '';
    async function readChunks() {
        for await (const chunk of new VerifiedObjectsService(store).streamObject('key', hashText('first last'))) {
            receivedText += chunk;
        }
    }

    await expect(readChunks()).rejects.toThrow(SealMismatchError);

    expect(receivedText).toBe('first ');
});
