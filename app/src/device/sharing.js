import Clipboard from '@react-native-clipboard/clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { deleteIfPresent, DOWNLOAD_DIRECTORY, ensureDirectory } from './directories.js';
import { detectFullStorage } from './storage-space.js';

let downloadAbortController;

async function shareLink({ url, title }) {
    // Android ignores `url`, and iOS would send the link twice if it had both.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url, title }, { subject: title });
}

async function copyText(text) {
    Clipboard.setString(text);
}

/**
 * Downloads `url` and opens the share sheet for it. The file stays until the next download, launch or
 * deleteDownloads, because on Android the receiving app may read it after the sheet has closed. A cancelled download
 * resolves without opening the sheet.
 */
async function shareDownload({ url, fileName, mimeType }) {
    await deleteDownloads();
    downloadAbortController = new AbortController();
    const { signal } = downloadAbortController;
    try {
        const file = await detectFullStorage(() => {
            ensureDirectory(DOWNLOAD_DIRECTORY);
            return File.downloadFileAsync(url, new File(DOWNLOAD_DIRECTORY, fileName), { signal });
        });
        if (!signal.aborted) {
            await shareAsync(file.uri, { mimeType });
        }
    } catch (error) {
        if (!signal.aborted) {
            await deleteDownloads();
            throw error;
        }
    }
}

/** Also cancels a running download, whose share sheet would otherwise open after a deletion or for the next account. */
async function deleteDownloads() {
    downloadAbortController?.abort();
    deleteIfPresent(DOWNLOAD_DIRECTORY);
}

export const sharing = { shareLink, copyText, shareDownload, deleteDownloads };
