import { advanceSeconds, openEditor, pressButton } from '@waxmark/test/app/editor-driver.jsx';
import { isUploadRequest } from '@waxmark/test/app/request-matchers.js';

let mockWakeLockCount = 0;

jest.mock('expo-keep-awake', () => {
    const { useEffect } = jest.requireActual('react');
    return {
        useKeepAwake() {
            useEffect(() => {
                mockWakeLockCount += 1;
                return () => {
                    mockWakeLockCount -= 1;
                };
            }, []);
        },
    };
});

const isScreenKeptAwake = () => mockWakeLockCount > 0;

/** Takes a photo and closes the camera. `interceptUpload` handles its upload, and by default drops the connection. */
async function queuePhoto(interceptUpload = () => null) {
    const phone = await openEditor();
    phone.network.interceptMatching(isUploadRequest, interceptUpload);
    await pressButton('Photo');
    await pressButton('Take photo');
    await pressButton('Done (1)');
    return phone;
}

describe('the screen', () => {
    it('stays awake while an upload is waiting, also outside the Editor', async () => {
        const phone = await queuePhoto();

        await phone.pressHardwareBack();

        expect(isScreenKeptAwake()).toBe(true);
    });

    it('may sleep once everything is uploaded', async () => {
        const phone = await queuePhoto();

        phone.network.setInterceptor(null);
        await advanceSeconds(30);

        expect(isScreenKeptAwake()).toBe(false);
    });

    it('may sleep when the only upload has failed', async () => {
        await queuePhoto((request, forward) => forward({ ...request, body: Buffer.alloc(request.body.length) }));

        expect(isScreenKeptAwake()).toBe(false);
    });

    it.each([
        { offlineMinutes: 9, expected: true },
        { offlineMinutes: 11, expected: false },
    ])('is kept awake after $offlineMinutes minutes offline: $expected', async ({ offlineMinutes, expected }) => {
        const phone = await queuePhoto();

        await phone.setOnline(false);
        await advanceSeconds(offlineMinutes * 60);

        expect(isScreenKeptAwake()).toBe(expected);
    });

    it('stays awake again when the connection returns', async () => {
        const phone = await queuePhoto();
        await phone.setOnline(false);
        await advanceSeconds(11 * 60);

        await phone.setOnline(true);

        expect(isScreenKeptAwake()).toBe(true);
    });
});
