const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's default is 6 MB, which a few drafts with long notes would fill. */
const MAX_DATABASE_MEGABYTES = 256;

module.exports = function withAsyncStorageSize(config) {
    return withGradleProperties(config, (gradleConfig) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(MAX_DATABASE_MEGABYTES),
        );
        return gradleConfig;
    });
};
