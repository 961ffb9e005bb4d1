import type { Letter } from "../types/letter";
import { changeSomeCareers } from "./careers";
import type { Context } from "./context";

/** Gives each employee a copy of one letter, except those appointed after its date. */
export const addLetterToAll = (
  context: Context,
  ids: readonly string[],
  letter: Letter,
) =>
  changeSomeCareers(context, ids, (career) =>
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
