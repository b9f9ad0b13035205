import path from 'node:path';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, 'src');
const DECORATOR_LINE = /^\s*@[A-Z]/m;

/** Returns `source` with its decorators compiled, or null if `filename` is not a server source file that has any. */
export async function compileDecorators(source, filename) {
    if (!path.normalize(filename).startsWith(SOURCE_DIRECTORY) || !DECORATOR_LINE.test(source)) {
        return null;
    }
    // Imported on demand: worker threads inherit the loader hooks, but load no file with decorators.
    const { transformAsync } = await import('@babel/core');
    const { code } = await transformAsync(source, { filename, cwd: import.meta.dirname });
    return code;
}
