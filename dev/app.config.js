export default {
    name: 'Waxmark',
    slug: 'waxmark-dev',
    platforms: ['web'],
    web: { bundler: 'metro', output: 'single', favicon: '../app/assets/favicon.png' },
};
