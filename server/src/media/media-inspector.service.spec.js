import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { describeFile } from '@waxmark/test/support/api-client.js';
import { readMediaFixture } from '@waxmark/test/support/media-fixtures.js';
import sharp from 'sharp';
import { afterAll, afterEach, beforeEach, expect, it } from 'vitest';

import { MediaInspectorService } from './media-inspector.service.js';

const directory = await mkdtemp(path.join(os.tmpdir(), 'waxmark-test-'));
const filePath = path.join(directory, 'upload');
const video = readMediaFixture('video.mp4');
let childProcesses;
let inspector;

subscribe('child_process', (message) => childProcesses.push(message.process));

beforeEach(() => {
    childProcesses = [];
    inspector = new MediaInspectorService();
});
afterEach(() => inspector.onApplicationShutdown());
afterAll(() => rm(directory, { recursive: true }));

async function killChildProcesses() {
    expect(childProcesses).not.toHaveLength(0);
    childProcesses.forEach((child) => child.kill('SIGKILL'));
    await Promise.all(childProcesses.map((child) => once(child, 'exit')));
}

async function inspectContent(content, kind, declaredContent = content) {
    await writeFile(filePath, content);
    return inspector.inspectFile(filePath, { kind, ...describeFile(declaredContent) }, 'owner');
}

it('makes the preview of a 250-megapixel photo', async () => {
    const create = { width: 20_000, height: 12_500, channels: 3, background: 'teal' };
    const photo = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();
    expect(await inspectContent(photo, 'photo')).toMatchObject({ preview: { width: 1600, height: 1000 } });
});

it('measures a video whose index claims four billion frames', async () => {
    const content = Buffer.from(video);
    const firstSampleCountOffset = content.indexOf('stts') + 12;
    content.writeUInt32BE(0xffffffff, firstSampleCountOffset);
    expect(await inspectContent(content, 'video')).toMatchObject({ durationSec: 2 });
});

it('reads the next file after its processes have been killed', async () => {
    await inspectContent(video, 'video');
    await killChildProcesses();
    expect(await inspectContent(video, 'video')).toMatchObject({ durationSec: 2 });
});

it('shuts down after its processes have been killed', async () => {
    await inspectContent(video, 'video');
    await killChildProcesses();
    await expect(inspector.onApplicationShutdown()).resolves.toBeUndefined();
});

it('rejects instead of failing the item when the file cannot be read', async () => {
    const item = { kind: 'video', ...describeFile(video) };
    await expect(inspector.inspectFile(directory, item, 'owner')).rejects.toMatchObject({ code: 'EISDIR' });
});

it('rejects instead of failing the item when the store returns too few bytes', async () => {
    await expect(inspectContent(video.subarray(0, 1000), 'video', video)).rejects.toThrow('bytes=1000');
});
