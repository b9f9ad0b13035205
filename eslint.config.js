import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const PRODUCT_WORKSPACES = ['core', 'server', 'viewer', 'app'];
const TOOLING_WORKSPACES = ['dev', 'test', 'bench'];
const SPEC_FILES = ['**/*.spec.{js,jsx}'];

/** Lets `workspace` import core and no other workspace, by package name or by relative path. */
function restrictImports(workspace) {
    const forbiddenWorkspaces = [...PRODUCT_WORKSPACES, ...TOOLING_WORKSPACES].filter(
        (name) => name !== workspace && name !== 'core',
    );
    const patterns = [
        {
            regex: `^(@waxmark/|(\\.\\./)+)(${forbiddenWorkspaces.join('|')})(/|$)`,
            message: `${workspace}/ may import no workspace but @waxmark/core.`,
        },
    ];
    if (workspace === 'core') {
        patterns.push({ regex: '^node:', message: 'core/ also runs on Hermes and in browsers.' });
    }
    return {
        files: [`${workspace}/**/*.{js,jsx,mjs}`],
        ignores: SPEC_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns }] },
    };
}

export default defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', 'dev/data/', 'app/android/', 'app/ios/']),
    {
        files: ['**/*.{js,jsx,mjs,cjs}'],
        extends: [js.configs.recommended],
        rules: { curly: 'error', eqeqeq: 'error', 'prefer-const': 'error' },
    },
    {
        files: ['{app,viewer/src,dev/browser,test/app}/**/*.{js,jsx}', 'dev/index.js'],
        extends: [expoConfig],
        rules: {
            // The plugin's resolver does not read `exports` maps. The bundlers report unresolved imports.
            'import/no-unresolved': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['server/**/*.js'],
        languageOptions: {
            parser: babelParser,
            parserOptions: { babelOptions: { cwd: `${import.meta.dirname}/server` } },
        },
    },
    {
        files: [
            '*.js',
            '**/*.{mjs,cjs}',
            '{server,test,bench,dev/server,viewer/cli}/**/*.js',
            '{app,viewer,dev}/*.js',
            ...SPEC_FILES,
        ],
        languageOptions: { globals: globals.node },
    },
    // Callbacks passed to Playwright's page.evaluate run in the browser.
    { files: ['{test,bench}/**/*.js'], languageOptions: { globals: globals.browser } },
    {
        files: ['app/**/*.spec.{js,jsx}', 'test/app/**/*.{js,jsx}'],
        languageOptions: { globals: globals.jest },
    },
    ...PRODUCT_WORKSPACES.map(restrictImports),
]);
