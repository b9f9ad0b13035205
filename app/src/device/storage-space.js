import { MEGABYTE } from '@waxmark/core';
import { Paths } from 'expo-file-system';

import { StorageFullError } from './device-errors.js';

/** Both systems start to refuse writes before the free space reaches zero. */
const RESERVED_BYTES = 100 * MEGABYTE;

export function getUsableBytes() {
    return Math.max(0, Paths.availableDiskSpace - RESERVED_BYTES);
}

/**
 * Returns the result of `write()`. If it fails on a full disk, throws a StorageFullError. No library gives that
 * failure a code, and iOS translates its message, so the free space decides too.
 */
export async function detectFullStorage(write) {
    try {
        return await write();
    } catch (error) {
        const isFull = /ENOSPC|No space left/.test(error.message) || getUsableBytes() === 0;
        throw isFull ? new StorageFullError({ cause: error }) : error;
    }
}
