import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { Injectable } from '@nestjs/common';

import { identifyMedia } from './identify-media.js';

@Injectable()
export class MediaInspectorService {
    /** Returns `{ mimeType, durationSec, width, height, preview }`, or `{ failureReason }`. */
    async inspectFile(filePath, { kind, contentHash }) {
        const hasher = createHash('sha256');
        await pipeline(createReadStream(filePath), hasher);
        if (hasher.digest('hex') !== contentHash) {
            return { failureReason: 'hash-mismatch' };
        }
        return identifyMedia(filePath, kind).catch(() => ({ failureReason: 'damaged-file' }));
    }
}
