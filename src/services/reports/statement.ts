import { calculate } from "../../engine/calculate";
import { countedService } from "../../engine/countedService";
import { recordedMoves } from "../../engine/history";
import { positionOf, salaryAt } from "../../engine/position";
import { retirementDate } from "../../engine/retirement";
import { doubtfulTracks, findWarnings } from "../../engine/warnings";
import { describeItem } from "../../i18n/describeRecords";
import {
  describeBlock,
  describeStep,
  describeWarning,
} from "../../i18n/explain";
import type { Wording } from "../../i18n/wording";
import type { CalcResult } from "../../types/calculation";
import type { Career } from "../../types/career";
import type { Day } from "../../types/fields";
import { markup, tableOf, unbroken } from "./html";
import type { Report } from "./page";

const factsOf = (wording: Wording, career: Career, today: Day) => {
  const { t, day } = wording;
  const { profile, rules } = career;
  const retiresOn = retirementDate(career);
  const facts: [string, string | null][] = [
    [t("columns.name"), profile.name],
    [t("columns.employeeNumber"), profile.employeeNumber],
    [t("columns.jobTitle"), profile.jobTitle],
    [t("columns.employer"), profile.employer],
    [t("columns.appointmentDate"), day(profile.appointmentDate)],
    [t("reports.position"), wording.position(positionOf(profile))],
    [
      t("dashboard.salary"),
      wording.dinars(salaryAt(rules, positionOf(profile))),
    ],
    [t("dashboard.service"), wording.duration(countedService(career, today))],
    [t("profile.ruleSet"), wording.ruleSetName(rules)],
    [t("ladder.retirement"), retiresOn && day(retiresOn)],
  ];
  return facts.map(
    ([label, value]) =>
      value && markup`<div><b>${label}:</b> <bdi>${value}</bdi></div>`,
  );
};

const trackOf = (wording: Wording, career: Career, result: CalcResult) => {
  const { t, day } = wording;
  const { track, dueDate, status, steps } = result;
  const heading = markup`<h2>${t(`next.${track}`)}: ${dueDate && day(dueDate)} (${t(`statuses.${status}`)})</h2>`;
  if (!dueDate)
    return markup`${heading}<p>${describeBlock(wording, career, track)}</p>`;

  const rows = steps.map((step, index) => {
    const { title, detail, change } = describeStep(
      wording,
      career,
      result,
      step,
    );
    return [
      index + 1,
      markup`${title} · <span class="aside">${detail}</span>`,
      change,
      unbroken(day(step.date)),
    ];
  });
  // What earlier grants used up would fill pages on a long career and explains nothing here.
  const leftOut = result.skipped
    .filter(
      ({ reason, item }) =>
        reason !== "spent" && (item.date ?? result.baseline) >= result.baseline,
    )
    .map(({ item, reason }) => {
      const { title, detail } = describeItem(wording, career, item);
      return markup`<p class="aside">${title} (${detail}): ${t(`skips.${reason}`)}</p>`;
    });
  return [
    heading,
    tableOf(
      [
        t("reports.serial"),
        t("reports.step"),
        t("reports.change"),
        t("reports.runningDate"),
      ],
      rows,
    ),
    leftOut,
  ];
};

const historyOf = ({ t, day, position }: Wording, career: Career) => {
  if (career.promotions.length === 0)
    return markup`<p>${t("records.empty.promotions")}</p>`;
  const rows = recordedMoves(career).map(({ record, from, to }) => [
    unbroken(day(record.date)),
    t(`tracks.${record.kind}`),
    position(from),
    position(to),
    record.orderRef,
  ]);
  return tableOf(
    [
      t("promotion.date"),
      t("promotion.kind"),
      t("common.from"),
      t("common.to"),
      t("orders.number"),
    ],
    rows,
  );
};

/** One employee's dates with their steps, and the recorded history. */
export const statementReport = (
  wording: Wording,
  career: Career,
  today: Day,
): Report => {
  const { t, day } = wording;
  return {
    subject: "statement",
    title: t("reports.statement"),
    body: markup`
      <p class="centred aside">${t("reports.asOf", { date: day(today) })}</p>
      <div class="facts">${factsOf(wording, career, today)}</div>
      ${Object.values(calculate(career, today)).map((result) => trackOf(wording, career, result))}
      ${doubtfulTracks(career, today).map((track) => markup`<p><b>${t(`next.${track}`)}: ${t("dues.noLastDate")}</b></p>`)}
      <h2>${t("reports.history")}</h2>
      ${historyOf(wording, career)}
      ${findWarnings(career, today).map((warning) => markup`<p class="aside">${describeWarning(wording, warning)}</p>`)}
      <p class="aside">${t("dashboard.dueMeans")} ${t("dashboard.noAllowances")}</p>`,
  };
};
