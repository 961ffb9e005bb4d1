import AsyncStorage from "@react-native-async-storage/async-storage";
import type { PreferenceCache } from "../types/platform";

export const cacheUnder = (key: string): PreferenceCache => ({
  read: () => AsyncStorage.getItem(key),
  write: (value) => AsyncStorage.setItem(key, value),
  clear: () => AsyncStorage.removeItem(key),
});

export const preferenceCache = cacheUnder("preferences");
