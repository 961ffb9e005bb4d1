const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withPlugins,
} = require("expo/config-plugins");
const { insertAfter, withAndroidFile } = require("./files");

const EXCLUDED = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

// From Android 12, allowBackup="false" no longer stops a transfer to a new phone.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDED}
  </cloud-backup>
  <device-transfer>
${EXCLUDED}
  </device-transfer>
</data-extraction-rules>
`;

const EXCLUDE_FROM_ICLOUD = `
    var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(notBackedUp)
`;

const withExtractionRules = (config) =>
  withAndroidManifest(
    withAndroidFile(
      config,
      "main/res/xml/data_extraction_rules.xml",
      EXTRACTION_RULES,
    ),
    (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
        mod.modResults,
      );
      application.$["android:dataExtractionRules"] =
        "@xml/data_extraction_rules";
      return mod;
    },
  );

const withoutICloud = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = insertAfter(
      mod.modResults.contents,
      /didFinishLaunchingWithOptions[^{]*\{/,
      EXCLUDE_FROM_ICLOUD,
    );
    return mod;
  });

/** Keeps the app's data out of cloud backups and device-to-device transfers. */
module.exports = (config) =>
  withPlugins(config, [withExtractionRules, withoutICloud]);
