import type { GrantOptions } from "../engine/grant";
import { withoutRecord, withRecord } from "../engine/records";
import type { Entities, RecordList } from "../types/career";
import { changeCareers } from "./careers";
import type { Context } from "./context";

export type RecordOptions = Omit<GrantOptions, "newId">;

/** Saves a period, rating, promotion or letter, with whatever it does to the profile. */
export const saveRecord = <L extends RecordList>(
  context: Context,
  list: L,
  record: Entities[L],
  options?: RecordOptions,
) =>
  changeCareers(context, [record.profileId], (career) =>
    withRecord(career, list, record, { ...options, newId: context.host.newId }),
  );

export const deleteRecord = (
  context: Context,
  list: RecordList,
  { id, profileId }: Entities[RecordList],
) =>
  changeCareers(context, [profileId], (career) =>
    withoutRecord(career, list, id),
  );
