import { buildViewer } from '@waxmark/viewer/build';

export async function setup() {
    await buildViewer();
}
