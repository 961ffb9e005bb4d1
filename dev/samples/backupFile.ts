import { BACKUP_FORMAT } from "../../src/services/backup/format";
import { type Career, RECORD_LISTS } from "../../src/types/career";
import { IRAQI_RULES, STANDARD_RULES } from "../../src/types/ruleSet";
import { DEFAULT_SETTINGS, type Settings } from "../../src/types/settings";

/** The content of a backup that holds these careers, with the first one active. */
export const backupOf = (
  careers: Career[],
  settings: Partial<Settings> = {},
) => ({
  format: BACKUP_FORMAT,
  schemaVersion: 1,
  appVersion: "1.0.0",
  exportedAt: "2027-01-07T09:00:00.000Z",
  settings: {
    ...DEFAULT_SETTINGS,
    activeProfileId: careers[0]?.profile.id ?? null,
    ...settings,
  },
  ruleSets: [
    ...new Map(
      [STANDARD_RULES, IRAQI_RULES, ...careers.map(({ rules }) => rules)].map(
        (rules) => [rules.id, rules],
      ),
    ).values(),
  ],
  profiles: careers.map(({ profile }) => profile),
  ...Object.fromEntries(
    RECORD_LISTS.map((list) => [
      list,
      careers.flatMap((career): object[] => career[list]),
    ]),
  ),
});
