const { withAppBuildGradle } = require("expo/config-plugins");
const { insertAfter } = require("./files");

const SIGNING = `
android.buildTypes.release.signingConfig = null
if (project.hasProperty("SULLAM_STORE_FILE")) {
    def releaseKey = android.signingConfigs.create("sullam")
    releaseKey.storeFile = file(project.property("SULLAM_STORE_FILE"))
    releaseKey.storePassword = project.property("SULLAM_STORE_PASSWORD")
    releaseKey.keyAlias = project.property("SULLAM_KEY_ALIAS")
    releaseKey.keyPassword = project.property("SULLAM_KEY_PASSWORD")
    android.buildTypes.release.signingConfig = releaseKey
}
`;

/**
 * The template signs releases with the debug key, and changing keys later forces an
 * uninstall, which loses the user's data. Without the real key, a release is left unsigned.
 */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = insertAfter(
      mod.modResults.contents,
      /$/,
      SIGNING,
    );
    return mod;
  });
