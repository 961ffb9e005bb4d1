const { withAndroidFile } = require("./files");

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="replace" />
  <application android:usesCleartextTraffic="true" tools:targetApi="28" tools:replace="android:usesCleartextTraffic" />
</manifest>
`;

/** Gives INTERNET back to debug builds alone, which need it to reach Metro. */
module.exports = (config) =>
  ["debug", "debugOptimized"].reduce(
    (result, variant) =>
      withAndroidFile(result, `${variant}/AndroidManifest.xml`, MANIFEST),
    config,
  );
