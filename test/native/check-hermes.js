// Jest and the browser run on V8, so they accept APIs that would throw on a phone.
import { ESLint } from 'eslint';

import { REPOSITORY_DIRECTORY } from './phone-build.js';

/** What Hermes, React Native and Expo define beyond ECMAScript. Add a name only after finding it in their source. */
const RUNTIME_GLOBALS = `
    AbortController AbortSignal atob btoa cancelAnimationFrame clearInterval clearTimeout console DOMException
    ErrorUtils fetch performance process queueMicrotask requestAnimationFrame require setInterval setTimeout
    structuredClone TextDecoder TextEncoder URL URLSearchParams`;

// Standard APIs that Hermes or React Native's polyfills lack, or that only some Hermes releases have.
const UNSUPPORTED_GLOBALS = 'Atomics FinalizationRegistry Float16Array Iterator SharedArrayBuffer Temporal';
const UNSUPPORTED_STATIC_MEMBERS = `
    Array.fromAsync Error.isError Intl.DisplayNames Intl.DurationFormat Intl.ListFormat Intl.Locale Intl.PluralRules
    Intl.RelativeTimeFormat Intl.Segmenter Map.groupBy Object.groupBy Promise.try Promise.withResolvers RegExp.escape
    Uint8Array.fromBase64 Uint8Array.fromHex`;
const UNSUPPORTED_METHODS = `
    isDisjointFrom isSubsetOf isSupersetOf isWellFormed symmetricDifference throwIfAborted toBase64 toHex toSorted
    toWellFormed`;

/** Matches an iterator helper, such as `map.values().filter(…)`. Object's methods return arrays. */
const ITERATOR_HELPER_SELECTOR =
    'MemberExpression[property.name!="next"] > CallExpression.object' +
    '[callee.property.name=/^(keys|values|entries)$/][callee.object.name!="Object"]';

/** Returns a problem for each use of an unsupported API in `filePaths`, which are relative to the repository. */
export async function findHermesProblems(filePaths) {
    const staticMembers = splitNames(UNSUPPORTED_STATIC_MEMBERS).map((name) => name.split('.'));
    const eslint = new ESLint({
        cwd: REPOSITORY_DIRECTORY,
        allowInlineConfig: false,
        overrideConfigFile: true,
        overrideConfig: {
            files: ['**/*.{js,jsx}'],
            languageOptions: {
                parserOptions: { ecmaFeatures: { jsx: true } },
                globals: Object.fromEntries(splitNames(RUNTIME_GLOBALS).map((name) => [name, 'readonly'])),
            },
            rules: {
                'no-undef': 'error',
                'no-restricted-globals': ['error', ...splitNames(UNSUPPORTED_GLOBALS)],
                'no-restricted-properties': [
                    'error',
                    ...staticMembers.map(([object, property]) => ({ object, property })),
                    ...splitNames(UNSUPPORTED_METHODS).map((property) => ({ property })),
                ],
                'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER_SELECTOR, message: 'Iterator helper.' }],
            },
        },
    });
    const results = await eslint.lintFiles(filePaths);
    return results.flatMap(({ filePath, messages }) =>
        messages.map(({ line, message }) => `${filePath}:${line} may not run on Hermes: ${message}`),
    );
}

function splitNames(text) {
    return text.trim().split(/\s+/);
}
