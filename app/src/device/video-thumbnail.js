import { createVideoPlayer } from 'expo-video';

const MAX_SIZE = { maxWidth: 384, maxHeight: 384 };

/** Returns the first frame of the video at `uri` as a source for expo-image. Rejects if it cannot be decoded. */
export async function createVideoThumbnail(uri) {
    const player = createVideoPlayer(uri);
    try {
        // Until then, iOS returns no thumbnails.
        await waitUntilReady(player);
        const [thumbnail] = await player.generateThumbnailsAsync([0], MAX_SIZE);
        return thumbnail;
    } finally {
        // A player holds one of the phone's few hardware decoders.
        player.release();
    }
}

function waitUntilReady(player) {
    return new Promise((resolve, reject) => {
        player.addListener('statusChange', ({ status }) => {
            if (status === 'readyToPlay') {
                resolve();
            } else if (status === 'error') {
                reject(new Error('The player could not load the video at uri.'));
            }
        });
    });
}
