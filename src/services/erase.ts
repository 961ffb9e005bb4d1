import type { AppPlatform } from "../types/platform";
import { refusingAs } from "../utils/refusals";

/**
 * Leaves a fresh install. The database must be closed: its file is deleted,
 * because deleted rows would stay behind in its free pages.
 */
export const eraseEverything = ({
  database,
  files,
  preferences,
}: Pick<AppPlatform, "database" | "files" | "preferences">) =>
  refusingAs("eraseFailed", async () => {
    await files.clearCache();
    await preferences.clear();
    await database.remove();
  });
