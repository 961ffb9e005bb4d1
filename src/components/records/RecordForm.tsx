import type { ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useDeleteRecord } from "../../hooks/records/useDeleteRecord";
import { useServices } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { type RecordOptions, saveRecord } from "../../services/records";
import type { Career, Entities, RecordList } from "../../types/career";
import { FormScreen } from "../form/FormScreen";

interface Props<L extends RecordList> {
  career: Career;
  list: L;
  form: UseFormReturn<Entities[L]>;
  /** The record being edited, if it is not a new one. */
  stored: Entities[L] | undefined;
  options?: RecordOptions;
  children: ReactNode;
}

export const RecordForm = <L extends RecordList>({
  career,
  list,
  form,
  stored,
  options,
  children,
}: Props<L>) => {
  const { t } = useWording();
  const context = useServices();
  const deleteRecord = useDeleteRecord();
  const name: RecordList = list;
  return (
    <FormScreen
      form={form}
      title={t(`records.one.${name}`)}
      subtitle={career.profile.name}
      onSave={(record) => saveRecord(context, list, record, options)}
      removal={
        stored && {
          label: t("common.delete"),
          run: () => deleteRecord(list, stored),
        }
      }
    >
      {children}
    </FormScreen>
  );
};
