const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app has only English text, but Android would mirror its layout under a right-to-left system language. */
module.exports = function withLeftToRightLayout(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
        application.$['android:supportsRtl'] = 'false';
        return manifestConfig;
    });
};
