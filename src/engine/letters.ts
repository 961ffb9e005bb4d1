import type { Item } from "../types/calculation";
import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import { type Letter, LETTER_KINDS, type LetterKind } from "../types/letter";
import { compareText } from "../utils/collections";
import { shift } from "../utils/days";

/** Under article 21, three letters of each calendar year count, for seniority or for relief. */
const YEARLY_LIMIT = 3;
const LETTERS_TO_CANCEL: Partial<Record<LetterKind, number>> = {
  notice: 1,
  warning: 2,
};
const LETTERS_TO_RELIEVE = 3;

/** A penalty, and the letters of thanks that have gone against it so far. */
interface Penalty {
  letter: Letter;
  /** The first day on which it is no longer live. */
  endsOn: Day;
  letters: number;
  year: string;
  lettersInYear: number;
  /** The letters that were within their year's limit. */
  earned: number;
  relieved: number;
}

export const isPenalty = (kind: LetterKind) =>
  kind !== "thanks" && kind !== "special_thanks";

const onOneDay = (a: Letter, b: Letter) =>
  Number(isPenalty(b.kind)) - Number(isPenalty(a.kind)) ||
  b.months - a.months ||
  LETTER_KINDS.indexOf(a.kind) - LETTER_KINDS.indexOf(b.kind) ||
  compareText(a.id, b.id);

const oldestFirst = (a: Letter, b: Letter) =>
  a.date > b.date ? 1 : a.date < b.date ? -1 : onOneDay(a, b);

const longestLive = (penalties: Penalty[], day: Day) => {
  let longest: Penalty | undefined;
  for (const penalty of penalties)
    if (
      day < penalty.endsOn &&
      (!longest || penalty.letter.months > longest.letter.months)
    )
      longest = penalty;
  return longest;
};

/** Turns a letter's item into what it does to the penalty. */
const goAgainst = (penalty: Penalty, item: Item, day: Day, year: string) => {
  const { id, kind, months } = penalty.letter;
  penalty.letters += 1;
  penalty.lettersInYear = penalty.year === year ? penalty.lettersInYear + 1 : 1;
  penalty.year = year;
  if (penalty.lettersInYear <= YEARLY_LIMIT) penalty.earned += 1;
  item.penaltyId = id;

  const cut = Math.min(penalty.earned, months) - penalty.relieved;
  if (penalty.letters === LETTERS_TO_CANCEL[kind]) {
    penalty.endsOn = day;
    item.kind = "cancellation";
    item.months = 0 - months;
  } else if (penalty.letters >= LETTERS_TO_RELIEVE && cut > 0) {
    penalty.relieved += cut;
    item.kind = "relief";
    item.months = -cut;
  } else item.skip = "againstPenalty";
};

/** Reads a whole career's letters, oldest first, into one item each. Both tracks share them. */
export const letterItems = ({ letters, rules }: Career): Item[] => {
  const penalties: Penalty[] = [];
  let earningYear = "";
  let earnedInYear = 0;

  return letters
    .slice()
    .sort(oldestFirst)
    .map((letter) => {
      const { id, date, kind, months } = letter;
      const item: Item = {
        kind: "thanks",
        list: "letters",
        recordId: id,
        months: 0 - months,
        days: 0,
        date,
        skip: null,
        penaltyId: null,
      };
      if (letter.annulled) item.skip = "annulled";
      else if (kind === "thanks") {
        const year = date.slice(0, 4);
        const penalty = longestLive(penalties, date);
        if (penalty) goAgainst(penalty, item, date, year);
        else {
          earnedInYear = year === earningYear ? earnedInYear + 1 : 1;
          earningYear = year;
          if (earnedInYear > YEARLY_LIMIT) item.skip = "overLimit";
        }
      } else if (isPenalty(kind)) {
        item.kind = "penalty";
        item.months = months;
        item.penaltyId = id;
        const endsOn = shift(date, rules.incrementMonths + months);
        penalties.push({
          letter,
          endsOn,
          letters: 0,
          year: "",
          lettersInYear: 0,
          earned: 0,
          relieved: 0,
        });
      }
      return item;
    });
};
