import type { Day } from "../types/fields";
import { compareText } from "../utils/collections";
import { hasCome } from "../utils/days";
import type { Context } from "./context";
import { selectMatchingIds } from "./database/search";
import type { Overview, Summary } from "./dueIndex";

export const searchProfileIds = ({ db }: Context, query: string) =>
  db.read((sql) => selectMatchingIds(sql, query));

/** The first matches in name order. Only these are calculated. */
export const searchProfiles = async (
  { db, index }: Context,
  query: string,
  limit: number,
) =>
  index.summaries(await db.read((sql) => selectMatchingIds(sql, query, limit)));

/** Everyone by their next date, with the retired and the blocked last. */
export const sortByNextDate = ({ byName }: Overview, today: Day): Summary[] =>
  byName
    .map((summary) => ({
      summary,
      next: hasCome(summary.retiresOn, today)
        ? "retired"
        : (summary.dues[0]?.dueDate ?? "never"),
    }))
    .sort((a, b) => compareText(a.next, b.next))
    .map(({ summary }) => summary);
