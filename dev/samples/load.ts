import type { Context } from "../../src/services/context";
import { applyEdits, diffCareer } from "../../src/services/database/edits";
import {
  deleteRows,
  selectRows,
  upsertRows,
} from "../../src/services/database/rows";
import { IRAQI_RULES } from "../../src/types/ruleSet";
import { localDay } from "../../src/utils/days";
import { sampleCareers } from "./careers";

/** Adds the sample employees beside whatever is stored, replacing any earlier copy of them. */
export const addSampleEmployees = ({ db, host }: Context, count: number) =>
  db.write("all", async (sql) => {
    const careers = sampleCareers(count, localDay(host.now()));
    if ((await selectRows(sql, "ruleSets", [IRAQI_RULES.id])).length === 0)
      await upsertRows(sql, "ruleSets", [IRAQI_RULES]);
    await deleteRows(
      sql,
      "profiles",
      careers.map(({ profile }) => profile.id),
    );
    await applyEdits(
      sql,
      careers.flatMap((career) =>
        diffCareer(null, career, career.profile.updatedAt),
      ),
    );
  });
