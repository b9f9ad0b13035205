import { fireEvent, screen } from '@testing-library/react-native';
import { advanceSeconds, getButton, openEditor, pressButton } from '@waxmark/test/app/editor-driver.jsx';
import { nativeState } from '@waxmark/test/app/native-mocks/native-state.js';
import { useKeepAwake } from 'expo-keep-awake';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function openCamera() {
    const phone = await openEditor();
    await pressButton('Photo');
    return phone;
}

function getCameraView() {
    return screen.getByTestId('camera-view');
}

describe('the photo camera', () => {
    it('takes the photo without waiting for the network while it has a ticket', async () => {
        const phone = await openCamera();
        phone.network.setInterceptor(() => new Promise(() => {}));

        await pressButton('Take photo');

        expect(getButton('Last capture: Photo, Confirming time…')).toBeOnTheScreen();
        expect(getButton('Take photo')).toBeEnabled();
    });

    it('keeps a photo that is still being processed when the back button is pressed', async () => {
        const phone = await openCamera();
        const uri = phone.device.createCacheFile();
        nativeState.camera.takePictureAsync.mockReturnValue(
            new Promise((resolve) => setTimeout(resolve, 2000, { uri })),
        );
        await pressButton('Take photo');

        await phone.pressHardwareBack();
        expect(getCameraView()).toBeOnTheScreen();
        await advanceSeconds(3);

        expect(getButton(/^Item 1, Photo, CAPTURED LIVE/)).toBeOnTheScreen();
    });

    it('gives the preview the sensor’s shape, because iOS crops the photo to it', async () => {
        await openCamera();

        expect(screen.getByTestId('viewfinder')).toHaveStyle({ aspectRatio: 3 / 4 });
    });

    it('switches the flash from off to automatic to on', async () => {
        await openCamera();

        await pressButton('Flash: off');
        expect(getCameraView()).toHaveProp('flash', 'auto');
        await pressButton('Flash: auto');
        expect(getCameraView()).toHaveProp('flash', 'on');
    });

    it('zooms in as two fingers spread', async () => {
        await openCamera();

        for (const distance of [100, 200]) {
            const touches = [
                { pageX: 0, pageY: 0 },
                { pageX: distance, pageY: 0 },
            ];
            fireEvent(screen.getByTestId('pinch-area'), 'touchMove', { nativeEvent: { touches } });
        }

        expect(getCameraView().props.zoom).toBeGreaterThan(0);
    });

    it('zooms in when a screen reader adjusts the slider', async () => {
        await openCamera();
        const slider = screen.getByRole('adjustable', { name: 'Zoom' });

        fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

        expect(getCameraView().props.zoom).toBeGreaterThan(0);
        expect(slider).toHaveAccessibilityValue({ now: 20 });
    });

    it('keeps the screen awake', async () => {
        await openEditor();
        useKeepAwake.mockClear();

        await pressButton('Photo');

        expect(useKeepAwake).toHaveBeenCalled();
    });

    it('can be started again after it failed to start', async () => {
        await openCamera();
        fireEvent(getCameraView(), 'mountError', { message: 'Camera could not be started' });
        expect(getButton('Take photo')).toBeDisabled();

        await pressButton('Try again');

        expect(getButton('Take photo')).toBeEnabled();
    });

    it('opens once access has been granted in the settings', async () => {
        const phone = await openEditor();
        nativeState.grantedPermissions.delete('camera');
        await pressButton('Photo');
        await pressButton('Open settings');
        await phone.setAppState('background');

        nativeState.grantedPermissions.add('camera');
        await phone.setAppState('active');
        await advanceSeconds();

        expect(getButton('Take photo')).toBeEnabled();
    });
});
