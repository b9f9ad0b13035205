import { AppError } from '../../app-error.js';
import { StorageFullError } from '../../device/device-errors.js';
import { ignoreNotFound } from '../../network/request-error.js';
import { CHECK_INCONCLUSIVE } from './record-checks.js';
import { listRecoverableItems, recoverFiles } from './recover-files.js';

const EXPORT_FORMATS = {
    zip: { baseName: 'evidence', mimeType: 'application/zip' },
    pdf: { baseName: 'report', mimeType: 'application/pdf' },
};

const NOT_SEALED = { code: 'not-sealed', message: 'This record no longer matches its seal, so it can’t be exported.' };
const DOWNLOAD_FAILED = {
    code: 'download-failed',
    message: 'The download didn’t finish. Check your connection and try again.',
};

/** Returns the actions on a published or expired record. Each needs a connection. */
export function createRecordActions({ api, device, draftStore, recordsCache, recordChecks }) {
    async function checkRecord(recordId) {
        const url = recordsCache.findCachedRecord(recordId)?.url ?? (await api.getRecord(recordId)).url;
        const result = await recordChecks.checkRecord(recordId, url);
        return { ...result, hasLocalFiles: listRecoverableItems(draftStore, recordId).length > 0 };
    }

    /** Opens the share sheet for the record's `zip` or `pdf`. A download address comes only from a fresh check. */
    async function shareExport(recordId, format) {
        const { verdict, downloads, sealed } = await checkRecord(recordId);
        if (!downloads) {
            throw new AppError(verdict === 'tampered' ? NOT_SEALED : CHECK_INCONCLUSIVE);
        }
        const { baseName, mimeType } = EXPORT_FORMATS[format];
        const fileName = `${baseName}-${sealed.sealHash.slice(0, 12)}.${format}`;
        try {
            await device.sharing.shareDownload({ url: downloads[format], fileName, mimeType });
        } catch (error) {
            throw error instanceof StorageFullError ? error : new AppError(DOWNLOAD_FAILED, { cause: error });
        }
    }

    async function deleteRecord(recordId) {
        await api.deleteRecord(recordId).catch(ignoreNotFound);
        await recordsCache.removeRecord(recordId);
        await draftStore.wipeDraft(recordId);
        await recordChecks.removeFingerprint(recordId);
        await device.sharing.deleteDownloads();
    }

    return {
        checkRecord,
        shareExport,
        deleteRecord,
        recoverFiles: (recordId) => recoverFiles({ draftStore, recordChecks, device }, recordId),
    };
}
