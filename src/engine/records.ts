import type { Career, Entities, RecordList } from "../types/career";
import type { PromotionRecord } from "../types/promotion";
import { withoutRow, withRow } from "../utils/collections";
import type { GrantOptions } from "./grant";
import { removeGrant, saveGrant } from "./grantUndo";

/** The career after saving a record. Forms preview with it, and saving stores its result. */
export const withRecord = <L extends RecordList>(
  career: Career,
  list: L,
  record: Entities[L],
  options: GrantOptions,
): Career =>
  list === "promotions"
    ? saveGrant(career, record as PromotionRecord, options)
    : {
        ...career,
        [list]: withRow<Entities[RecordList]>(career[list], record),
      };

export const withoutRecord = (
  career: Career,
  list: RecordList,
  id: string,
): Career =>
  list === "promotions"
    ? removeGrant(career, id)
    : { ...career, [list]: withoutRow<Entities[RecordList]>(career[list], id) };
