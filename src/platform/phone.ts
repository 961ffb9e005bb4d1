import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { File } from "expo-file-system";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { defaultDatabaseDirectory } from "expo-sqlite";
import type { AppPlatform } from "../types/platform";
import { DATABASE_NAME, sqliteFile } from "./database";
import { phoneDayPicker } from "./dayPicker";
import { phoneFiles, toReadable } from "./files";
import { phoneHaptics } from "./haptics";
import { phoneLocale } from "./locale";
import { preferenceCache } from "./preferences";
import { phonePrinter } from "./printer";

export const createPhonePlatform = (): AppPlatform => {
  void preventAutoHideAsync();
  return {
    database: {
      ...sqliteFile,
      raw: async () =>
        toReadable(
          new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME),
        ),
    },
    files: phoneFiles,
    printer: phonePrinter,
    appVersion: Constants.expoConfig?.version ?? "",
    newId: randomUUID,
    now: () => new Date(),
    locale: phoneLocale,
    preferences: preferenceCache,
    haptics: phoneHaptics,
    dayPicker: phoneDayPicker,
    hideSplash: hide,
  };
};
