import { FakeSharedObject } from '@waxmark/test/app/native-mocks/shared-object.js';
import { createVideoPlayer } from 'expo-video';

import { createVideoThumbnail } from './video-thumbnail.js';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const FRAME = { width: 216, height: 384 };

let player;

/** Returns the promise of a thumbnail, after the player's source has loaded with `status`. */
function loadVideo(status) {
    player = Object.assign(new FakeSharedObject(), {
        status: 'loading',
        // Follows VideoModule.swift.
        generateThumbnailsAsync: async () => (player.status === 'readyToPlay' ? [FRAME] : []),
        release: jest.fn(),
    });
    createVideoPlayer.mockReturnValue(player);
    const thumbnailPromise = createVideoThumbnail('file:///documents/video.mov');
    player.status = status;
    player.emit('statusChange', { status });
    return thumbnailPromise;
}

describe('createVideoThumbnail', () => {
    it('returns a frame once the video has loaded', async () => {
        expect(await loadVideo('readyToPlay')).toBe(FRAME);
    });

    it('rejects for a video that does not load', async () => {
        await expect(loadVideo('error')).rejects.toThrow('could not load');
    });

    it.each(['readyToPlay', 'error'])('releases its player after the status %s', async (status) => {
        await Promise.allSettled([loadVideo(status)]);

        expect(player.release).toHaveBeenCalled();
    });
});
