// Distinguishes a failed download from a changed file. Only the latter is hashed, because a mismatch gives TAMPERED.

const FILE_TYPE_PATTERN = /^(image\/|audio\/|video\/|application\/octet-stream)/i;

/** Every preview is a JPEG, which ends with this marker (ITU-T T.81, table B.1). */
const JPEG_END_MARKER = [0xff, 0xd9];

export const TRAILING_BYTE_COUNT = JPEG_END_MARKER.length;

/** Returns false if `contentType` is that of a page, such as a proxy's error message or a network's sign-in form. */
export function isFileType(contentType) {
    return contentType === null || FILE_TYPE_PATTERN.test(contentType);
}

/**
 * Returns whether a response with `status` delivered a whole file. `trailingBytes` are the last TRAILING_BYTE_COUNT
 * bytes of its body. `sealedBytes` is an original's sealed size, and null for a preview, whose size is not sealed.
 */
export function isDownloadComplete({ status, getHeader, receivedBytes, trailingBytes, sealedBytes }) {
    if (status !== 200 || receivedBytes === 0) {
        return false;
    }
    const contentLength = getHeader('Content-Length');
    if (contentLength !== null && getHeader('Content-Encoding') === null) {
        return receivedBytes >= Number(contentLength);
    }
    // Without the body's length, a dropped connection can look like its end (RFC 9112, section 6.3).
    return sealedBytes === null
        ? JPEG_END_MARKER.every((byte, index) => byte === trailingBytes[index])
        : receivedBytes >= sealedBytes;
}
