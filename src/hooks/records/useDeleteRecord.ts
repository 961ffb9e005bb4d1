import { deleteRecord } from "../../services/records";
import type { Entities, RecordList } from "../../types/career";
import { usePlatform, useServices } from "../useApp";
import { useUndo } from "../useUndo";
import { useWording } from "../useWording";

export const useDeleteRecord = () => {
  const context = useServices();
  const { haptics } = usePlatform();
  const { t } = useWording();
  const offerUndo = useUndo();
  return async (list: RecordList, record: Entities[RecordList]) => {
    const change = await deleteRecord(context, list, record);
    if (change.length === 0) return;
    haptics.remove();
    offerUndo(t(`records.deleted.${list}`), change);
  };
};
