import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import { join, resolve } from "node:path";
import { dependencies } from "../../package.json";
import { scratchPath } from "../support/store";

const project = scratchPath("project");
const generated = (path) => readFileSync(join(project, path), "utf8");
const permissionsIn = (manifest) => [
  ...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g),
];

// Prebuild only writes files, so it needs neither SDK.
beforeAll(() => {
  for (const name of ["app.json", "package.json", "plugins", "assets"])
    cpSync(name, join(project, name), { recursive: true });
  symlinkSync(
    resolve("node_modules"),
    join(project, "node_modules"),
    "junction",
  );
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "prebuild", "--no-install"],
    {
      cwd: project,
      stdio: "pipe",
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        EXPO_NO_TELEMETRY: "1",
      },
    },
  );
});

test("a release removes every permission that the template or a library asks for", () => {
  const own = permissionsIn(
    generated("android/app/src/main/AndroidManifest.xml"),
  );
  expect(own.filter(([tag]) => !tag.includes('tools:node="remove"'))).toEqual(
    [],
  );
  const asked = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) =>
      permissionsIn(readFileSync(path, "utf8")).map(([, name]) => name),
    );
  expect(own.map(([, name]) => name)).toEqual(
    expect.arrayContaining([...asked, "android.permission.INTERNET"]),
  );
});

test("only a debug build has INTERNET", () => {
  expect(
    permissionsIn(generated("android/app/src/debug/AndroidManifest.xml")).map(
      ([, name]) => name,
    ),
  ).toEqual(["android.permission.INTERNET"]);
});

test("Android neither backs the data up nor transfers it", () => {
  expect(generated("android/app/src/main/AndroidManifest.xml")).toMatch(
    /allowBackup="false".*dataExtractionRules="@xml\/data_extraction_rules"/,
  );
  expect(
    generated("android/app/src/main/res/xml/data_extraction_rules.xml"),
  ).toMatch(
    /<cloud-backup>.*exclude domain="file".*<device-transfer>.*exclude domain="file"/s,
  );
});

// Expo does not write an iOS project on Windows.
(process.platform === "win32" ? test.skip : test)(
  "iOS keeps the database out of backups and asks for nothing",
  () => {
    expect(generated("ios/Sullam/AppDelegate.swift")).toMatch(
      /"SQLite".*isExcludedFromBackup = true/s,
    );
    expect(generated("ios/Sullam/Info.plist")).not.toMatch(
      /UsageDescription|ExpoLocalization_/,
    );
  },
);

test("a release is never signed with the debug key, and Arabic is not clipped", () => {
  expect(generated("android/app/build.gradle")).toContain(
    "android.buildTypes.release.signingConfig = null",
  );
  expect(generated("android/app/src/main/res/values/styles.xml")).toMatch(
    /useBoundsForWidth"[^>]*>false</,
  );
});
