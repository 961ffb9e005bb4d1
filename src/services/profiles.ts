import { reviseProfile, startCareer, underRules } from "../engine/revision";
import type { Profile } from "../types/profile";
import { Refusal } from "../types/refusal";
import type { RuleSet } from "../types/ruleSet";
import { changeCareers } from "./careers";
import type { Context } from "./context";
import { applyEdits, checked, diffCareer } from "./database/edits";
import { countRows, deleteRows, selectRows } from "./database/rows";
import { selectCareers } from "./database/selectCareers";

/** A new profile becomes the active one if there is none. */
export const saveProfile = ({ db, host }: Context, profile: Profile) =>
  db.write([profile.id], async (sql) => {
    const [rules] = await selectRows(sql, "ruleSets", [profile.ruleSetId]);
    if (!rules) throw new Refusal("gone");
    const [stored = null] = await selectCareers(sql, [profile.id]);
    const career = stored
      ? reviseProfile(underRules(stored, rules), profile)
      : startCareer(profile, rules);
    await applyEdits(
      sql,
      checked(diffCareer(stored, career, host.now().toISOString())),
    );
    if (!stored)
      await sql.run(
        "UPDATE settings SET activeProfileId = coalesce(activeProfileId, ?)",
        profile.id,
      );
  });

/** Their records go with them, and the active profile is cleared if it is among them. */
export const deleteProfiles = ({ db }: Context, ids: readonly string[]) =>
  db.write(ids, (sql) => deleteRows(sql, "profiles", ids));

export const assignRuleSet = (
  context: Context,
  ids: readonly string[],
  rules: RuleSet,
) => changeCareers(context, ids, (career) => underRules(career, rules));

export const countProfiles = ({ db }: Context) =>
  db.read((sql) => countRows(sql, "profiles"));
