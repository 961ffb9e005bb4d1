// Checks the phone bundles that `expo export` left in dist/.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import { FONT } from "../../src/theme/tokens";

/** Each bundle with all the libraries and no product code. */
const BARE_BYTES = 5_800_000;

const readJson = <T>(path: string) =>
  JSON.parse(readFileSync(`dist/${path}`, "utf8")) as T;

const { fileMetadata } = readJson<{
  fileMetadata: Record<string, { bundle: string }>;
}>("metadata.json");
assert.deepEqual(Object.keys(fileMetadata).sort(), ["android", "ios"]);

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(
    sources.includes("/src/platform/phone.ts"),
    `The ${platform} source map does not list the app's own files`,
  );
  const strays = sources.filter((source) =>
    /^\/(dev|test)\/|\/(react-native-web|react-dom|better-sqlite3)\//.test(
      source,
    ),
  );
  assert.deepEqual(strays, [], `Development code is in the ${platform} bundle`);

  const { size } = statSync(`dist/${bundle}`);
  console.log(
    `| ${platform} bundle | bare libraries | ${(size / 1e6).toFixed(2)} MB | ${(size / BARE_BYTES).toFixed(2)}× | 1.2× |`,
  );
  assert.ok(size <= 1.2 * BARE_BYTES, `The ${platform} bundle is too large`);
}

const assets = Object.values(
  readJson<Record<string, { name: string; type: string }>>("assetmap.json"),
);
assert.deepEqual(
  assets
    .filter(({ type }) => type === "ttf")
    .map(({ name }) => name)
    .sort(),
  [...Object.values(FONT), "Ionicons"],
);
