import type { PreferenceCache } from "../types/platform";
import { type Preferences, preferencesSchema } from "../types/settings";
import { sameData } from "../utils/collections";

// The database is the source of truth. The cache only lets a screen speak the
// user's language when the database will not open, so its failures are ignored.

const DEFAULTS = preferencesSchema.parse({});

export const readPreferences = (cache: PreferenceCache): Promise<Preferences> =>
  cache
    .read()
    .then((text) => preferencesSchema.parse(JSON.parse(text ?? "{}")))
    .catch(() => DEFAULTS);

export const cachePreferences = (
  cache: PreferenceCache,
  { language, dateFormat }: Preferences,
) => {
  const preferences = { language, dateFormat };
  return (
    sameData(preferences, DEFAULTS)
      ? cache.clear()
      : cache.write(JSON.stringify(preferences))
  ).catch(() => undefined);
};
