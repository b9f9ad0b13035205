// The entry point of MediaInspectorService's child processes.
import { createHash } from 'node:crypto';
import { closeSync, openSync } from 'node:fs';

import workerpool from 'workerpool';

import { scanFileSync } from '../storage/scan-file.js';
import { identifyMedia } from './identify-media.js';
import { createPreview } from './photo.js';

function hashFile(filePath) {
    const hasher = createHash('sha256');
    const fileDescriptor = openSync(filePath);
    try {
        const bytes = scanFileSync(fileDescriptor, (chunk) => hasher.update(chunk));
        return { bytes, hash: hasher.digest('hex') };
    } finally {
        closeSync(fileDescriptor);
    }
}

workerpool.worker({ hashFile, identifyMedia, createPreview });
