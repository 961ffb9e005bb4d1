import type { Cell } from "write-excel-file/universal-single-thread";
import type { Wording } from "../../i18n/wording";
import { LETTER_KINDS } from "../../types/letter";
import {
  LETTER_FIELDS,
  ROSTER_FIELDS,
  type RosterField,
  type SheetField,
} from "../../types/roster";
import type { Context } from "../context";
import { dueDateOf, type Summary } from "../dueIndex";
import {
  dateCell,
  employeeNumberCell,
  shareWorkbook,
} from "../reports/spreadsheet";

const WIDE: readonly SheetField[] = ["name", "employer", "letterKind"];
/** Rows of the template whose number cell is formatted as text, to keep leading zeros. */
const TEMPLATE_ROWS = 2_000;
/** The next dates already hold any seniority. */
const EXPORTED = ROSTER_FIELDS.filter((field) => field !== "seniorityMonths");

const columnsOf = ({ t }: Wording, fields: readonly SheetField[]) =>
  fields.map((field) => ({
    heading: t(`columns.${field}`),
    width: WIDE.includes(field) ? 32 : 20,
  }));

const cellOf = (
  summary: Summary,
  field: Exclude<RosterField, "seniorityMonths">,
): Cell => {
  switch (field) {
    case "nextIncrementDate":
      return dateCell(dueDateOf(summary, "increment"));
    case "nextPromotionDate":
      return dateCell(dueDateOf(summary, "promotion"));
    case "appointmentDate":
    case "lastIncrementDate":
    case "lastPromotionDate":
    case "birthDate":
      return dateCell(summary.profile[field]);
    case "employeeNumber":
      return employeeNumberCell(summary.profile.employeeNumber);
    default:
      return summary.profile[field];
  }
};

export const exportRoster = async (
  { host, index }: Context,
  wording: Wording,
) => {
  const { byName } = await index.overview();
  const rows = byName.map((summary) =>
    EXPORTED.map((field) => cellOf(summary, field)),
  );
  await shareWorkbook(host, wording, "roster", [
    {
      name: wording.t("roster.sheet"),
      columns: columnsOf(wording, EXPORTED),
      rows,
    },
  ]);
};

export const exportRosterTemplate = ({ host }: Context, wording: Wording) => {
  const { t, list } = wording;
  const blankSheet = (name: string, fields: readonly SheetField[]) => {
    const row = fields.map((field): Cell =>
      field === "employeeNumber" ? employeeNumberCell(null) : null,
    );
    return {
      name,
      columns: columnsOf(wording, fields),
      rows: Array.from({ length: TEMPLATE_ROWS }, () => row),
    };
  };
  const kinds = list(LETTER_KINDS.map((kind) => t(`letterKinds.${kind}`)));
  return shareWorkbook(host, wording, "template", [
    blankSheet(t("roster.sheet"), ROSTER_FIELDS),
    blankSheet(t("lists.letters"), LETTER_FIELDS),
    {
      name: t("roster.helpSheet"),
      columns: [{ heading: t("roster.helpSheet"), width: 150 }],
      rows: [
        [t("roster.needs")],
        [t("roster.helpDates")],
        [t("roster.helpLetters", { kinds })],
      ],
    },
  ]);
};
