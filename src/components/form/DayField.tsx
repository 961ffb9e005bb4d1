import { type Ref, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { Platform, type TextInput } from "react-native";
import { type FieldProps, useField } from "../../hooks/forms/useField";
import { useTypedText } from "../../hooks/forms/useTypedText";
import { useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { formatDay } from "../../i18n/formatDay";
import { parseDay, validDay } from "../../utils/parseDay";
import { DayChooser } from "./DayChooser";
import { Input, Labelled } from "./Input";
import { InputButton } from "./InputButton";

/** Each system's keypad that has both digits and a separator. */
const DATE_KEYBOARD =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

interface Props {
  label: string;
  /** A day, null when empty, or text that is not a date, which a schema then refuses. */
  value: string | null;
  onChange(value: string | null): void;
  hint?: string;
  error?: string;
  disabled?: boolean;
  autoFocus?: boolean;
  inputRef?: Ref<TextInput>;
}

/** A date that is typed or picked. It is read back in words, so that a swapped day and month shows. */
export const DayInput = ({
  label,
  value,
  onChange,
  hint,
  error,
  ...rest
}: Props) => {
  const { t, language, dateFormat } = useWording();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const day = validDay(value);
  const text = useTypedText(
    value,
    onChange,
    (typed) => parseDay(typed) ?? (typed.trim() || null),
    (stored) =>
      day
        ? formatDay(day, dateFormat === "long" ? "dmy" : dateFormat, language)
        : (stored ?? ""),
  );
  return (
    <Labelled
      label={label}
      error={error}
      hint={day ? formatDay(day, "long", language) : hint}
    >
      <Input
        label={label}
        placeholder={t("form.datePlaceholder")}
        invalid={Boolean(error)}
        keyboardType={DATE_KEYBOARD}
        trailing={
          !rest.disabled && (
            <InputButton
              icon="calendar-outline"
              label={t("form.pickDate", { label })}
              onPress={() => setPicking(true)}
            />
          )
        }
        {...rest}
        {...text}
      />
      {picking && (
        <DayChooser
          title={label}
          initial={day ?? today}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
};

export const DayField = <T extends FieldValues>({
  hint,
  autoFocus,
  ...props
}: FieldProps<T, string | null> & Pick<Props, "hint" | "autoFocus">) => (
  <DayInput
    label={props.label}
    hint={hint}
    autoFocus={autoFocus}
    {...useField(props)}
  />
);
