const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Limits the permission to Android 9 and older, where expo-image-picker refuses to open the camera without it. */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter((permission) => permission.$['android:name'] !== PERMISSION_NAME),
      {
        $: {
          'android:name': PERMISSION_NAME,
          'android:maxSdkVersion': '28',
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return manifestConfig;
  });
};
