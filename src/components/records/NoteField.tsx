import type { Control, FieldPath } from "react-hook-form";
import { useWording } from "../../hooks/useWording";
import { TextField } from "../form/TextField";

export const NoteField = <T extends { note: string | null }>({
  control,
}: {
  control: Control<T>;
}) => (
  <TextField
    control={control}
    name={"note" as FieldPath<T>}
    label={useWording().t("common.note")}
    multiline
  />
);
