import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';

/** Returns the bytes of the record's `zip` or `pdf`, downloaded through its owner's check. */
export async function downloadExport(owner, recordId, format) {
    const { downloads } = await owner.requestOk('POST', `/records/${recordId}/check`);
    const response = await owner.fetch(downloads[format]);
    if (!response.ok) {
        throw new Error(`The ${format} download returned ${response.status}: ${await response.text()}`);
    }
    return new Uint8Array(await response.arrayBuffer());
}

export async function extractZip(zipBytes, outputDirectory) {
    for (const entry of await new ZipReader(new Uint8ArrayReader(zipBytes)).getEntries()) {
        const file = path.join(outputDirectory, entry.filename);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, await entry.getData(new Uint8ArrayWriter(), { checkSignature: true }));
    }
}
