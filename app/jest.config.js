import { fileURLToPath } from 'node:url';

/** Packages that ship JSX, Flow or only ES modules. A name also matches as a prefix. */
const TRANSFORMED_PACKAGES = [
    ...['react-native', '@react-native', '@react-navigation', 'standard-navigation', 'expo', '@expo'],
    ...['@fortawesome', '@openspacelabs', '@noble', 'canonicalize'],
];

const sharedOptions = {
    roots: ['<rootDir>', '<rootDir>/../test/app'],
    setupFilesAfterEnv: ['<rootDir>/../test/app/jest-setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`, '/@react-native/babel-preset/'],
    // Its `exports` has only the `import` condition, which Jest's CommonJS resolver does not use.
    moduleNameMapper: { '^canonicalize$': fileURLToPath(import.meta.resolve('canonicalize')) },
};

export default {
    testTimeout: 120_000,
    projects: [
        { ...sharedOptions, displayName: 'ios', preset: 'jest-expo', testMatch: ['**/*.spec.{js,jsx}'] },
        {
            ...sharedOptions,
            displayName: 'android',
            preset: 'jest-expo/android',
            // Unlike the default preset, a platform's preset does not name Expo's Babel preset.
            transform: {
                '\\.[jt]sx?$': [
                    'babel-jest',
                    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform: 'android' } },
                ],
            },
            testMatch: ['<rootDir>/index.spec.js'],
        },
    ],
};
