import { fileURLToPath } from 'node:url';

import { compileDecorators } from './compile-decorators.js';

export async function load(url, context, nextLoad) {
    const result = await nextLoad(url, context);
    if (result.format !== 'module' || !url.startsWith('file:')) {
        return result;
    }
    const source = await compileDecorators(String(result.source), fileURLToPath(url));
    return source === null ? result : { ...result, source };
}
