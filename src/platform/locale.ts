import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";
import type { Locale } from "../types/platform";
import { deviceLanguages } from "./deviceLanguages";
import { cacheUnder } from "./preferences";

/** The direction that the last reload was for. If it did not take, as in Expo Go, another would loop. */
const lastReload = cacheUnder("reloadedForRtl");

export const phoneLocale: Locale = {
  deviceLanguages,
  applyDirection: async (rtl, beforeReload) => {
    I18nManager.allowRTL(rtl);
    I18nManager.forceRTL(rtl);
    if (I18nManager.isRTL === rtl)
      return lastReload.clear().catch(() => undefined);
    if ((await lastReload.read()) === String(rtl)) return;
    await lastReload.write(String(rtl));
    await beforeReload();
    await reloadAppAsync();
  },
  // React Native mirrors the whole window itself.
  Root: ({ children }) => children,
};
