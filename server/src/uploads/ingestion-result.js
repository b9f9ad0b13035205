// `media` is the result of MediaInspectorService.inspectFile.
import { hash } from 'node:crypto';

import { findHashDowngradeReason, findItemViolation } from '@waxmark/core';

import { getUploadKeys } from '../storage/object-keys.js';

export function findFailureReason({ kind, bytes }, media, tier) {
    return media.failureReason ?? findItemViolation({ kind, bytes, durationSec: media.durationSec }, tier)?.code;
}

export function buildDoneColumns(item, { mimeType, durationSec, width, height, preview }) {
    const { storageKey, previewKey } = getUploadKeys(item);
    const downgradeReason = item.origin === 'live' && findHashDowngradeReason({ ...item, durationSec });
    return {
        uploadState: 'done',
        storageKey,
        mimeType,
        durationSec,
        width,
        height,
        ...(preview && {
            previewKey,
            previewHash: hash('sha256', preview.content),
            previewWidth: preview.width,
            previewHeight: preview.height,
        }),
        ...(downgradeReason && { origin: 'attached', serverCapturedAt: null, downgradeReason }),
    };
}
