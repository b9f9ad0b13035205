// Unpacks, edits and repacks evidence ZIPs. `files` is an object from entry names to contents.
import { createPrivateKey, createPublicKey, generateKeyPairSync, hash, sign } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { deriveSlug, getArchivePaths } from '@waxmark/core';
import { exportPublicKey } from '@waxmark/server/src/cryptography/signing-key.js';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';

/** Returns the files of the evidence ZIP of a record from sealTestRecord. */
export function buildArchiveFiles({ seal, items }) {
    const files = {
        'manifest.json': seal.manifest,
        'statement.json': seal.statement,
        'statement.sig': Buffer.from(seal.signature, 'hex'),
        'public-key.pem': 'never read',
        'README.txt': 'never read',
        SHA256SUMS: 'never read',
    };
    for (const item of items) {
        const { itemPath, previewPath } = getArchivePaths(item);
        files[itemPath] = item.content;
        if (previewPath) {
            files[previewPath] = `preview ${item.content}`;
        }
    }
    return files;
}

export async function unpackZip(zip) {
    const files = {};
    for (const entry of await new ZipReader(new Uint8ArrayReader(new Uint8Array(zip))).getEntries()) {
        files[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
    }
    return files;
}

/** Compresses by default, as Finder and Explorer do. `options` are those of zip.js's ZipWriter. */
export async function packZip(files, options) {
    const writer = new ZipWriter(new Uint8ArrayWriter(), options);
    for (const [name, content] of Object.entries(files)) {
        await writer.add(
            name,
            name.endsWith('/') ? undefined : new Uint8ArrayReader(new Uint8Array(Buffer.from(content))),
        );
    }
    return Buffer.from(await writer.close());
}

export function renameFiles(files, getName) {
    return Object.fromEntries(Object.entries(files).map(([name, content]) => [getName(name), content]));
}

export async function readServerKey(server) {
    return createPrivateKey(await readFile(server.settings.sealKeyFile));
}

/** Changes the title and seals the files again under `privateKey`, by default a new key. Returns `{ zip, slug }`. */
export async function forgeZip(files, privateKey = generateKeyPairSync('ed25519').privateKey) {
    const publicKey = exportPublicKey(privateKey);
    const manifest = JSON.stringify({ ...JSON.parse(files['manifest.json']), title: 'Forged title' });
    const statement = JSON.stringify({
        ...JSON.parse(files['statement.json']),
        publicKey,
        sealHash: hash('sha256', manifest),
    });
    const zip = await packZip({
        ...files,
        'manifest.json': manifest,
        'statement.json': statement,
        'statement.sig': sign(null, Buffer.from(statement), privateKey),
        'public-key.pem': createPublicKey(privateKey).export({ type: 'spki', format: 'pem' }),
    });
    return { zip, slug: deriveSlug(statement) };
}
