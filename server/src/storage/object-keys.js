export const MARKER_KEY = 'waxmark-store-marker';

const UUID = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const UPLOAD_KEY_PATTERN = new RegExp(
    `^(staging|originals|previews)/../${UUID}_(?<uploadId>${UUID})(_[0-9]+-[0-9]+)?$`,
);

/** Returns the keys of everything that one upload can leave in the store. */
export function getUploadKeys({ recordId, uploadId }) {
    // The prefix spreads objects over 256 directories. It comes from `uploadId` because clients choose `recordId`.
    const name = `${uploadId.slice(0, 2)}/${recordId}_${uploadId}`;
    return { stagingKey: `staging/${name}`, storageKey: `originals/${name}`, previewKey: `previews/${name}` };
}

/** Returns the `uploadId` in a key of getUploadKeys, or in the key of a staged segment. Returns null for any other. */
export function parseUploadId(key) {
    return UPLOAD_KEY_PATTERN.exec(key)?.groups.uploadId ?? null;
}
