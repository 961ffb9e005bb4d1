import { z } from "zod";
import { freeText, instantSchema } from "../../types/fields";
import type { ReadableFile } from "../../types/platform";
import { Refusal } from "../../types/refusal";
import { settingsSchema } from "../../types/settings";
import type { Progress } from "../../utils/pacing";
import { refusingAs } from "../../utils/refusals";
import { MIGRATIONS } from "../database/migrations";
import { readText, refuseLargerThan } from "../files";
import { checkLists, checkRow } from "./check";
import { type Backup, BACKUP_FORMAT, MAX_BACKUP_MEGABYTES } from "./format";

const headSchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.int().min(1),
  // These two only fill the preview, so they are no reason to refuse someone's data.
  appVersion: freeText.nullable().catch(null),
  exportedAt: instantSchema.nullable().catch(null),
});

/** Reads, migrates and checks a backup in memory. It touches no stored data. */
export const readBackup = async (
  source: ReadableFile,
  onProgress?: Progress,
  migrations = MIGRATIONS,
): Promise<Backup> => {
  refuseLargerThan(source, MAX_BACKUP_MEGABYTES);
  const json = await refusingAs<unknown>("unreadable", async () =>
    JSON.parse(await readText(source, (share) => onProgress?.(share / 2))),
  );
  const file = headSchema.safeParse(json).data;
  if (!file) throw new Refusal("notABackup");
  if (file.schemaVersion > migrations.length) throw new Refusal("newerBackup");
  for (const { upgradeBackup } of migrations.slice(file.schemaVersion))
    await refusingAs("notABackup", () => upgradeBackup?.(file));

  const lists = await checkLists(file, (share) =>
    onProgress?.((1 + share) / 2),
  );
  if (!file.settings) throw new Refusal("missingList", { list: "settings" });
  const settings = checkRow(settingsSchema, "settings", 0, file.settings);
  if (!lists.profiles.some(({ id }) => id === settings.activeProfileId))
    settings.activeProfileId = null;
  return {
    ...lists,
    settings,
    appVersion: file.appVersion,
    exportedAt: file.exportedAt,
  };
};
