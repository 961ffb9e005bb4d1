import type { ComponentProps } from "react";
import { View } from "react-native";
import type { DayPickerProps, Locale } from "../../src/types/platform";
import { validDay } from "../../src/utils/parseDay";

/** react-native-web mirrors the layout below a view with `dir`, which React Native's types do not know. */
export const DirectedRoot = ({
  language,
  children,
}: ComponentProps<Locale["Root"]>) => (
  <View
    style={{ flex: 1 }}
    {...{ lang: language, dir: language === "ar" ? "rtl" : "ltr" }}
  >
    {children}
  </View>
);

export const BrowserDayPicker = ({ value, dark, onPick }: DayPickerProps) => (
  <input
    type="date"
    aria-label="Browser date picker"
    defaultValue={value}
    style={{ padding: 12, fontSize: 18, colorScheme: dark ? "dark" : "light" }}
    onChange={({ target }) => {
      const day = validDay(target.value);
      if (day) onPick(day);
    }}
  />
);
