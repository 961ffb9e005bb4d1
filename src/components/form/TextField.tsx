import type { FieldValues } from "react-hook-form";
import { type FieldProps, useField } from "../../hooks/forms/useField";
import { useTypedText } from "../../hooks/forms/useTypedText";
import { Input, Labelled } from "./Input";

interface Props<T extends FieldValues> extends FieldProps<T, string | null> {
  multiline?: boolean;
}

export const TextField = <T extends FieldValues>({
  multiline,
  ...props
}: Props<T>) => {
  const { value, onChange, error, ...field } = useField(props);
  const text = useTypedText(
    value,
    onChange,
    (typed) => typed.trim() || null,
    (stored) => stored ?? "",
  );
  return (
    <Labelled label={props.label} error={error}>
      <Input
        label={props.label}
        invalid={Boolean(error)}
        multiline={multiline}
        {...field}
        {...text}
      />
    </Labelled>
  );
};
