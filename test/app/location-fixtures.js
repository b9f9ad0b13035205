// For Jest, which runs this module as CommonJS.
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The location that test/fixtures/location/generate.sh writes into each file. */
export const LOCATION_TEXT = '+51.5007-000.1246/';

export function readLocationFixture(fileName) {
    return readFileSync(path.join(__dirname, '..', 'fixtures', 'location', fileName));
}
