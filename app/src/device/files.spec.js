import { createCacheFile, readContent, setAvailableDiskSpace } from '@waxmark/test/app/device-mocks.js';
import { File, Paths } from 'expo-file-system';

import { StorageFullError } from './device-errors.js';
import { files } from './files.js';

function storeFile(content, baseName = 'account/item') {
    return files.adoptFile(createCacheFile(content).uri, baseName);
}

function failNextMove(message) {
    jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error(message));
}

describe('files', () => {
    it('keeps an adopted file when the system empties the cache', async () => {
        const fileName = await storeFile('evidence');
        Paths.cache.list().forEach((entry) => entry.delete());
        expect(readContent(files.getUri(fileName)).toString()).toBe('evidence');
    });

    it('names an adopted file relatively, with the extension that players need', async () => {
        const { uri } = createCacheFile('video', { extension: '.MOV' });
        expect(await files.adoptFile(uri, 'account/item')).toBe('account/item.mov');
    });

    it('keeps the adopted file when the adoption is repeated after a kill', async () => {
        const { uri } = createCacheFile('evidence');
        const fileName = await files.adoptFile(uri, 'account/item');
        await expect(files.adoptFile(uri, 'account/item')).rejects.toThrow('No file exists');
        expect(await files.getSize(fileName)).toBe(8);
    });

    it('neither moves nor deletes the user’s original behind a content URI', async () => {
        const original = new File('content://media/external/42');
        original.create({ intermediates: true });
        await files.adoptFile(original.uri, 'account/item');
        await files.deleteTemporaryFile(original.uri);
        expect(original.exists).toBe(true);
    });

    it('gives null as the size of a missing file', async () => {
        expect(await files.getSize('account/missing.jpg')).toBeNull();
    });

    it('reads a range, up to the end of the file', async () => {
        const bytes = await files.readRange(await storeFile('0123456789'), 7, 100);
        expect(Buffer.from(bytes).toString()).toBe('789');
    });

    it('overwrites a range and keeps the rest', async () => {
        const fileName = await storeFile('0123456789');
        await files.writeRange(fileName, 3, Buffer.from('xx'));
        expect(readContent(files.getUri(fileName)).toString()).toBe('012xx56789');
    });

    it('deletes one account’s files and keeps another’s', async () => {
        await storeFile('first', 'first-account/item');
        await storeFile('second', 'second-account/item');
        await files.deleteDirectory('first-account');
        expect(await files.listFiles('first-account')).toEqual([]);
        expect(await files.listFiles('second-account')).toEqual(['second-account/item.jpg']);
    });

    it('ignores the deletion of a missing file', async () => {
        await expect(files.deleteFile('account/missing.jpg')).resolves.toBeUndefined();
    });

    it('deletes what the picker left in the cache', async () => {
        const file = createCacheFile('photo', { directoryName: 'ImagePicker' });
        await files.deleteTemporaryFiles();
        expect(file.exists).toBe(false);
    });

    it('reports a full disk, whatever the language of the system’s message', async () => {
        setAvailableDiskSpace(1024);
        failNextMove('Das Volume hat nicht genügend Speicherplatz.');
        await expect(storeFile('evidence')).rejects.toThrow(StorageFullError);
    });

    it('does not blame the disk for another failure', async () => {
        failNextMove('Permission denied');
        await expect(storeFile('evidence')).rejects.toThrow('Permission denied');
    });
});
