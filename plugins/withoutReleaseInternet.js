const withAndroidSourceFile = require('./withAndroidSourceFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** Removes INTERNET from the release build type only, because a debug build needs it for Metro. */
module.exports = function withoutReleaseInternet(config) {
  return withAndroidSourceFile(config, {
    relativePath: 'release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });
};
