const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

/** Android 15 measures text by its glyphs' bounds, which clips the last word of an Arabic line. */
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "android:useBoundsForWidth",
      value: "false",
      targetApi: "35",
    });
    return mod;
  });
