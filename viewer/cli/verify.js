// Usage: npm run verify -- [FILE.zip] LINK [--key HEX] [--file FILE]
import path from 'node:path';

import { canShowRecord, HEX_256_PATTERN, parseLink } from '@waxmark/core';
import { findItemsByHash } from '@waxmark/core/check-archive';
import { Command, CommanderError, InvalidArgumentError } from 'commander';

import { checkZip } from '../src/archive/check-zip.js';
import { hashFile } from '../src/archive/hash-file.js';
import { fetchTrustedKeys } from '../src/link/link-api.js';
import { checkLink } from './check-link.js';
import { createNativeHasher, readOpenFile } from './files.js';
import { createProgressReporter } from './progress.js';
import { formatFailure, formatMatches, formatResult } from './report.js';

const EXIT_CODES = { sealed: 0, tampered: 1, unverifiable: 2 };

const program = new Command('npm run verify --')
    .usage('[FILE.zip] LINK [options]')
    .description(
        'Checks a link, or a record’s ZIP against its link. Exits 0 for sealed, 1 for tampered, 2 for could not check.',
    )
    .argument('<LINK...>')
    .option('--key <HEX>', 'trust this public key, and not those that the link’s server publishes (repeatable)', addKey)
    .option('--file <FILE>', 'also say which item of the record this file is')
    .showHelpAfterError()
    .exitOverride()
    .action(verifyRecord);

async function verifyRecord(operands, options) {
    const linkText = operands.findLast(parseLink);
    const [zipPath, ...extraOperands] = operands.filter((operand) => operand !== linkText);
    if (!linkText || extraOperands.length > 0) {
        program.error('error: give one link, which ends in /v/ and 22 letters and digits, and at most one ZIP');
    }
    const link = parseLink(linkText);
    const looseFileHash = options.file && (await hashLooseFile(options.file));
    const trustedKeys = options.key ?? (await fetchPublishedKeys(link.origin));

    const { onProgress, clearProgress } = createProgressReporter();
    const checkOptions = { ...link, trustedKeys, onProgress, createHasher: createNativeHasher };
    const check = zipPath ? checkZipFile(zipPath, checkOptions) : checkLink(checkOptions);
    const result = await check.finally(clearProgress);

    const keySource = options.key ? 'given with --key' : `published by ${link.origin}`;
    console.log(formatResult(result, { keySource, isZip: Boolean(zipPath) }));
    if (looseFileHash && canShowRecord(result)) {
        console.log(`\n${formatMatches(findItemsByHash(result.sealed, looseFileHash))}`);
    }
    process.exitCode = EXIT_CODES[result.verdict];
}

function checkZipFile(zipPath, options) {
    return readOpenFile(resolvePath(zipPath), (file) => checkZip({ file, ...options }));
}

function hashLooseFile(filePath) {
    return readOpenFile(resolvePath(filePath), (file) => hashFile(file, createNativeHasher()));
}

async function fetchPublishedKeys(origin) {
    try {
        return await fetchTrustedKeys(origin);
    } catch (error) {
        throw new Error(
            `${origin} couldn’t be reached for its signing keys. If you have its key, give it with --key.`,
            {
                cause: error,
            },
        );
    }
}

function addKey(text, previousKeys = []) {
    const key = text.replace(/[\s:"]/g, '').toLowerCase();
    if (!HEX_256_PATTERN.test(key)) {
        throw new InvalidArgumentError('A key is 64 hexadecimal digits.');
    }
    return [...previousKeys, key];
}

/** npm runs scripts in the project's root, and puts the directory that the user was in into INIT_CWD. */
function resolvePath(filePath) {
    return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

// Node and Commander both exit with 1 on an error, which here would mean tampered.
process.on('uncaughtException', (error) => {
    console.error(formatFailure(error.message));
    process.exit(EXIT_CODES.unverifiable);
});

try {
    await program.parseAsync();
} catch (error) {
    if (!(error instanceof CommanderError)) {
        throw error;
    }
    process.exitCode = error.exitCode === 0 ? 0 : EXIT_CODES.unverifiable;
}
