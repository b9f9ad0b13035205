// npm run check:native: checks the phone build as far as that is possible without a platform SDK.
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { checkBundles } from './check-bundles.js';
import { checkNativeProjects } from './check-native-projects.js';

const CHECKS = {
    'iOS and Android bundles': checkBundles,
    'Native projects without Firebase': (directory) => checkNativeProjects(directory, { hasFirebase: false }),
    'Native projects with Firebase': (directory) => checkNativeProjects(directory, { hasFirebase: true }),
};

for (const [name, findProblems] of Object.entries(CHECKS)) {
    const directory = await mkdtemp(path.join(os.tmpdir(), 'waxmark-native-'));
    try {
        const problems = await findProblems(directory);
        console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
        for (const problem of problems) {
            console.log(`    ${problem}`);
            process.exitCode = 1;
        }
    } finally {
        await rm(directory, { recursive: true, force: true });
    }
}
