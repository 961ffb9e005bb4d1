import type { ReactNode } from "react";
import {
  type Control,
  type FieldPath,
  type FieldValues,
  get,
  useFormState,
} from "react-hook-form";
import { useWording } from "../../hooks/useWording";
import { Fold } from "../Fold";

interface Props<T extends FieldValues> {
  control: Control<T>;
  /** The fields inside: an error in one of them unfolds it. */
  names: FieldPath<T>[];
  label?: string;
  held?: boolean;
  children: ReactNode;
}

export const MoreFields = <T extends FieldValues>({
  control,
  names,
  label,
  held,
  children,
}: Props<T>) => {
  const { t } = useWording();
  const { errors } = useFormState({ control });
  return (
    <Fold
      label={label ?? t("common.more")}
      held={held || names.some((name) => get(errors, name))}
    >
      {children}
    </Fold>
  );
};
