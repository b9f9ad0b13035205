// Reads an evidence ZIP for the offline verifier and the terminal verifier.
import { MEGABYTE } from '@waxmark/core';
import { checkArchive, CorruptEntryError } from '@waxmark/core/check-archive';
import * as zip from '@zip.js/zip.js/lib/zip-core-native.js';

// Each read of a File is a round trip to the browser process. A saved page has no worker script to load.
zip.configure({ chunkSize: 2 * MEGABYTE, useWebWorkers: false });

/** A full record has 206 files, and Finder adds one more for each. */
const MAX_ENTRY_COUNT = 5000;

const MESSAGES = {
    notZip: 'This file isn’t a ZIP. Choose the ZIP from “Originals and proof”. If it was unpacked into a folder, zip that folder again.',
    incomplete:
        'This ZIP is incomplete or damaged, so it can’t be checked. Its download may have stopped early. Get it again.',
    notRecord: 'This ZIP holds no sealed record. Choose the ZIP from “Originals and proof”.',
    encrypted: 'This ZIP is locked with a password. Unpack it, and zip it again without one.',
    unsupported:
        'This ZIP is packed in a way that this check can’t read. Unpack it, and zip it again with the usual settings.',
    ambiguous:
        'Different programs would unpack different files from this ZIP, so it can’t be checked. Ask for a fresh copy.',
    tooManyEntries: `This ZIP holds over ${MAX_ENTRY_COUNT} files, far more than any record. Choose the ZIP from “Originals and proof”.`,
    unreadable: 'The file couldn’t be read. Make sure that it is still there, and choose it again.',
};

/** Errors that say nothing about whether the record was changed. */
const MESSAGES_BY_ZIP_ERROR = {
    [zip.ERR_ENCRYPTED]: MESSAGES.encrypted,
    [zip.ERR_ENCRYPTED_CENTRAL_DIRECTORY]: MESSAGES.encrypted,
    [zip.ERR_UNSUPPORTED_ENCRYPTION]: MESSAGES.encrypted,
    [zip.ERR_UNSUPPORTED_COMPRESSION]: MESSAGES.unsupported,
    [zip.ERR_SPLIT_ZIP_FILE]: MESSAGES.unsupported,
    [zip.ERR_AMBIGUOUS_ARCHIVE]: MESSAGES.ambiguous,
};

/** Only these mark an entry as corrupt. An unexpected error must not give the verdict `tampered`. */
const CORRUPT_ENTRY_ERRORS = [
    zip.ERR_AMBIGUOUS_ARCHIVE,
    zip.ERR_ENTRY_DATA_OUT_OF_BOUNDS,
    zip.ERR_INVALID_COMPRESSED_DATA,
    zip.ERR_INVALID_CRC32,
    zip.ERR_INVALID_UNCOMPRESSED_SIZE,
    zip.ERR_LOCAL_FILE_HEADER_NOT_FOUND,
    zip.ERR_OVERLAPPING_ENTRY,
];

/** With any of these, another program could unpack files that the central directory does not list. */
const HIDDEN_ENTRY_WARNINGS = [
    zip.WARNING_PREPENDED_CENTRAL_DIRECTORY,
    zip.WARNING_PREPENDED_DATA,
    zip.WARNING_TRAILING_CENTRAL_DIRECTORY_DATA,
];

/** The ZIP gets no verdict. `message` is for the user. */
export class UncheckableZipError extends Error {}

/**
 * Returns the result of core's checkArchive for `file`, or rejects with an UncheckableZipError. `file` is
 * `{ size, readRange(offset, length) }`, and is read one chunk at a time. `options` are passed to checkArchive.
 */
export async function checkZip({ file, signal, ...options }) {
    const entries = await listEntries(new RangeReader(file), signal);
    const result = await checkArchive({ entries, ...options });
    if (!result) {
        throw new UncheckableZipError(MESSAGES.notRecord);
    }
    return result;
}

class RangeReader extends zip.Reader {
    constructor(file) {
        super();
        this.file = file;
        this.size = file.size;
    }

    async readUint8Array(offset, length) {
        try {
            return await this.file.readRange(offset, Math.max(0, Math.min(length, this.size - offset)));
        } catch (error) {
            throw new UncheckableZipError(MESSAGES.unreadable, { cause: error });
        }
    }
}

async function listEntries(rangeReader, signal) {
    // Nothing is written to disk, so an unsafe name is harmless here. checkArchive reports it as an added file.
    const options = { filenameValidation: 'tolerant', checkLocalFilename: true, signal };
    const zipReader = new zip.ZipReader(rangeReader, options);
    const entries = [];
    try {
        for await (const entry of zipReader.getEntriesGenerator()) {
            if (entries.length === MAX_ENTRY_COUNT) {
                throw new UncheckableZipError(MESSAGES.tooManyEntries);
            }
            entries.push({
                name: entry.filename,
                bytes: entry.uncompressedSize,
                read: (onChunk) => readEntry(entry, onChunk),
            });
        }
    } catch (error) {
        if (error instanceof UncheckableZipError) {
            throw error;
        }
        const defaultMessage = (await hasZipSignature(rangeReader)) ? MESSAGES.incomplete : MESSAGES.notZip;
        throw new UncheckableZipError(MESSAGES_BY_ZIP_ERROR[error.message] ?? defaultMessage, { cause: error });
    }
    if (zipReader.warnings?.some(({ reason }) => HIDDEN_ENTRY_WARNINGS.includes(reason))) {
        throw new UncheckableZipError(MESSAGES.ambiguous);
    }
    return entries;
}

async function readEntry(entry, onChunk) {
    if (entry.directory) {
        throw new CorruptEntryError('The entry is marked as a directory.');
    }
    try {
        await entry.getData(new WritableStream({ write: (chunk) => onChunk(chunk) }));
    } catch (error) {
        if (CORRUPT_ENTRY_ERRORS.includes(error.message)) {
            throw new CorruptEntryError(error.message);
        }
        const message = MESSAGES_BY_ZIP_ERROR[error.message];
        throw message ? new UncheckableZipError(message, { cause: error }) : error;
    }
}

async function hasZipSignature(rangeReader) {
    return String.fromCharCode(...(await rangeReader.readUint8Array(0, 2))) === 'PK';
}
