import { screen } from '@testing-library/react-native';
import { advanceSeconds, getButton, openEditor, pressButton } from '@waxmark/test/app/editor-driver.jsx';
import { Image } from 'expo-image';

const listImageSources = () => screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source);

async function recordVideo() {
    const phone = await openEditor({ tier: 'pro' });
    await pressButton('Video');
    await pressButton('Start recording');
    await advanceSeconds(3);
    await pressButton('Stop recording');
    return phone;
}

describe('a video’s row', () => {
    it('shows a frame of the file on the phone', async () => {
        const phone = await recordVideo();

        await pressButton('Done (1)');

        const [fileName] = phone.device.documentFiles.keys();
        expect(listImageSources()).toEqual([{ uri: `${phone.device.files.getUri(fileName)}.jpg` }]);
    });

    it('creates no player while the camera is open', async () => {
        const phone = await recordVideo();

        expect(phone.device.createVideoThumbnail).not.toHaveBeenCalled();
    });

    it('keeps its icon if the phone cannot decode the video', async () => {
        const phone = await recordVideo();
        phone.device.createVideoThumbnail.mockRejectedValue(new Error('Failed to generate thumbnail'));

        await pressButton('Done (1)');

        expect(getButton(/^Item 1, Video/)).toBeOnTheScreen();
        expect(listImageSources()).toEqual([]);
    });
});
