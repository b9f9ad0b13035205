import { hash, randomUUID } from 'node:crypto';

import { StorageFullError } from '../../app/src/device/device-errors.js';
import { buildJpeg, buildM4a, buildMp4 } from './sample-media.js';

const SAMPLES = {
    photo: { extension: 'jpg', buildContent: buildJpeg },
    video: { extension: 'mp4', buildContent: buildMp4 },
    voice: { extension: 'm4a', buildContent: buildM4a },
};

/** Returns the stateful members of App's `device`, in memory and on `network`, with members that control them. */
export function createFakeDevice(network) {
    const documentFiles = new Map();
    const cacheFiles = new Map();
    const connectivityListeners = new Set();
    const state = { token: null, isOnline: true, isDiskFull: false };

    function assertFreeSpace() {
        if (state.isDiskFull) {
            throw new StorageFullError();
        }
    }

    function readFile(files, name) {
        if (!files.has(name)) {
            throw new Error(`No such file: ${name}`);
        }
        return files.get(name);
    }

    /** Returns the URI of a new file of `kind`, as a camera, a recorder or the picker would leave it. */
    function createCacheFile({ kind = 'photo', bytes, durationSec, content } = {}) {
        const { extension, buildContent } = SAMPLES[kind];
        const uri = `file:///cache/${randomUUID()}.${extension}`;
        cacheFiles.set(uri, content ?? buildContent({ size: bytes, durationSec }));
        return uri;
    }

    const listFileNames = (directory) => [...documentFiles.keys()].filter((name) => name.startsWith(`${directory}/`));
    const files = {
        async adoptFile(sourceUri, baseName) {
            const fileName = `${baseName}.${sourceUri.split('.').at(-1)}`;
            documentFiles.set(fileName, readFile(cacheFiles, sourceUri));
            cacheFiles.delete(sourceUri);
            return fileName;
        },
        getUri: (fileName) => `file:///documents/${fileName}`,
        getSize: async (fileName) => documentFiles.get(fileName)?.length ?? null,
        readRange: async (fileName, offset, length) =>
            new Uint8Array(readFile(documentFiles, fileName).subarray(offset, offset + length)),
        writeRange: async (fileName, offset, bytes) => readFile(documentFiles, fileName).set(bytes, offset),
        listFiles: async (directory) => listFileNames(directory),
        deleteFile: async (fileName) => documentFiles.delete(fileName),
        deleteDirectory: async (directory) => listFileNames(directory).forEach((name) => documentFiles.delete(name)),
        deleteTemporaryFile: async (uri) => cacheFiles.delete(uri),
        deleteTemporaryFiles: async () => cacheFiles.clear(),
    };

    async function sendChunk({ url, headers, fileName, offset, length, onProgress, signal }) {
        const content = readFile(documentFiles, fileName);
        if (length < content.length) {
            // A phone copies a part of a file to a temporary file before it sends it.
            assertFreeSpace();
        }
        const body = content.subarray(offset, offset + length);
        const reply = await network.sendRequest({ method: 'PATCH', url, headers, body, signal, onProgress });
        if (!reply) {
            throw new Error('The network connection was lost');
        }
        onProgress(length);
        return reply;
    }

    /** Its encoder copies the bytes, so that a test can recognize an attached photo by its hash. */
    async function openPhoto(uri) {
        const content = readFile(documentFiles, uri.replace(files.getUri(''), ''));
        async function encode() {
            assertFreeSpace();
            return createCacheFile({ content: Buffer.from(content) });
        }
        return { width: 400, height: 300, encode, close() {} };
    }

    return {
        files,
        uploader: { sendChunk },
        photoEncoder: { openPhoto },
        hashFile: async (fileName) => hash('sha256', readFile(documentFiles, fileName)),
        hashText: async (text) => hash('sha256', text),
        createId: () => randomUUID(),
        tokenStore: {
            loadToken: async () => state.token,
            saveToken: async (token) => Object.assign(state, { token }),
            clearToken: async () => Object.assign(state, { token: null }),
        },
        connectivity: {
            subscribe(listener) {
                connectivityListeners.add(listener);
                listener(state.isOnline);
                return () => connectivityListeners.delete(listener);
            },
        },
        videoRecorder: {
            cameraProps: {},
            recordVideo: (camera, { maxDurationSec }) => camera.recordAsync({ maxDuration: maxDurationSec }),
            stopRecording: (camera) => camera.stopRecording(),
        },

        state,
        documentFiles,
        cacheFiles,
        createCacheFile,
        setDiskFull: (isDiskFull) => Object.assign(state, { isDiskFull }),
        setOnline(isOnline) {
            state.isOnline = isOnline;
            network.setConnected(isOnline);
            connectivityListeners.forEach((listener) => listener(isOnline));
        },
    };
}
