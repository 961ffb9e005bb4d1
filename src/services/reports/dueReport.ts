import type { Wording } from "../../i18n/wording";
import type { Day } from "../../types/fields";
import type { Host } from "../../types/platform";
import type { DueEntry } from "../dueIndex";
import { type DueList, lacksLastDate } from "../dues";
import { markup, tableOf, unbroken } from "./html";
import type { Report } from "./page";
import { dateCell, shareWorkbook } from "./spreadsheet";

const columnsOf = ({ t }: Wording) => [
  { heading: t("reports.serial"), width: 6 },
  { heading: t("columns.name"), width: 32 },
  { heading: t("columns.employeeNumber"), width: 18 },
  { heading: t("columns.jobTitle"), width: 20 },
  { heading: t("columns.employer"), width: 28 },
  { heading: t("columns.currentGrade"), width: 9 },
  { heading: t("columns.currentStep"), width: 9 },
  { heading: t("promotion.kind"), width: 12 },
  { heading: t("reports.dueDate"), width: 16 },
  { heading: t("common.note"), width: 22 },
];

const rowsOf = <D>(
  { t }: Wording,
  entries: DueEntry[],
  today: Day,
  dateOf: (day: Day) => D,
) =>
  entries.map((due, index) => {
    const { profile, track, dueDate, capped } = due;
    return [
      index + 1,
      profile.name,
      profile.employeeNumber,
      profile.jobTitle,
      profile.employer,
      profile.currentGrade,
      profile.currentStep,
      t(`tracks.${track}`),
      dateOf(dueDate),
      lacksLastDate(due, today)
        ? t("dues.noLastDate")
        : capped
          ? t("statuses.capped")
          : null,
    ];
  });

/** `filter` says in words what the list was narrowed to. */
export const dueListReport = (
  wording: Wording,
  { serving, retired }: DueList,
  filter: string,
  today: Day,
): Report => {
  const { t, day } = wording;
  const table = (entries: DueEntry[]) =>
    tableOf(
      columnsOf(wording).map(({ heading }) => heading),
      rowsOf(wording, entries, today, (date) => unbroken(day(date))),
    );
  return {
    subject: "due",
    title: t("reports.dueList"),
    body: markup`
      <p class="centred">${filter}</p>
      <p class="centred aside">${t("reports.asOf", { date: day(today) })}</p>
      ${table(serving)}
      ${retired.length > 0 && markup`<h2>${t("dues.retired")}</h2>${table(retired)}`}
      <p class="aside">${t("dashboard.dueMeans")}</p>`,
  };
};

export const exportDueList = (
  host: Host,
  wording: Wording,
  { serving, retired }: DueList,
  today: Day,
) => {
  const sheet = (name: string, entries: DueEntry[]) => ({
    name,
    columns: columnsOf(wording),
    rows: rowsOf(wording, entries, today, dateCell),
  });
  const apart =
    retired.length > 0 ? [sheet(wording.t("dues.retired"), retired)] : [];
  return shareWorkbook(host, wording, "due", [
    sheet(wording.t("dues.title"), serving),
    ...apart,
  ]);
};
