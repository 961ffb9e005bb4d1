import {
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
  get,
  useFormState,
} from "react-hook-form";
import { useWindowDimensions } from "react-native";
import { type FieldProps, useField } from "../../hooks/forms/useField";
import { useTypedText } from "../../hooks/forms/useTypedText";
import { useWording } from "../../hooks/useWording";
import { describeFault } from "../../i18n/errors";
import { styleHook } from "../../theme/usePalette";
import { parseWholeNumber } from "../../utils/arabic";
import { Stack, Wrap } from "../Flow";
import { Words } from "../Words";
import { Input, Labelled } from "./Input";

interface Shared {
  /** What an empty box stands for. */
  blank?: 0 | null;
  /** In a table, whose headings stand in for the labels: the name of the row, for screen readers. */
  inRowOf?: string;
}

const NumberBox = <T extends FieldValues>({
  blank = null,
  inRowOf,
  ...props
}: FieldProps<T, number | null> & Shared) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { value, onChange, error, ...field } = useField(props);
  const text = useTypedText(
    value,
    onChange,
    (typed) => (typed.trim() ? parseWholeNumber(typed) : blank),
    (number) => (number === blank ? "" : String(number ?? "")),
  );
  return (
    <Stack
      gap="xs"
      style={[styles.box, !inRowOf && { minWidth: 76 * fontScale }]}
    >
      {!inRowOf && <Words variant="tag">{props.label}</Words>}
      <Input
        label={inRowOf ? `${props.label}: ${inRowOf}` : props.label}
        maxFontSizeMultiplier={inRowOf ? 1.1 : 2}
        inputMode="numeric"
        invalid={Boolean(error)}
        selectTextOnFocus
        {...field}
        {...text}
      />
    </Stack>
  );
};

interface Props<T extends FieldValues> extends Shared {
  control: Control<T>;
  fields: [name: FieldPath<T>, label: string][];
  hint?: string;
  onChanged?: (name: FieldPath<T>) => void;
}

/** One or more whole numbers side by side, with the first error below the row. */
export const NumberFields = <T extends FieldValues>({
  control,
  fields,
  hint,
  onChanged,
  ...shared
}: Props<T>) => {
  const wording = useWording();
  const { errors } = useFormState({ control });
  const message = fields
    .map(([name]) => (get(errors, name) as FieldError | undefined)?.message)
    .find(Boolean);
  return (
    <Labelled hint={hint} error={message && describeFault(wording, message)}>
      <Wrap gap="md">
        {fields.map(([name, label]) => (
          <NumberBox
            key={name}
            control={control}
            name={name}
            label={label}
            onChanged={() => onChanged?.(name)}
            {...shared}
          />
        ))}
      </Wrap>
    </Labelled>
  );
};

const useStyles = styleHook(() => ({
  box: { flex: 1, justifyContent: "flex-end" },
}));
