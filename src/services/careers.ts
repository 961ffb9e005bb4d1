import type { Career } from "../types/career";
import { Refusal } from "../types/refusal";
import { chunked } from "../utils/collections";
import { startPacing } from "../utils/pacing";
import { toRefusal } from "../utils/refusals";
import type { Context } from "./context";
import {
  applyEdits,
  checked,
  diffCareer,
  type Edit,
  revertEdits,
} from "./database/edits";
import { CAREERS_PER_CALL, selectCareers } from "./database/selectCareers";
import type { Sql } from "./database/tables";

/** What a change did, which `undoChange` can put back exactly. */
export type Change = Edit[];

export const loadCareer = async ({ db }: Context, profileId: string | null) =>
  profileId
    ? ((await db.read((sql) => selectCareers(sql, [profileId])))[0] ?? null)
    : null;

const mapInChunks = async <T>(
  sql: Sql,
  ids: readonly string[],
  visit: (career: Career) => T,
) => {
  const pace = startPacing();
  const results: T[] = [];
  for (const chunk of chunked(ids, CAREERS_PER_CALL)) {
    await pace();
    results.push(...(await selectCareers(sql, chunk)).map(visit));
  }
  return results;
};

/** Visits many careers while holding few in memory. */
export const mapCareers = <T>(
  { db }: Context,
  ids: readonly string[],
  visit: (career: Career) => T,
) => db.read((sql) => mapInChunks(sql, ids, visit));

/** Loads careers, changes them with a pure function, and stores the difference in one transaction. */
export const changeCareers = (
  { db, host }: Context,
  ids: readonly string[],
  change: (career: Career) => Career,
): Promise<Change> =>
  db.write(ids, async (sql) => {
    const now = host.now().toISOString();
    const perCareer = await mapInChunks(sql, ids, (career) =>
      diffCareer(career, change(career), now),
    );
    if (perCareer.length < ids.length) throw new Refusal("gone");
    const edits = checked(perCareer.flat());
    await applyEdits(sql, edits);
    return edits;
  });

/** For a bulk action that may leave people out: it refuses if it leaves out everyone. */
export const changeSomeCareers: typeof changeCareers = async (
  context,
  ids,
  change,
) => {
  const edits = await changeCareers(context, ids, change);
  if (edits.length === 0) throw new Refusal("everyoneLeftOut");
  return edits;
};

export const undoChange = ({ db }: Context, change: Change) =>
  db
    .write(
      change.map(({ profileId }) => profileId),
      (sql) => revertEdits(sql, change),
    )
    // A constraint fails when the profile is gone, or a deleted rating's year was used again.
    .catch((error: unknown) => Promise.reject(toRefusal(error, "undoStale")));
