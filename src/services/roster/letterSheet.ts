import { letterEntry } from "../../engine/entryRules";
import type { Career } from "../../types/career";
import { type Day, fault, type FaultCode } from "../../types/fields";
import { type Letter, USUAL_MONTHS } from "../../types/letter";
import type {
  LetterField,
  RosterField,
  RosterProblem,
  SheetTable,
} from "../../types/roster";
import { foldName, foldText } from "../../utils/arabic";
import { groupBy, withRow } from "../../utils/collections";
import { cellText, type FileDateOrder, numberKey } from "./cells";
import { entryRows, readValues, type RosterRow } from "./rows";
import { cellAt, problemAt, rowNumbers } from "./table";

const COLUMN_OF: Record<string, LetterField> = {
  date: "letterDate",
  months: "letterMonths",
  orderRef: "letterRef",
};

const isSameLetter = (a: Letter, b: Letter) =>
  a.date === b.date &&
  a.kind === b.kind &&
  (!a.orderRef || !b.orderRef || foldText(a.orderRef) === foldText(b.orderRef));

/** Makes the function that finds whose letter it is. A namesake on a bad row makes a name ambiguous too. */
const ownerFinder = (table: SheetTable<RosterField>, roster: RosterRow[]) => {
  const good = new Map(roster.map((source) => [source.row, source]));
  const byNumber = new Map(
    roster.map((source) => [numberKey(source.values.employeeNumber), source]),
  );
  const byName = groupBy(rowNumbers(table), (row) =>
    foldName(cellText(cellAt(table, row, "name"))),
  );

  return (number: string | undefined, name = ""): RosterRow | FaultCode => {
    const folded = foldName(name);
    const [row = 0, rival] = byName.get(folded) ?? [];
    if (!number)
      return rival ? "ambiguousPerson" : (good.get(row) ?? "unknownPerson");
    const owner = byNumber.get(numberKey(number));
    if (!owner) return "unknownPerson";
    // One sheet may give three names where the other gives four.
    const known = foldName(owner.values.name);
    return known.startsWith(folded) || folded.startsWith(known)
      ? owner
      : "otherPerson";
  };
};

/** Reads the optional letters sheets into the letters of each roster row. They have no ids yet. */
export const readLetterSheets = (
  sheets: SheetTable<LetterField>[],
  rosterTable: SheetTable<RosterField>,
  roster: RosterRow[],
  order: FileDateOrder,
  today: Day,
) => {
  const schema = letterEntry(null, today);
  const letters = new Map<RosterRow, Letter[]>();
  const add = (owner: RosterRow, letter: Letter) => {
    const own = letters.get(owner) ?? [];
    // Without its number, a second letter of the same day may be a real one.
    const repeated =
      letter.orderRef &&
      own.some((other) => other.orderRef && isSameLetter(other, letter));
    if (!repeated) letters.set(owner, [...own, letter]);
  };

  const readSheet = (table: SheetTable<LetterField>) => {
    const findOwner = ownerFinder(rosterTable, roster);
    const problems: RosterProblem[] = [];
    for (const row of entryRows(table, "letterDate")) {
      const values = readValues(
        table,
        row,
        order,
        ["letterKind", "letterDate"],
        problems,
      );
      if (!values?.letterKind) continue;
      const {
        employeeNumber,
        name,
        letterKind: kind,
        letterDate: date,
        letterRef: orderRef,
      } = values;
      const months = values.letterMonths ?? USUAL_MONTHS[kind];
      const { data: letter, error } = schema.safeParse({
        id: "new",
        profileId: "new",
        date,
        kind,
        months,
        orderRef,
      });
      const owner = findOwner(employeeNumber, name);
      const report = (field: LetterField, message: string) =>
        problems.push(problemAt(table, row, field, message));

      if (typeof owner === "string")
        report(employeeNumber ? "employeeNumber" : "name", fault(owner));
      else if (!letter)
        for (const { path, message } of error.issues)
          report(COLUMN_OF[String(path[0])] ?? "letterKind", message);
      else if (letter.date < owner.values.appointmentDate)
        report("letterDate", fault("beforeAppointment"));
      else add(owner, letter);
    }
    return problems.map((problem) => ({ sheet: table.name, ...problem }));
  };
  return { problems: sheets.flatMap(readSheet), letters };
};

/** Adds the letters that a career does not have yet, so that a second import repeats none. */
export const withNewLetters = (
  career: Career,
  letters: Letter[],
  newId: () => string,
): Career => {
  const unpaired = [...career.letters];
  const paired = letters.map((letter) => {
    const index = unpaired.findIndex((stored) => isSameLetter(stored, letter));
    const [twin] = index < 0 ? [] : unpaired.splice(index, 1);
    if (!twin) return { ...letter, id: newId(), profileId: career.profile.id };
    // The usual months may only be standing in for an empty cell, which changes nothing.
    return letter.months === USUAL_MONTHS[letter.kind]
      ? twin
      : { ...twin, months: letter.months };
  });
  return { ...career, letters: paired.reduce(withRow, career.letters) };
};
