import { Readable } from 'node:stream';

import yazl from 'yazl';

/**
 * Returns a stream of the ZIP of `entries` (see listArchiveEntries). `streamObject(entry)` yields the chunks of a stored
 * object. If it throws, the stream fails before the central directory, so the partial download is not a valid ZIP.
 */
export function createZipStream(entries, { modifiedAt, streamObject }) {
    const zipFile = new yazl.ZipFile();
    const { outputStream } = zipFile;
    let activeSource;
    zipFile.on('error', (error) => outputStream.destroy(error));
    outputStream.on('close', () => activeSource?.destroy());

    // The media is already compressed.
    const options = { mtime: modifiedAt, compress: false };
    for (const entry of entries) {
        if (entry.content) {
            zipFile.addBuffer(entry.content, entry.path, options);
        } else {
            zipFile.addReadStreamLazy(entry.path, options, (callback) => {
                activeSource = Readable.from(streamObject(entry), { objectMode: false });
                activeSource.on('error', (error) => outputStream.destroy(error));
                callback(null, activeSource);
            });
        }
    }
    // yazl switches to ZIP64 by itself for whatever lies past 4 GB.
    zipFile.end();
    return outputStream;
}
