import { listFileUris } from '@waxmark/test/app/device-mocks.js';

import Clipboard from '@react-native-clipboard/clipboard';
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { sharing } from './sharing.js';

const LINK = { url: 'https://waxmark.example/v/slug', title: 'Flat 4B' };
const DOWNLOAD = { url: 'https://waxmark.example/report', fileName: 'report.pdf', mimeType: 'application/pdf' };

describe('sharing', () => {
    it.each([
        ['ios', { url: LINK.url }],
        ['android', { message: LINK.url, title: LINK.title }],
    ])('puts the link once into the share sheet on %s', async (platform, expectedContent) => {
        const platformProperty = jest.replaceProperty(Platform, 'OS', platform);
        const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
        await sharing.shareLink(LINK);
        platformProperty.restore();
        expect(shareSpy).toHaveBeenCalledWith(expectedContent, { subject: LINK.title });
    });

    it('copies text to the clipboard', async () => {
        await sharing.copyText(LINK.url);
        expect(Clipboard.setString).toHaveBeenCalledWith(LINK.url);
    });

    it('shares a download under its file name', async () => {
        await sharing.shareDownload(DOWNLOAD);
        expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/report\.pdf$/), {
            mimeType: DOWNLOAD.mimeType,
        });
    });

    it('keeps only the latest download', async () => {
        await sharing.shareDownload({ ...DOWNLOAD, fileName: 'evidence.zip' });
        await sharing.shareDownload(DOWNLOAD);
        expect(listFileUris(Paths.cache)).toEqual([expect.stringMatching(/\/report\.pdf$/)]);
    });

    it('does not share a download that was running at a sign-out or a deletion', async () => {
        shareAsync.mockClear();
        jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (url, destination) => {
            await sharing.deleteDownloads();
            return destination;
        });
        await sharing.shareDownload(DOWNLOAD);
        expect(shareAsync).not.toHaveBeenCalled();
    });

    it('cancels a running download in favour of the next one', async () => {
        const downloadSpy = jest
            .spyOn(File, 'downloadFileAsync')
            .mockClear()
            .mockImplementationOnce(
                (url, destination, { signal }) =>
                    new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
            );
        const firstDownload = sharing.shareDownload({ ...DOWNLOAD, fileName: 'evidence.zip' });
        await waitFor(() => expect(downloadSpy).toHaveBeenCalled());
        await Promise.all([firstDownload, sharing.shareDownload(DOWNLOAD)]);
        expect(listFileUris(Paths.cache)).toEqual([expect.stringMatching(/\/report\.pdf$/)]);
    });

    it('leaves nothing of a download that breaks off', async () => {
        jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (url, destination) => {
            destination.write('partial');
            throw new Error('unexpected end of stream');
        });
        await expect(sharing.shareDownload(DOWNLOAD)).rejects.toThrow('end of stream');
        expect(listFileUris(Paths.cache)).toEqual([]);
    });
});
