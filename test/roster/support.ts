import { readFileSync } from "node:fs";
import { join } from "node:path";
import writeXlsxFile from "write-excel-file/universal-single-thread";
import { importRoster, statusOfRow } from "../../src/services/roster/commit";
import { openRoster } from "../../src/services/roster/open";
import { planRoster } from "../../src/services/roster/plan";
import { TODAY } from "../support/careers";
import { fileOf } from "../support/memoryFiles";

export const sample = (name) => readFileSync(join(__dirname, "samples", name));

export const workbookOf = async (sheets) =>
  new Uint8Array(
    await writeXlsxFile(
      Object.entries(sheets).map(([sheet, data]) => ({
        sheet,
        data,
        dateFormat: "dd/mm/yyyy",
      })),
    ).toArrayBuffer(),
  );

export const planOf = async (context, content, choices = {}) => {
  const file = await openRoster(fileOf(content));
  return planRoster(
    context,
    file,
    { table: file.tables[0], dateOrder: null, ruleSetId: "iraq", ...choices },
    TODAY,
  );
};

/** Imports with the preview's defaults, and gives the plan with each row's status. */
export const importAll = async (context, content, verdicts = {}) => {
  const plan = await planOf(context, content);
  const change = await importRoster(context, plan, {
    verdicts,
    label: "Office date",
  });
  return {
    ...plan,
    change,
    statuses: plan.rows.map((row) => statusOfRow(row, verdicts)),
  };
};
