import { describeDowngrade, describeFailure, findHashDowngradeReason } from '@waxmark/core';

import { isItemDone, isItemFailed } from './draft-model.js';

/** Returns `live` or `attached` once that is certain, and `pending` while the server can still decide either way. */
export function getItemOrigin({ ticketId, server }) {
    if (!server) {
        return ticketId ? 'pending' : 'attached';
    }
    if (server.origin === 'attached' || server.uploadState === 'done') {
        return server.origin;
    }
    if (!server.hashReceivedAt) {
        return 'pending';
    }
    // The server measures the duration after the upload, so until then only a duration of zero is safe to assume.
    const possibleDowngradeReason = findHashDowngradeReason({
        serverCapturedAt: new Date(server.serverCapturedAt),
        hashReceivedAt: new Date(server.hashReceivedAt),
        durationSec: 0,
    });
    return possibleDowngradeReason ? 'pending' : 'live';
}

export function getDowngradeMessage({ server }) {
    return server?.downgradeReason ? describeDowngrade(server.downgradeReason) : null;
}

/**
 * Returns `{ source, thumbnailSource }`: the local file if there is one, or else the server's copy. `localVideoUri` is
 * set for a video whose thumbnail needs no download.
 */
export function getItemSources({ kind, fileName, server }, { api, device }) {
    const localSource = fileName ? { uri: device.files.getUri(fileName) } : null;
    return {
        source: localSource ?? api.buildOwnerSource(server?.originalUrl),
        thumbnailSource: kind === 'photo' ? (localSource ?? api.buildOwnerSource(server?.thumbnailUrl)) : null,
        localVideoUri: kind === 'video' && localSource ? localSource.uri : null,
    };
}

/** Returns what the screens show of `item`. `transfer` is its entry in the upload queue's store, if it has one. */
export function buildItemView(item, { transfer, tier, isOnline, api, device }) {
    const { server } = item;
    const origin = getItemOrigin(item);
    return {
        id: item.id,
        recordId: item.recordId,
        kind: item.kind,
        text: item.text,
        bytes: item.bytes,
        contentHash: item.contentHash,
        durationSec: server?.durationSec ?? item.durationSec,
        width: server?.width ?? null,
        height: server?.height ?? null,
        origin,
        serverCapturedAt: origin === 'live' ? server.serverCapturedAt : null,
        hashReceivedAt: origin === 'live' ? server.hashReceivedAt : null,
        downgradeMessage: getDowngradeMessage(item),
        statusMessage: null,
        canRetry: false,
        ...getItemStatus(item, { transfer, tier, isOnline }),
        ...getItemSources(item, { api, device }),
    };
}

function getItemStatus(item, { transfer, tier, isOnline }) {
    if (item.failure) {
        return { status: 'failed', statusMessage: item.failure.message, canRetry: item.failure.canRetry };
    }
    if (isItemFailed(item)) {
        return {
            status: 'failed',
            statusMessage: describeFailure(item.server, tier),
            canRetry: !item.isFromOtherDevice,
        };
    }
    if (item.stage !== 'ready') {
        return { status: item.stage };
    }
    if (isItemDone(item)) {
        return { status: 'done' };
    }
    if (item.isFromOtherDevice) {
        return { status: 'waiting', statusMessage: 'Waiting for the phone that added it.' };
    }
    if (!isOnline) {
        return { status: 'waiting', statusMessage: 'Saved on this phone. Waiting for a connection.' };
    }
    if (transfer?.error) {
        const isDiskFull = transfer.error.code === 'storage-full';
        const statusMessage = isDiskFull ? transfer.error.message : 'The upload was interrupted. Trying again soon.';
        return { status: 'waiting', statusMessage, canRetry: true };
    }
    return { status: transfer?.status ?? 'waiting' };
}
