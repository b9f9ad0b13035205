// The entry names of an evidence ZIP. They are derived from the sealed documents alone.

export const ARCHIVE_DOCUMENTS = {
    manifest: 'manifest.json',
    statement: 'statement.json',
    signature: 'statement.sig',
    publicKey: 'public-key.pem',
    checksums: 'SHA256SUMS',
    readme: 'README.txt',
};

// Part of the released format: a changed extension would make earlier ZIPs fail their check.
const FILE_EXTENSIONS = new Map([
    ['image/jpeg', 'jpg'],
    ['image/png', 'png'],
    ['image/webp', 'webp'],
    ['audio/mp4', 'm4a'],
    ['audio/webm', 'webm'],
    ['video/mp4', 'mp4'],
    ['video/quicktime', 'mov'],
    ['video/webm', 'webm'],
    ['text/plain', 'txt'],
]);

/** Example: `001.jpg`. Also the file name of a downloaded original. */
export function getItemFileName({ position, mimeType }) {
    return `${String(position + 1).padStart(3, '0')}.${FILE_EXTENSIONS.get(mimeType) ?? 'bin'}`;
}

/** Returns `{ itemPath, previewPath }` for a sealed item. `previewPath` is null if it has no preview. */
export function getArchivePaths({ position, mimeType, preview }) {
    return {
        itemPath: `items/${getItemFileName({ position, mimeType })}`,
        previewPath: preview ? `previews/${getItemFileName({ position, mimeType: preview.mimeType })}` : null,
    };
}
