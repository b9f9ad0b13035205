import { hashBytes } from '@waxmark/core';

import { isDownloadComplete, isFileType, TRAILING_BYTE_COUNT } from './download-checks.js';

/**
 * Loads and hashes the remaining previews of a LinkSession for the browser's own Print command. The page is captured
 * as soon as the `beforeprint` handlers return, so the requests must be synchronous and the images `data:` URLs.
 */
export function loadPreviewsForPrint(session) {
    for (const position of session.listUnloadedPreviews()) {
        const { previewUrl, preview } = session.getItem(position);
        const bytes = downloadPreviewSync(previewUrl);
        if (!bytes) {
            return;
        }
        if (session.applyHash(position, 'preview', hashBytes(bytes))) {
            const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
            session.setPreviewUrl(position, `data:${preview.mimeType};base64,${btoa(binaryText)}`);
        }
    }
}

/** Returns the bytes at `url`, or null if the download failed. */
function downloadPreviewSync(url) {
    const request = new XMLHttpRequest();
    request.open('GET', url, false);
    // A synchronous request can only return text. This charset maps each byte to the low byte of one code unit.
    request.overrideMimeType('text/plain; charset=x-user-defined');
    try {
        request.send();
    } catch {
        return null;
    }
    const bytes = Uint8Array.from(request.responseText, (character) => character.charCodeAt(0));
    const isComplete = isDownloadComplete({
        status: request.status,
        getHeader: (name) => request.getResponseHeader(name),
        receivedBytes: bytes.length,
        trailingBytes: bytes.subarray(-TRAILING_BYTE_COUNT),
        sealedBytes: null,
    });
    return isComplete && isFileType(request.getResponseHeader('Content-Type')) ? bytes : null;
}
