export type RefusalReason =
  | "saveFailed"
  | "loadFailed"
  | "diskFull"
  | "gone"
  | "undoStale"
  | "tooManyProfiles"
  | "everyoneLeftOut"
  | "ruleSetInUse"
  | "ruleSetBuiltIn"
  | "backupFailed"
  | "backupTooLarge"
  | "unreadable"
  | "notABackup"
  | "newerBackup"
  | "fileTooLarge"
  | "missingList"
  | "badRecord"
  | "repeatedId"
  | "repeatedYear"
  | "orphan"
  | "oldExcel"
  | "notUtf8"
  | "notARoster"
  | "brokenQuotes"
  | "unzippedTooLarge"
  | "unmatchedColumns"
  | "exportFailed"
  | "printFailed"
  | "eraseFailed"
  | "openFailed"
  | "migrationFailed"
  | "newerDatabase"
  | "corruptDatabase"
  | "crashed";

/** Something the app will not or could not do. The screen translates the reason. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly details: Record<string, string | number> = {},
    cause?: unknown,
  ) {
    super(reason, { cause });
  }
}
