import type { Lists } from "../../types/career";
import type { Settings } from "../../types/settings";

export const BACKUP_FORMAT = "career-tracker-backup";
export const MAX_BACKUP_MEGABYTES = 200;

/** A backup that has been checked and brought up to the current version. */
export interface Backup extends Lists {
  appVersion: string | null;
  exportedAt: string | null;
  settings: Settings;
}
