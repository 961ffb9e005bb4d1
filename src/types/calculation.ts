import type { RecordList } from "./career";
import type { Day } from "./fields";
import type { Track } from "./scale";

/** Whole calendar months, then days. */
export interface Span {
  months: number;
  days: number;
}

export interface Duration extends Span {
  years: number;
}

export type StepKind =
  | "baseline"
  | "interval"
  | "period"
  | "rating"
  | "thanks"
  | "penalty"
  | "cancellation"
  | "relief"
  | "floor"
  | "cap";

export const SKIP_REASONS = [
  "waits",
  "overLimit",
  "cancelled",
  "againstPenalty",
  "annulled",
  "noEffect",
  "used",
  "spent",
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** What one record would do to a date. Credits are negative. */
export interface Item extends Span {
  kind: StepKind;
  list: Exclude<RecordList, "promotions">;
  recordId: string;
  /** Null for an undated item. */
  date: Day | null;
  /** Set when the item is left out whatever the running date. */
  skip: SkipReason | null;
  /** The penalty that a letter imposes or goes against. */
  penaltyId: string | null;
}

export interface Step {
  kind: StepKind;
  deltaMonths: number;
  deltaDays: number;
  /** The running date after this step. */
  date: Day;
  /** The item, and so the record, behind this step. */
  item: Item | null;
}

export interface Skipped {
  item: Item;
  reason: SkipReason;
}

/** What became of an item in one cycle. */
export type Outcome = Skipped | { item: Item; step: Step; reason?: never };

export interface Due {
  /** Null when the track is blocked. */
  dueDate: Day | null;
  capped: boolean;
}

/** One track from its baseline to its due date. It does not depend on today. */
export interface Cycle extends Due {
  track: Track;
  baseline: Day;
  steps: Step[];
  skipped: Skipped[];
  unusedCredit: Span | null;
}

export type Status = "blocked" | "capped" | "due" | "upcoming";

export interface CalcResult extends Cycle {
  status: Status;
}

export type Warning =
  | { kind: "overlap"; effect: "add" | "subtract"; periodId: string }
  | { kind: "missingRatings"; years: number[] }
  | { kind: "lapsedCap" }
  | { kind: "missingLastDate"; track: Track };
