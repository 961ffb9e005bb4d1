import { outcomeIn } from "../../engine/outcome";
import { describeOutcome } from "../../i18n/explain";
import type { Wording } from "../../i18n/wording";
import type { Tone } from "../../theme/tokens";
import type { Cycle, Item, Outcome, Step } from "../../types/calculation";
import type { Career } from "../../types/career";
import { type Track, TRACKS } from "../../types/scale";
import type { PillProps } from "../Pill";

export const toneOfStep = ({ item, deltaMonths, deltaDays }: Step): Tone => {
  const change = deltaMonths || deltaDays;
  if (!item || change === 0) return "neutral";
  return change < 0 ? "good" : "caution";
};

const toneOf = (outcome: Outcome): Tone => {
  if (!outcome.reason) return toneOfStep(outcome.step);
  return outcome.reason === "waits" ? "info" : "neutral";
};

/** What a record did: one pill when both tracks agree, else one for each. */
export const outcomePills = (
  wording: Wording,
  career: Career,
  cycles: Record<Track, Cycle>,
  list: Item["list"],
  recordId: string,
): PillProps[] => {
  const pills = TRACKS.flatMap((track) => {
    const outcome = outcomeIn(cycles[track], list, recordId);
    return outcome
      ? {
          track,
          label: describeOutcome(wording, career, cycles[track], outcome),
          tone: toneOf(outcome),
        }
      : [];
  });
  const [first, second] = pills;
  if (first && first.label === second?.label)
    return [{ label: first.label, tone: first.tone }];
  return pills.map(({ track, label, tone }) => ({
    label: `${wording.t(`scopes.${track}`)}: ${label}`,
    tone,
  }));
};
