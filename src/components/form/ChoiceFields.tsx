import type { FieldValues } from "react-hook-form";
import { type FieldProps, useField } from "../../hooks/forms/useField";
import { useWording } from "../../hooks/useWording";
import { Choice, type ChoiceProps } from "../Choice";
import { Row } from "../Row";
import { Segments } from "../Segments";
import { Labelled, Opener } from "./Input";

interface Props<V> extends ChoiceProps<V> {
  hint?: string;
  error?: string;
  disabled?: boolean;
}

export const ChoiceInput = <V,>({
  hint,
  error,
  disabled,
  ...choice
}: Props<V>) => {
  const { t } = useWording();
  return (
    <Labelled label={choice.label} hint={hint} error={error}>
      <Choice {...choice}>
        {(open, chosen) => (
          <Opener
            label={choice.label}
            text={chosen ?? t("common.choose")}
            chosen={Boolean(chosen)}
            disabled={disabled}
            onPress={open}
          />
        )}
      </Choice>
    </Labelled>
  );
};

type OptionProps<T extends FieldValues, V> = FieldProps<T, V> &
  Pick<Props<V>, "options">;

export const ChoiceField = <T extends FieldValues, V>({
  options,
  ...props
}: OptionProps<T, V>) => {
  const { value, onChange, error, disabled } = useField(props);
  return (
    <ChoiceInput
      label={props.label}
      options={options}
      value={value}
      onChange={onChange}
      error={error}
      disabled={disabled}
    />
  );
};

/** For two or three short options, all in sight. */
export const SegmentField = <T extends FieldValues, V extends string>({
  options,
  ...props
}: OptionProps<T, V>) => {
  const { value, onChange, error } = useField(props);
  return (
    <Labelled label={props.label} error={error}>
      <Segments options={options} value={value} onChange={onChange} />
    </Labelled>
  );
};

/** A row for a `RowGroup`. */
export const CheckField = <T extends FieldValues>({
  hint,
  ...props
}: FieldProps<T, boolean> & { hint?: string }) => {
  const { value, onChange, disabled } = useField(props);
  return (
    <Row
      title={props.label}
      detail={hint}
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    />
  );
};
