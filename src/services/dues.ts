import { covers } from "../engine/periods";
import type { Day } from "../types/fields";
import type { TrackScope } from "../types/period";
import type { DueWindow } from "../types/routes";
import { foldText } from "../utils/arabic";
import { compareText } from "../utils/collections";
import { hasCome, later, monthEnd, monthStart, shift } from "../utils/days";
import type { DueEntry, Overview } from "./dueIndex";

/** Both ends are included; null leaves that end open. */
export interface DayRange {
  from: Day | null;
  to: Day | null;
}

/** One employer, with every way in which the profiles spell it. */
export interface Employer {
  name: string;
  spellings: Set<string | null>;
}

export interface DueFilter extends DayRange {
  scope: TrackScope;
  employer: Employer | null;
}

export const windowRange = (
  window: Exclude<DueWindow, "range">,
  today: Day,
): DayRange =>
  ({
    overdue: { from: null, to: shift(today, 0, -1) },
    thisMonth: { from: monthStart(today), to: monthEnd(today) },
    threeMonths: { from: today, to: shift(today, 3) },
  })[window];

export const lacksLastDate = ({ doubtfulFrom }: DueEntry, today: Day) =>
  hasCome(doubtfulFrom, today);

export const listEmployers = ({ byName }: Overview): Employer[] => {
  const employers = new Map<string, Employer>();
  for (const name of new Set(byName.map(({ profile }) => profile.employer))) {
    if (!name) continue;
    const key = foldText(name);
    const employer = employers.get(key) ?? { name, spellings: new Set() };
    employer.spellings.add(name);
    employers.set(key, employer);
  }
  return [...employers]
    .sort(([a], [b]) => compareText(a, b))
    .map(([, employer]) => employer);
};

/** Who is due, soonest first. Anyone who has retired by today or by their date is listed apart. */
export const listDues = (
  { dues }: Overview,
  { from, to, scope, employer }: DueFilter,
  today: Day,
) => {
  const serving: DueEntry[] = [];
  const retired: DueEntry[] = [];
  for (const due of dues) {
    if (to && due.dueDate > to) break;
    if (from && due.dueDate < from) continue;
    if (
      !covers(scope, due.track) ||
      (employer && !employer.spellings.has(due.profile.employer))
    )
      continue;
    (hasCome(due.retiresOn, later(today, due.dueDate))
      ? retired
      : serving
    ).push(due);
  }
  return { serving, retired };
};

export type DueList = ReturnType<typeof listDues>;
