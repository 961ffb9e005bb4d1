import { useState } from "react";
import { usePlatform } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { usePalette } from "../../theme/usePalette";
import type { Day } from "../../types/fields";
import { ActionButton } from "../ActionButton";
import { Sheet } from "../Sheet";

interface Props {
  title: string;
  initial: Day;
  onPick(day: Day): void;
  onClose(): void;
}

/** The platform's date picker, open for as long as it is rendered. */
export const DayChooser = ({ title, initial, onPick, onClose }: Props) => {
  const { presentation, View: Picker } = usePlatform().dayPicker;
  const { t, language } = useWording();
  const { dark } = usePalette();
  const [value, setValue] = useState(initial);
  const finish = (day: Day) => {
    onClose();
    onPick(day);
  };
  const inline = presentation === "inline";
  const picker = (
    <Picker
      value={value}
      language={language}
      dark={dark}
      onPick={inline ? setValue : finish}
      onDismiss={onClose}
    />
  );
  if (!inline) return picker;
  return (
    <Sheet title={title} onClose={onClose}>
      {picker}
      <ActionButton label={t("common.done")} onPress={() => finish(value)} />
    </Sheet>
  );
};
