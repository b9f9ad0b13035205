import { recordDevEvent } from './dev-state.js';
import { fetchBlob } from './files.js';
import { showToast } from './toast.js';

export const browserSharing = {
    async shareLink({ url, title }) {
        recordDevEvent({ type: 'share-link', url, title });
        showToast('A phone opens its share sheet with this link.', url);
    },
    async copyText(text) {
        recordDevEvent({ type: 'copy', text });
        await navigator.clipboard.writeText(text);
    },
    async shareDownload({ url, fileName }) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(await fetchBlob(url));
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
        recordDevEvent({ type: 'share-download', url, fileName });
    },
    // The browser keeps no copy of a download.
    async deleteDownloads() {},
};
