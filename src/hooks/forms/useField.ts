import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from "react-hook-form";
import { describeFault } from "../../i18n/errors";
import { useWording } from "../useWording";

export interface FieldProps<T extends FieldValues, V> {
  control: Control<T>;
  name: FieldPath<T>;
  label: string;
  /** Called after the user, not the app, has changed the value. */
  onChanged?: (value: V) => void;
}

/** Binds one input to a form, with its error translated. */
export const useField = <T extends FieldValues, V>({
  control,
  name,
  onChanged,
}: FieldProps<T, V>) => {
  const wording = useWording();
  const { field, fieldState } = useController({ control, name });
  const { value, ref, onChange, disabled } = field;
  const message = fieldState.error?.message;
  return {
    value: value as V,
    inputRef: ref,
    disabled,
    error: message === undefined ? undefined : describeFault(wording, message),
    onChange: (next: V) => {
      onChange(next);
      onChanged?.(next);
    },
  };
};
