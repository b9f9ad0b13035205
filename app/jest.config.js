import { fileURLToPath } from 'node:url';

/** Packages that ship JSX, Flow or only ES modules. A name also matches as a prefix. */
const TRANSFORMED_PACKAGES = [
    ...['react-native', '@react-native', '@react-navigation', 'standard-navigation', 'expo', '@expo'],
    ...['@fortawesome', '@openspacelabs', '@noble', 'canonicalize'],
];

export default {
    preset: 'jest-expo',
    roots: ['<rootDir>', '<rootDir>/../test/app', '<rootDir>/../test/native'],
    testMatch: ['**/*.spec.{js,jsx}'],
    setupFilesAfterEnv: ['<rootDir>/../test/app/jest-setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`, '/@react-native/babel-preset/'],
    // Its `exports` has only the `import` condition, which Jest's CommonJS resolver does not use.
    moduleNameMapper: { '^canonicalize$': fileURLToPath(import.meta.resolve('canonicalize')) },
    testTimeout: 120_000,
};
