import { findItemViolation } from '@waxmark/core';
import { Mutex } from 'async-mutex';

import { AppError, convertToAppError } from '../../app-error.js';

/** Returns the actions that add photos, recordings and library files to a draft. */
export function createMediaActions({ draftStore, editing, itemFiles, device, getTier }) {
    // A photo is decoded at full size, so attachments are prepared one at a time.
    const attachmentMutex = new Mutex();

    /**
     * The row that names the cache file is saved first, so that the next launch can finish after a kill. A full disk
     * rejects only at the end: moving needs no space, and the upload can still secure the capture.
     */
    async function storeCapture(itemId) {
        await draftStore.saveIfPossible();
        await itemFiles.prepareCapture(itemId);
        await draftStore.save();
    }

    async function addLivePhoto(recordId, { ticket, uri }) {
        let itemId;
        try {
            itemId = editing.appendItem(recordId, {
                kind: 'photo',
                stage: 'preparing',
                ticketId: ticket.id,
                sourceUri: uri,
            });
        } catch (error) {
            await device.files.deleteTemporaryFile(uri);
            throw error;
        }
        await storeCapture(itemId);
        return itemId;
    }

    async function startRecording(recordId, { kind, ticket }) {
        const violation = findItemViolation({ kind }, getTier());
        if (violation) {
            throw new AppError(violation);
        }
        return editing.addItem(recordId, { kind, stage: 'recording', ticketId: ticket.id });
    }

    async function finishRecording(itemId, { uri, durationSec }) {
        if (!draftStore.getItem(itemId)) {
            await device.files.deleteTemporaryFile(uri);
            return;
        }
        draftStore.updateItem(itemId, { stage: 'preparing', sourceUri: uri, durationSec });
        await storeCapture(itemId);
    }

    /** Returns `{ refusals }`, with `{ assetIndex, code, message }` for each of `assets` that was left out. */
    async function attachAssets(recordId, assets) {
        const refusals = [];
        const addRefusal = (assetIndex, error) => {
            const { code, message } = convertToAppError(error, device.crashReports);
            refusals.push({ assetIndex, code, message });
        };

        const itemIdsByAssetIndex = new Map();
        for (const [assetIndex, { uri, type, width, height }] of assets.entries()) {
            try {
                // The kind is provisional until the bytes have been read.
                const kind = type === 'video' ? 'video' : 'photo';
                const fields = { kind, stage: 'preparing', sourceUri: uri, sourceSize: { width, height } };
                itemIdsByAssetIndex.set(assetIndex, editing.appendItem(recordId, fields));
            } catch (error) {
                addRefusal(assetIndex, error);
                await device.files.deleteTemporaryFile(uri);
            }
        }
        await draftStore.saveIfPossible();

        for (const [assetIndex, itemId] of itemIdsByAssetIndex) {
            try {
                await attachmentMutex.runExclusive(() => itemFiles.prepareItem(itemId));
            } catch (error) {
                if (draftStore.getItem(itemId)) {
                    addRefusal(assetIndex, error);
                    await editing.removeItem(itemId);
                }
            }
        }
        return { refusals: refusals.sort((first, second) => first.assetIndex - second.assetIndex) };
    }

    return { addLivePhoto, startRecording, finishRecording, attachAssets };
}
