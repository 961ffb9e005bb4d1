import type { Letter } from "../types/letter";
import { Refusal } from "../types/refusal";
import { changeCareers } from "./careers";
import type { Context } from "./context";

/** Gives each employee a copy of one letter, except those appointed after its date. */
export const addLetterToAll = async (
  context: Context,
  ids: readonly string[],
  letter: Letter,
) => {
  const change = await changeCareers(context, ids, (career) =>
    letter.date < career.profile.appointmentDate
      ? career
      : {
          ...career,
          letters: [
            ...career.letters,
            {
              ...letter,
              id: context.host.newId(),
              profileId: career.profile.id,
            },
          ],
        },
  );
  if (change.length === 0) throw new Refusal("everyoneLeftOut");
  return change;
};
