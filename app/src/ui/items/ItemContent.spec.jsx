import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { nativeState } from '@waxmark/test/app/native-mocks/native-state.js';

import { ItemContent } from './ItemContent.jsx';

const SOURCE = { uri: 'file:///documents/item' };

function emitAudioStatus(status) {
    act(() => nativeState.audioPlayer.emit('playbackStatusUpdate', { currentTime: 0, duration: 42, ...status }));
}

async function pressButton(name) {
    await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

describe('a video', () => {
    it.each([
        { cause: 'the player fails', eventName: 'statusChange', payload: { status: 'error' } },
        {
            cause: 'the phone lacks its codec',
            eventName: 'sourceLoad',
            payload: { availableVideoTracks: [{ isSupported: false }] },
        },
    ])('says that it can’t play when $cause', ({ eventName, payload }) => {
        render(<ItemContent item={{ kind: 'video', source: SOURCE }} />);

        act(() => nativeState.videoPlayer.emit(eventName, payload));

        expect(screen.getByText('Can’t play this video')).toBeOnTheScreen();
    });

    it('cannot enter the platform’s full-screen mode, which has no label', () => {
        render(<ItemContent item={{ kind: 'video', source: SOURCE }} />);

        expect(screen.getByTestId('video-view')).toHaveProp('fullscreenOptions', { enable: false });
    });

    it('is loaded again by Try again', async () => {
        render(<ItemContent item={{ kind: 'video', source: SOURCE }} />);
        act(() => nativeState.videoPlayer.emit('statusChange', { status: 'error' }));

        await pressButton('Try again');

        expect(screen.getByTestId('video-view')).toBeOnTheScreen();
    });
});

describe('a voice note', () => {
    beforeEach(() => {
        render(<ItemContent item={{ kind: 'voice', source: SOURCE }} />);
    });

    it('is audible with the ring switch off', async () => {
        await pressButton('Play');

        expect(nativeState.audioMode.playsInSilentMode).toBe(true);
        expect(nativeState.audioPlayer.play).toHaveBeenCalled();
    });

    it('does not skip past its end', async () => {
        emitAudioStatus({ currentTime: 38 });

        await pressButton('Skip 10 seconds');

        expect(nativeState.audioPlayer.seekTo).toHaveBeenCalledWith(42, 0, 0);
    });

    it('says that it can’t play when the player fails', () => {
        emitAudioStatus({ error: 'Source error' });

        expect(screen.getByText('Can’t play this voice note')).toBeOnTheScreen();
    });
});
