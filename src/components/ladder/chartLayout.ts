import type { Rung } from "../../engine/ladder";
import type { Day } from "../../types/fields";
import { dayFromParts, daysBetween, later, yearOf } from "../../utils/days";

export const CHART_HEIGHT = 210;
const MARGIN = { axis: 40, far: 14, top: 14, bottom: 24 };

/** Round values from `low` to `high`, at most `most` of them. */
const ticks = (low: number, high: number, most: number) => {
  const unit = 10 ** Math.floor(Math.log10(Math.max((high - low) / most, 1)));
  const step =
    [1, 2, 5]
      .map((factor) => factor * unit)
      .find((size) => (high - low) / size < most) ?? 10 * unit;
  const values: number[] = [];
  for (let value = Math.ceil(low / step) * step; value <= high; value += step)
    values.push(value);
  return values;
};

/** Where everything on the salary chart goes. Time runs in the direction of reading. */
export const layOutChart = (
  rungs: Rung[],
  horizon: Day,
  today: Day,
  width: number,
  rtl: boolean,
) => {
  const first = rungs[0]?.date ?? today;
  const last = later(horizon, rungs.at(-1)?.date ?? horizon);
  const salaries = rungs.map(({ salary }) => salary);
  const low = Math.min(...salaries) * 0.9;
  const high = Math.max(...salaries) * 1.04 + 1;
  const floor = CHART_HEIGHT - MARGIN.bottom;

  const mirror = (x: number) => (rtl ? width - x : x);
  const xOf = (day: Day) =>
    mirror(
      MARGIN.axis +
        (daysBetween(first, day) /
          Math.max(daysBetween(first, later(last, today)), 1)) *
          (width - MARGIN.axis - MARGIN.far),
    );
  const yOf = (salary: number) =>
    floor - ((salary - low) / (high - low)) * (floor - MARGIN.top);
  const point = ({ date, salary }: Pick<Rung, "date" | "salary">) =>
    `${xOf(date)} ${yOf(salary)}`;
  // A step across unrecorded years would claim that the salary stood still in them.
  const stairs = (date: Day, steps: Rung[], until: Day, acrossGap = "M") => {
    const treads = steps.map((rung) =>
      rung.afterGap
        ? acrossGap + point(rung)
        : `H${xOf(rung.date)}V${yOf(rung.salary)}`,
    );
    return `M${point({ date, salary: salaryOn(date) })}${treads.join("")}H${xOf(until)}`;
  };

  // An overdue grant is projected on its past date, so the dashed line can leave the solid one before today.
  const recorded = rungs.filter((rung) => !rung.projected);
  const projected = rungs.filter((rung) => rung.projected);
  const now = later(
    recorded.at(-1)?.date ?? first,
    today < last ? today : last,
  );
  const fork =
    projected[0] && projected[0].date < now ? projected[0].date : now;
  const salaryOn = (day: Day) =>
    recorded.findLast(({ date }) => date <= day)?.salary ?? low;

  return {
    recordedPath: stairs(first, recorded, now),
    recordedArea: `${stairs(first, recorded, now, "L")}V${floor}H${xOf(first)}Z`,
    gapPath: recorded
      .map((rung, index) => {
        const before = recorded[index - 1];
        return before && rung.afterGap
          ? `M${point(before)}L${point(rung)}`
          : "";
      })
      .join(""),
    projectedPath: stairs(fork, projected, last),
    promotions: rungs
      .filter(({ kind }) => kind === "promotion")
      .map((rung) => ({
        x: xOf(rung.date),
        y: yOf(rung.salary),
        projected: rung.projected,
      })),
    today: { x: xOf(today), top: MARGIN.top / 2, bottom: floor },
    plot: {
      near: mirror(MARGIN.axis),
      far: mirror(width - MARGIN.far),
      labelX: mirror(MARGIN.axis / 2 - 4),
    },
    salaryTicks: ticks(low / 1000, high / 1000, 5).map((thousands) => ({
      thousands,
      y: yOf(thousands * 1000),
    })),
    yearTicks: ticks(
      yearOf(first) + 1,
      yearOf(later(last, today)),
      Math.max(width / 60, 2),
    ).map((year) => ({ year, x: xOf(dayFromParts(year, 1, 1)) })),
  };
};
