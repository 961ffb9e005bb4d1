import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { enableScreens } from "react-native-screens";
import appConfig from "../app.json";
import Layout from "../app/_layout";
import { DATABASE_NAME, sqliteFile } from "../src/platform/database";
import { deviceLanguages } from "../src/platform/deviceLanguages";
import { preferenceCache } from "../src/platform/preferences";
import type { AppPlatform } from "../src/types/platform";
import { BrowserDayPicker, DirectedRoot } from "./browser/controls";
import { browserFiles, rawDatabase } from "./browser/files";
import { PhoneFrame } from "./browser/PhoneFrame";
import { browserPrinter } from "./browser/printer";

// As on a phone, so that the tabs out of sight are detached.
enableScreens();

const platform: AppPlatform = {
  database: { ...sqliteFile, raw: () => rawDatabase(DATABASE_NAME) },
  files: browserFiles,
  printer: browserPrinter,
  appVersion: appConfig.expo.version,
  newId: randomUUID,
  now: () => new Date(),
  locale: {
    deviceLanguages,
    applyDirection: async () => {},
    Root: DirectedRoot,
  },
  preferences: preferenceCache,
  haptics: { confirm() {}, remove() {} },
  dayPicker: { presentation: "inline", View: BrowserDayPicker },
  hideSplash() {},
};

const Preview = () => (
  <PhoneFrame>
    <Layout platform={platform} />
  </PhoneFrame>
);

registerRootComponent(Preview);
