import { readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '..', 'fixtures', 'media');

/** test/fixtures/media/README.md describes each `fileName`. */
export function readMediaFixture(fileName) {
    return readFileSync(path.join(FIXTURE_DIRECTORY, fileName));
}
