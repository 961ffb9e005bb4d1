import type { Wording } from "../../i18n/wording";
import type { Order } from "../../types/promotion";
import type { OrderedGrant } from "../orders";
import { markup, tableOf, unbroken } from "./html";
import type { Report } from "./page";

const CHANGE_HEADINGS = [
  "oldGrade",
  "oldStep",
  "oldSalary",
  "newGrade",
  "newStep",
  "newSalary",
] as const;
const SIGNATURES = ["preparedBy", "checkedBy", "approvedBy"] as const;

/** The administrative order itself, ready to sign. */
export const orderReport = (
  { t, day, number }: Wording,
  order: Order,
  opening: string,
  grants: OrderedGrant[],
): Report => {
  const [employer, ...otherEmployers] = new Set(
    grants.map(({ profile }) => profile.employer),
  );
  const headings = [
    t("reports.serial"),
    t("columns.name"),
    t("columns.jobTitle"),
    t("promotion.kind"),
    ...CHANGE_HEADINGS.map((heading) => t(`reports.${heading}`)),
    t("promotion.date"),
  ];
  const rows = grants.map(({ profile, grant, oldSalary }, index) => [
    index + 1,
    profile.name,
    profile.jobTitle,
    t(`tracks.${grant.kind}`),
    grant.from.grade,
    grant.from.step,
    number(oldSalary),
    grant.grade,
    grant.step,
    number(grant.salary),
    unbroken(day(grant.date)),
  ]);
  return {
    subject: "order",
    title: t("reports.order"),
    body: markup`
      ${otherEmployers.length === 0 && markup`<p class="centred">${employer ?? null}</p>`}
      <p><b>${t("reports.orderNumber")}:</b> <bdi>${order.orderRef}</bdi></p>
      <p><b>${t("common.date")}:</b> ${order.orderDate && day(order.orderDate)}</p>
      <p dir="auto">${opening}</p>
      ${tableOf(headings, rows)}
      <p class="aside">${t("reports.salariesAre")}</p>
      <div class="signatures">${SIGNATURES.map((role) => markup`<div>${t(`reports.${role}`)}</div>`)}</div>`,
  };
};
