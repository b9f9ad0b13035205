import { screen } from '@testing-library/react-native';
import { LIMITS } from '@waxmark/core';
import { advanceSeconds, getButton, openEditor, pressButton } from '@waxmark/test/app/editor-driver.jsx';
import { nativeState } from '@waxmark/test/app/native-mocks/native-state.js';

import { videoRecorder } from '../../device/video-recorder.js';

jest.mock('../../device/storage-space.js', () => ({ getUsableBytes: () => Infinity }));

async function startRecording(buttonName, { tier = 'pro' } = {}) {
    const phone = await openEditor({ tier });
    phone.device.videoRecorder = videoRecorder;
    await pressButton(buttonName);
    await pressButton('Start recording');
    return phone;
}

async function fetchItems(phone) {
    await advanceSeconds(1);
    return (await phone.fetchRecord()).items;
}

describe.each([
    { kind: 'voice', buttonName: 'Voice', nativeKey: 'audioRecorder' },
    { kind: 'video', buttonName: 'Video', nativeKey: 'camera' },
])('a $kind recording', ({ kind, buttonName, nativeKey }) => {
    const buildLiveItem = (durationSec) => ({ kind, durationSec, origin: 'live', uploadState: 'done' });

    it('claims its ticket as it starts', async () => {
        const phone = await startRecording(buttonName);

        expect(await fetchItems(phone)).toMatchObject([{ kind, origin: 'live', contentHash: null }]);
    });

    it('stops by itself after 10 minutes on Pro, and stays live', async () => {
        const phone = await startRecording(buttonName);

        await advanceSeconds(630);

        expect(screen.getByRole('alert')).toHaveTextContent(/limit of 10 minutes/);
        expect(await fetchItems(phone)).toMatchObject([buildLiveItem(600)]);
    });

    it('keeps what it has when a call interrupts it', async () => {
        const phone = await startRecording(buttonName);
        await advanceSeconds(12);

        nativeState[nativeKey].interruptByCall();
        await advanceSeconds(1);

        expect(screen.getByRole('alert')).toHaveTextContent(/was interrupted/);
        expect(await fetchItems(phone)).toMatchObject([buildLiveItem(12)]);
    });

    it('moves its file out of the cache as soon as the app goes to the background', async () => {
        const phone = await startRecording(buttonName);
        await advanceSeconds(12);

        await phone.setAppState('background');

        expect(phone.device.documentFiles.size).toBe(1);
        await phone.setAppState('active');
        expect(await fetchItems(phone)).toMatchObject([buildLiveItem(12)]);
    });

    it('keeps what it has when the back button closes the screen', async () => {
        const phone = await startRecording(buttonName);
        await advanceSeconds(12);

        await phone.pressHardwareBack();

        expect(await fetchItems(phone)).toMatchObject([buildLiveItem(12)]);
        expect(getButton('Publish')).toBeEnabled();
    });

    it('keeps what it has when the server ends the session meanwhile', async () => {
        const phone = await openEditor({ tier: 'pro' });
        await pressButton(buttonName);
        phone.server.revokeSessions();
        await pressButton('Start recording');
        await advanceSeconds(12);

        await pressButton('Stop recording');
        await advanceSeconds(1);

        expect(getButton('Sign in')).toBeOnTheScreen();
        expect(phone.device.documentFiles.size).toBe(1);
    });

    it('carries on when the connection drops', async () => {
        const phone = await startRecording(buttonName);

        await phone.setOnline(false);
        await advanceSeconds(30);
        await pressButton('Stop recording');
        await phone.setOnline(true);

        expect(await fetchItems(phone)).toMatchObject([buildLiveItem(30)]);
    });
});

describe('the voice recorder', () => {
    it('counts down to the limit of the Free plan', async () => {
        await startRecording('Voice', { tier: 'free' });

        await advanceSeconds(18.3);

        expect(screen.getByRole('timer')).toHaveTextContent('0:42left of 1:00');
    });

    it('stops at exactly 60 seconds on Free', async () => {
        const phone = await startRecording('Voice', { tier: 'free' });

        await advanceSeconds(90);

        expect(nativeState.audioRecorder.durationSec).toBe(60);
        expect(await fetchItems(phone)).toMatchObject([{ durationSec: 60, uploadState: 'done' }]);
    });

    it('shows the microphone’s level', async () => {
        await startRecording('Voice');

        await advanceSeconds(1);

        expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: 80 });
    });

    it('is not prepared before the button is pressed, so that iOS cannot start it unasked', async () => {
        await openEditor();

        await pressButton('Voice');

        expect(nativeState.audioRecorder.state).toBe('idle');
    });
});

describe('the video camera', () => {
    it('records H.264 at a bitrate that fits 10 minutes into the size limit', async () => {
        await startRecording('Video');

        const { mode, videoBitrate } = screen.getByTestId('camera-view').props;
        const [{ codec, maxDuration, maxFileSize }] = nativeState.camera.recordAsync.mock.lastCall;
        expect({ mode, codec, maxDuration }).toEqual({ mode: 'video', codec: 'avc1', maxDuration: 600 });
        expect((videoBitrate / 8) * maxDuration).toBeLessThan(maxFileSize);
        expect(maxFileSize).toBeLessThan(LIMITS.pro.maxBytesPerItem);
    });

    it('stops even if the camera ignored the first stop', async () => {
        await startRecording('Video');
        nativeState.camera.stopRecording.mockImplementationOnce(() => {});

        await pressButton('Stop recording');
        await advanceSeconds(1);

        expect(getButton('Start recording')).toBeEnabled();
    });

    it('says that nothing was recorded, and leaves no item, if the camera refuses', async () => {
        const phone = await openEditor({ tier: 'pro' });
        await pressButton('Video');
        nativeState.camera.recordAsync.mockRejectedValueOnce(new Error('CameraRecordingFailedException'));

        await pressButton('Start recording');

        expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing could be recorded\./);
        expect(await fetchItems(phone)).toEqual([]);
    });
});
