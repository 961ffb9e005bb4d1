import { useMemo, useState } from "react";
import type { Overview } from "../../services/dueIndex";
import {
  type DayRange,
  listDues,
  listEmployers,
  windowRange,
} from "../../services/dues";
import type { TrackScope } from "../../types/period";
import type { DueWindow } from "../../types/routes";
import { validDay } from "../../utils/parseDay";
import { useToday } from "../useApp";

export interface DueChoices {
  window: DueWindow;
  scope: TrackScope;
  /** Empty for every employer. */
  employerName: string;
  /** The range's ends as they are typed. */
  from: string | null;
  to: string | null;
}

export const useDueFilter = (overview: Overview, initialWindow: DueWindow) => {
  const today = useToday();
  const [choices, setChoices] = useState<DueChoices>({
    window: initialWindow,
    scope: "both",
    employerName: "",
    ...windowRange("thisMonth", today),
  });
  const employers = useMemo(() => listEmployers(overview), [overview]);
  const employer =
    employers.find(({ name }) => name === choices.employerName) ?? null;

  const rangeOf = (window: DueWindow): DayRange =>
    window === "range"
      ? { from: validDay(choices.from), to: validDay(choices.to) }
      : windowRange(window, today);
  const duesIn = (window: DueWindow) =>
    listDues(
      overview,
      { ...rangeOf(window), scope: choices.scope, employer },
      today,
    );

  // An end that is not a date must not read as no end at all.
  const unreadable =
    choices.window === "range" &&
    [choices.from, choices.to].some((end) => end && !validDay(end));
  const dues = unreadable
    ? { serving: [], retired: [] }
    : duesIn(choices.window);

  return {
    choices,
    setChoices,
    employers,
    range: rangeOf(choices.window),
    dues,
    duesIn,
  };
};

export type DueFilterState = ReturnType<typeof useDueFilter>;
