import { runCycles } from "../engine/calculate";
import { retirementDate } from "../engine/retirement";
import { doubtfulFrom } from "../engine/warnings";
import type { Career } from "../types/career";
import type { Day } from "../types/fields";
import type { Profile } from "../types/profile";
import { type Track, TRACKS } from "../types/scale";
import { chunked, compareText } from "../utils/collections";
import { type Progress, startPacing } from "../utils/pacing";
import type { Database } from "./database/database";
import { selectMatchingIds } from "./database/search";
import { CAREERS_PER_CALL, selectCareers } from "./database/selectCareers";

/** One employee's next increment or next promotion. */
export interface DueEntry {
  profile: Profile;
  retiresOn: Day | null;
  track: Track;
  dueDate: Day;
  capped: boolean;
  /** From this day the date is probably wrong, for want of a last date. */
  doubtfulFrom: Day | null;
}

/** What a list needs to know of a career. */
export interface Summary {
  profile: Profile;
  retiresOn: Day | null;
  /** Soonest first, without blocked tracks. */
  dues: DueEntry[];
}

export interface Overview {
  byName: Summary[];
  /** Everyone's dues, soonest first and then by name. */
  dues: DueEntry[];
}

/** Due dates, calculated on demand and kept in memory until a commit touches them. */
export interface DueIndex {
  summaries(ids: readonly string[]): Promise<Summary[]>;
  /** Calculates whoever is missing, in chunks. Once `signal` aborts, it stops and rejects. */
  overview(onProgress?: Progress, signal?: AbortSignal): Promise<Overview>;
}

const soonestFirst = (a: DueEntry, b: DueEntry) =>
  compareText(a.dueDate, b.dueDate);

export const dueDateOf = ({ dues }: Summary, track: Track) =>
  dues.find((due) => due.track === track)?.dueDate ?? null;

const summarise = (career: Career): Summary => {
  const { profile } = career;
  const cycles = runCycles(career);
  const retiresOn = retirementDate(career);
  const dues = TRACKS.flatMap((track) => {
    const { dueDate, capped } = cycles[track];
    return dueDate
      ? {
          profile,
          retiresOn,
          track,
          dueDate,
          capped,
          doubtfulFrom: doubtfulFrom(career, track),
        }
      : [];
  });
  return { profile, retiresOn, dues: dues.sort(soonestFirst) };
};

export const createDueIndex = (db: Database): DueIndex => {
  const known = new Map<string, Summary>();
  let overview: Overview | null = null;
  let commits = 0;

  db.onChange((touched) => {
    if (touched.length === 0) return;
    if (touched === "all") known.clear();
    else for (const id of touched) known.delete(id);
    overview = null;
    commits += 1;
  });

  // Inside the database's queue, so that no commit falls between a read and its caching.
  const summaries = (ids: readonly string[]) =>
    db.read(async (sql) => {
      const missing = ids.filter((id) => !known.has(id));
      // The profile holds all that a date needs of past grants.
      if (missing.length > 0)
        for (const career of await selectCareers(sql, missing, "promotions"))
          known.set(career.profile.id, summarise(career));
      return ids.flatMap((id) => known.get(id) ?? []);
    });

  return {
    summaries,
    overview: async (onProgress, signal) => {
      const pace = startPacing();
      while (!overview) {
        const startedAt = commits;
        // In stored order, in which their records lie together on disk.
        const stored = await db.read((sql) =>
          sql.json<string[]>(
            "SELECT json_group_array(id ORDER BY rowid) FROM profiles",
          ),
        );
        const chunks = chunked(
          stored.filter((id) => !known.has(id)),
          CAREERS_PER_CALL,
        );
        for (const [done, chunk] of chunks.entries()) {
          if (signal?.aborted)
            throw new Error("The overview is no longer wanted");
          await summaries(chunk);
          onProgress?.((done + 1) / chunks.length);
          await pace();
        }
        const ids = await db.read((sql) => selectMatchingIds(sql, ""));
        if (commits !== startedAt) continue;
        const byName = ids.flatMap((id) => known.get(id) ?? []);
        overview ??= {
          byName,
          dues: byName.flatMap(({ dues }) => dues).sort(soonestFirst),
        };
      }
      return overview;
    },
  };
};
