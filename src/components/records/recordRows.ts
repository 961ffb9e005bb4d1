import { runCycles } from "../../engine/calculate";
import { isPenalty } from "../../engine/letters";
import { recordedMoves } from "../../engine/history";
import {
  describeLetter,
  describePeriod,
  describeRating,
} from "../../i18n/describeRecords";
import type { Wording } from "../../i18n/wording";
import type { Career, Entities, RecordList } from "../../types/career";
import { compareText } from "../../utils/collections";
import type { RowProps } from "../Row";
import { TRACK_LOOKS } from "../trackLooks";
import { outcomePills } from "./outcomePills";

export interface RecordRow {
  record: Entities[RecordList];
  /** What the list is sorted by. */
  date: string;
  look: RowProps;
}

const PERIOD_LOOKS = {
  add: { icon: "add-circle-outline", tone: "good" },
  subtract: { icon: "remove-circle-outline", tone: "caution" },
  none: { icon: "ellipse-outline", tone: "neutral" },
} as const;

const unsorted = (
  wording: Wording,
  career: Career,
  list: RecordList,
): RecordRow[] => {
  const { t, day, line, own, move } = wording;
  switch (list) {
    case "servicePeriods":
      return career.servicePeriods.map((record) => ({
        record,
        date:
          record.startDate ??
          record.countsFrom ??
          record.usedForIncrementOn ??
          record.usedForPromotionOn ??
          "undated",
        look: {
          ...describePeriod(wording, record),
          ...PERIOD_LOOKS[record.effect],
        },
      }));
    case "ratings":
      return career.ratings.map((record) => ({
        record,
        date: String(record.year),
        look: {
          ...describeRating(wording, record),
          icon: "star-outline",
          tone:
            career.rules.ratingDelayMonths[record.value] > 0
              ? "caution"
              : "good",
        },
      }));
    case "promotions":
      return recordedMoves(career).map(({ record, from, to }) => ({
        record,
        date: record.date,
        look: {
          ...TRACK_LOOKS[record.kind],
          title: line(t(`tracks.${record.kind}`), day(record.date)),
          detail: line(
            move(from, to),
            record.orderRef && t("orders.named", { ref: own(record.orderRef) }),
          ),
        },
      }));
    case "letters":
      return career.letters.map((record) => ({
        record,
        date: record.date,
        look: {
          ...describeLetter(wording, record),
          ...(isPenalty(record.kind)
            ? { icon: "alert-circle-outline", tone: "caution" }
            : { icon: "mail-open-outline", tone: "good" }),
        },
      }));
  }
};

/** One of a career's lists, newest first, each row with what its record did to the dates. */
export const recordRows = (
  wording: Wording,
  career: Career,
  list: RecordList,
) => {
  const rows = unsorted(wording, career, list)
    .reverse()
    .sort((a, b) => compareText(b.date, a.date));
  if (list === "promotions") return rows;
  const cycles = runCycles(career);
  return rows.map((row) => ({
    ...row,
    look: {
      ...row.look,
      pills: outcomePills(wording, career, cycles, list, row.record.id),
    },
  }));
};
