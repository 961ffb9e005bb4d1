import { create } from "zustand";
import { resolveLanguage } from "../i18n/wording";
import { type Context, openContext } from "../services/context";
import { eraseEverything } from "../services/erase";
import { cachePreferences, readPreferences } from "../services/preferences";
import { loadSettings } from "../services/settings";
import type { AppPlatform } from "../types/platform";
import type { Refusal } from "../types/refusal";
import { DEFAULT_SETTINGS, type Settings } from "../types/settings";
import { sameData } from "../utils/collections";
import { toRefusal } from "../utils/refusals";
import { clearToasts } from "./toasts";

interface Session {
  /** Null while the database is being opened, or could not be. */
  context: Context | null;
  failure: Refusal | null;
  /** Mirrors the database after each commit. It holds the active profile. */
  settings: Settings;
}

export const useSession = create<Session>(() => ({
  context: null,
  failure: null,
  settings: DEFAULT_SETTINGS,
}));

const closeSession = async (failure: Refusal | null = null) => {
  const { context } = useSession.getState();
  useSession.setState({ context: null, failure });
  clearToasts();
  await context?.db.close().catch(() => undefined);
};

/** Leaves the app for the recovery screen. The stored data is not touched. */
export const failSession = (failure: Refusal) => closeSession(failure);

const adoptSettings = async (platform: AppPlatform, settings: Settings) => {
  useSession.setState({ settings });
  await cachePreferences(platform.preferences, settings);
};

const applyDirection = (
  { locale }: AppPlatform,
  beforeReload: () => Promise<void>,
) => {
  const language = resolveLanguage(
    useSession.getState().settings.language,
    locale.deviceLanguages(),
  );
  return locale.applyDirection(language === "ar", beforeReload);
};

/** Any commit can change the settings: a restore brings its own, and deleting a profile clears the active one. */
const followSettings = async (platform: AppPlatform, context: Context) => {
  const before = useSession.getState().settings;
  const settings = await loadSettings(context);
  if (sameData(settings, useSession.getState().settings)) return;
  await adoptSettings(platform, settings);
  if (settings.language !== before.language)
    await applyDirection(platform, closeSession);
};

export const startSession = async (platform: AppPlatform) => {
  await closeSession();
  useSession.setState({
    settings: {
      ...DEFAULT_SETTINGS,
      ...(await readPreferences(platform.preferences)),
    },
  });
  const fail = (error: unknown) => failSession(toRefusal(error, "openFailed"));
  const context = await openContext(platform).catch(fail);
  if (!context) return;
  try {
    await adoptSettings(platform, await loadSettings(context));
    await applyDirection(platform, context.db.close);
    context.db.onChange(
      () => void followSettings(platform, context).catch(fail),
    );
    useSession.setState({ context });
  } catch (error) {
    await context.db.close().catch(() => undefined);
    await fail(error);
  }
  // Copies that were shared or picked last time. Failing to clear them must not stop a launch.
  await platform.files.clearCache().catch(() => undefined);
};

export const eraseAndRestart = async (platform: AppPlatform) => {
  await closeSession();
  await eraseEverything(platform).finally(() => startSession(platform));
};
