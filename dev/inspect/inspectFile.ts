import { describeFault } from "../../src/i18n/errors";
import { wordingFor } from "../../src/i18n/wording";
import { readBackup } from "../../src/services/backup/read";
import { restoreBackup } from "../../src/services/backup/restore";
import { mapCareers } from "../../src/services/careers";
import { type Context, openContext } from "../../src/services/context";
import { readBytes } from "../../src/services/files";
import { importRoster } from "../../src/services/roster/commit";
import { openRoster } from "../../src/services/roster/open";
import { planRoster } from "../../src/services/roster/plan";
import type { Day } from "../../src/types/fields";
import type { ReadableFile } from "../../src/types/platform";
import { STANDARD_RULES } from "../../src/types/ruleSet";
import { nodeHost } from "../node/host";
import { profileReport } from "./report";

const loadBackup = async (context: Context, file: ReadableFile) => {
  const backup = await readBackup(file);
  await restoreBackup(context, backup);
  return { profiles: backup.profiles };
};

/** Imports with the preview's defaults, but under the built-in rules. */
const loadRoster = async (context: Context, file: ReadableFile, today: Day) => {
  const english = wordingFor("en");
  const roster = await openRoster(file);
  const plan = await planRoster(
    context,
    roster,
    { table: roster.tables[0], dateOrder: null, ruleSetId: STANDARD_RULES.id },
    today,
  );
  await importRoster(context, plan, {
    verdicts: {},
    label: english.t("roster.officeDateNote"),
  });
  return {
    profiles: plan.rows.map(({ profile }) => profile),
    problems: plan.problems.map(({ sheet, row, column, fault }) => ({
      sheet,
      row,
      column,
      reason: describeFault(english, fault),
    })),
  };
};

const isBackup = async (file: ReadableFile) =>
  /\.json$/i.test(file.name) ||
  /^\s*\{/.test(new TextDecoder().decode(await readBytes(file, 0, 1024)));

/** Loads a backup or a roster into an empty store with the app's own code, and reports on each profile. */
export const inspectFile = async (
  file: ReadableFile,
  today: Day,
  withTimeline = false,
) => {
  const context = await openContext(nodeHost());
  const { profiles, ...rest } = await (
    (await isBackup(file)) ? loadBackup : loadRoster
  )(context, file, today);
  const ids = profiles.map(({ id }) => id);
  return {
    profiles: await mapCareers(context, ids, (career) =>
      profileReport(career, today, withTimeline),
    ),
    ...rest,
  };
};
