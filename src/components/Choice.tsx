import { type ReactNode, useState } from "react";
import { MenuSheet } from "./MenuSheet";
import { Row, type RowProps } from "./Row";

export interface ChoiceProps<V> {
  label: string;
  options: { value: V; label: string; detail?: string }[];
  value: V | null;
  onChange(value: V): void;
}

/** One of several options, chosen in a sheet. `children` draws the control that opens it. */
export const Choice = <V,>({
  label,
  options,
  value,
  onChange,
  children,
}: ChoiceProps<V> & {
  children(open: () => void, chosenLabel: string | undefined): ReactNode;
}) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      {children(
        () => setOpen(true),
        options.find((option) => option.value === value)?.label,
      )}
      {open && (
        <MenuSheet
          title={label}
          onClose={() => setOpen(false)}
          items={options.map((option) => ({
            title: option.label,
            detail: option.detail,
            checked: option.value === value,
            onPress: () => onChange(option.value),
          }))}
        />
      )}
    </>
  );
};

export const ChoiceRow = <V,>({
  icon,
  tone,
  pills,
  ...choice
}: ChoiceProps<V> & Pick<RowProps, "icon" | "tone" | "pills">) => (
  <Choice {...choice}>
    {(open, chosen) => (
      <Row
        title={choice.label}
        detail={chosen}
        icon={icon}
        tone={tone}
        pills={pills}
        onPress={open}
      />
    )}
  </Choice>
);
