import type {
  Cycle,
  Item,
  Skipped,
  Span,
  Step,
  StepKind,
} from "../types/calculation";
import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { Track } from "../types/scale";
import { compareText } from "../utils/collections";
import { negated, shifterFrom, spanBetween } from "../utils/days";
import { capAfter, intervalMonths, isBlocked, lastDateOf } from "./baseline";
import { letterItems } from "./letters";
import { type AppliedPenalty, weighPenalty } from "./penalties";
import { periodItems } from "./periods";
import { ratingItems } from "./ratings";

const isDelay = (item: Item) =>
  item.kind === "penalty" || item.months > 0 || item.days > 0;

/** Undated items as they come, then oldest first, with delays before credits on one day. */
const inWalkingOrder = (a: Item, b: Item) =>
  compareText(a.date ?? "", b.date ?? "") ||
  (a.date ? Number(isDelay(b)) - Number(isDelay(a)) : 0);

const itemsOf = (
  career: Career,
  track: Track,
  baseline: Day,
  letters: Item[],
) => {
  const own = periodItems(career, track, baseline);
  if (track === "increment") own.push(...ratingItems(career, baseline));
  return own.length === 0 ? letters : own.concat(letters).sort(inWalkingOrder);
};

const ruleStep = (kind: StepKind, { months, days }: Span, date: Day): Step => ({
  kind,
  deltaMonths: months,
  deltaDays: days,
  date,
  item: null,
});

/** Works out one track's due date. The list of steps is the calculation itself. */
export const runCycle = (
  career: Career,
  track: Track,
  letters = letterItems(career),
): Cycle => {
  const lastDate = lastDateOf(career, track);
  const baseline = lastDate ?? career.profile.appointmentDate;
  const skipped: Skipped[] = [];
  if (isBlocked(career, track))
    return {
      track,
      baseline,
      dueDate: null,
      capped: false,
      steps: [],
      skipped,
      unusedCredit: null,
    };

  // Each running date is summed afresh from the baseline: chained sums drift at month ends.
  const fromBaseline = shifterFrom(baseline);
  const cap = capAfter(career, baseline);
  const penalties: AppliedPenalty[] = [];
  let months = intervalMonths(career, track);
  let days = 0;
  let date = fromBaseline(months, days);
  let floor = baseline;
  const steps = [
    ruleStep("baseline", { months: 0, days }, baseline),
    ruleStep("interval", { months, days }, date),
  ];

  for (const item of itemsOf(career, track, baseline, letters)) {
    const on = item.date;
    let reason = item.skip;
    if (!reason && on) {
      if (lastDate && on <= lastDate) reason = "spent";
      else if ((on > date && on > floor) || (cap && on > cap)) reason = "waits";
    }
    const deltaMonths =
      !reason && item.penaltyId
        ? weighPenalty(penalties, item, track)
        : item.months;
    if (reason || deltaMonths === null) {
      skipped.push({ item, reason: reason ?? "againstPenalty" });
      continue;
    }
    months += deltaMonths;
    days += item.days;
    date = fromBaseline(months, days);
    if (on && (deltaMonths < 0 || item.days < 0) && on > floor) floor = on;
    steps.push({
      kind: item.kind,
      deltaMonths,
      deltaDays: item.days,
      date,
      item,
    });
  }
  for (const { item, cancelled } of penalties)
    if (cancelled) skipped.push({ item, reason: "cancelled" });

  const unusedCredit = date < floor ? spanBetween(date, floor) : null;
  if (unusedCredit) {
    date = floor;
    steps.push(ruleStep("floor", unusedCredit, date));
  }
  const capped = cap !== null && date > cap;
  if (capped) {
    steps.push(ruleStep("cap", negated(spanBetween(cap, date)), cap));
    date = cap;
  }
  return {
    track,
    baseline,
    dueDate: date,
    capped,
    steps,
    skipped,
    unusedCredit,
  };
};
