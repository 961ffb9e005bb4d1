import DateTimePicker from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { FIRST_YEAR, LAST_YEAR } from "../types/fields";
import type { DayPicker, DayPickerProps } from "../types/platform";
import { dayFromParts, localDay, localNoon } from "../utils/days";

// Given a maximum alone, the picker stops at 1970.
const EARLIEST = localNoon(dayFromParts(FIRST_YEAR, 1, 1));
const LATEST = localNoon(dayFromParts(LAST_YEAR, 12, 31));
const INLINE = Platform.OS === "ios";

const SystemPicker = ({
  value,
  language,
  dark,
  onPick,
  onDismiss,
}: DayPickerProps) => (
  <DateTimePicker
    mode="date"
    display={INLINE ? "inline" : "default"}
    value={localNoon(value)}
    minimumDate={EARLIEST}
    maximumDate={LATEST}
    // Without the calendar's name, some iPhones show Hijri dates.
    locale={`${language === "ar" ? "ar_IQ" : "en_GB"}@calendar=gregorian`}
    themeVariant={dark ? "dark" : "light"}
    onValueChange={(_, date) => onPick(localDay(date))}
    onDismiss={onDismiss}
  />
);

export const phoneDayPicker: DayPicker = {
  presentation: INLINE ? "inline" : "dialog",
  View: SystemPicker,
};
