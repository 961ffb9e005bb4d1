import type { Career } from "../types/career";
import { compareText } from "../utils/collections";
import { incrementAddsStep } from "./grant";
import { destinationOf, isBehind, originOf } from "./position";

const gradeEnteredOn = ({ profile, promotions }: Career, grade: number) =>
  promotions.find(
    ({ kind, toGrade }) => kind === "promotion" && toGrade === grade,
  )?.date ??
  (grade === profile.currentGrade ? profile.lastPromotionDate : null);

/**
 * The recorded grants, oldest first, each with the move that it made. A record must
 * name a higher step, but an increment from before its grade was entered added none.
 */
export const recordedMoves = (career: Career) =>
  career.promotions
    .map((record) => {
      const from = originOf(record);
      const moved =
        record.kind === "promotion" ||
        incrementAddsStep(
          career.rules,
          record.date,
          gradeEnteredOn(career, record.toGrade),
        );
      return { record, moved, from, to: moved ? destinationOf(record) : from };
    })
    .sort(
      (a, b) =>
        compareText(a.record.date, b.record.date) ||
        Number(isBehind(b.to, a.to)) - Number(isBehind(a.to, b.to)),
    );
