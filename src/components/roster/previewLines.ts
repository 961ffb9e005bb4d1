import { positionOf } from "../../engine/position";
import { describeFault } from "../../i18n/errors";
import type { Wording } from "../../i18n/wording";
import { statusOfRow } from "../../services/roster/commit";
import type {
  Disagreement,
  Verdicts,
} from "../../services/roster/disagreements";
import { changedFields } from "../../services/roster/merge";
import type { RosterPlan } from "../../services/roster/plan";
import type { PlannedRow } from "../../services/roster/planRow";
import type { RosterProblem } from "../../types/roster";
import { groupBy } from "../../utils/collections";
import { validDay } from "../../utils/parseDay";
import type { RowProps } from "../Row";

export const PREVIEW_TABS = [
  "problems",
  "officeDates",
  "flagged",
  "new",
  "changed",
  "unchanged",
] as const;
export type PreviewTab = (typeof PREVIEW_TABS)[number];

type OfficeDateLine = Disagreement & { name: string };
export type PreviewLine =
  (RosterProblem & { key: string }) | OfficeDateLine | PlannedRow;

export const linesByTab = (
  { rows, problems }: RosterPlan,
  verdicts: Verdicts,
): Record<PreviewTab, PreviewLine[]> => {
  const byStatus = groupBy(rows, (row) => statusOfRow(row, verdicts));
  return {
    problems: problems.map((problem, index) => ({
      ...problem,
      key: `problem ${index}`,
    })),
    officeDates: rows.flatMap(({ profile, disagreements }) =>
      disagreements.map((entry) => ({ ...entry, name: profile.name })),
    ),
    flagged: rows.filter(({ flags }) => flags.length > 0),
    new: byStatus.get("new") ?? [],
    changed: byStatus.get("changed") ?? [],
    unchanged: byStatus.get("unchanged") ?? [],
  };
};

const problemRow = (
  wording: Wording,
  { sheet, row, column, value, fault }: RosterProblem,
): RowProps => ({
  icon: "alert-circle-outline",
  tone: "danger",
  title: wording.line(sheet, wording.t("roster.row", { row }), column),
  detail: `${wording.line(value)}\n${describeFault(wording, fault)}`.trim(),
});

const officeDateRow = (
  { t, day }: Wording,
  { name, track, officeDate, appDate, periods }: OfficeDateLine,
): RowProps => ({
  title: name,
  detail: [
    t(`next.${track}`),
    t("roster.officeSays", { date: day(officeDate) }),
    t("roster.appSays", {
      date: appDate ? day(appDate) : t("statuses.blocked"),
    }),
  ].join("\n"),
  pills: periods ? [] : [{ label: t("roster.cannotKeep"), tone: "caution" }],
});

const changesOf = ({ t, day, own }: Wording, { change }: PlannedRow) => {
  if (!change?.before) return [];
  const { before, after } = change;
  const show = (value: string | number | null) => {
    const date = validDay(value);
    return date ? day(date) : own(String(value || "—"));
  };
  return changedFields(before.profile, after.profile).map((field) =>
    t("roster.fieldChange", {
      field: t(`columns.${field}`),
      from: show(before.profile[field]),
      to: show(after.profile[field]),
    }),
  );
};

const employeeRow = (wording: Wording, planned: PlannedRow): RowProps => {
  const { t, line, position } = wording;
  const { row, profile, flags, change } = planned;
  const letters =
    (change?.after.letters.length ?? 0) - (change?.before?.letters.length ?? 0);
  const summary = line(
    t("roster.row", { row }),
    position(positionOf(profile)),
    profile.employeeNumber,
    letters > 0 && t("roster.newLetters", { total: letters }),
  );
  return {
    title: profile.name,
    detail: [summary, ...changesOf(wording, planned)].join("\n"),
    pills: flags.map((flag) => ({
      label: t(`roster.flags.${flag}`),
      tone: "caution",
    })),
  };
};

export const rowOfLine = (wording: Wording, line: PreviewLine) => {
  if ("fault" in line) return problemRow(wording, line);
  return "officeDate" in line
    ? officeDateRow(wording, line)
    : employeeRow(wording, line);
};
