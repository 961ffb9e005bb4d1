const fs = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Writes a file under android/app/src. */
exports.withAndroidFile = (config, name, contents) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const file = path.join(
        mod.modRequest.platformProjectRoot,
        "app/src",
        name,
      );
      await fs.mkdir(path.dirname(file), { recursive: true });
      await fs.writeFile(file, contents);
      return mod;
    },
  ]);

/** Adds text after an anchor, once. A template without the anchor stops the build, where a silent miss would ship. */
exports.insertAfter = (source, anchor, addition) => {
  if (source.includes(addition)) return source;
  if (!anchor.test(source))
    throw new Error(`The native template no longer matches ${anchor}`);
  return source.replace(anchor, (match) => match + addition);
};
