import { I18nManager, Text, type TextProps } from "react-native";
import { useRtl } from "../i18n/direction";
import { type Tone, TYPE } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone | "soft";
  centred?: boolean;
}

/** A line may break at a hyphen, so a date inside a sentence gets word joiners. */
const keepDatesWhole = (text: string) =>
  text.includes(" ")
    ? text.replace(/(\d{4})-(\d\d)-(?=\d\d)/g, "$1-\u2060$2-\u2060")
    : text;

/** All text in the app. It starts at the language's side, whatever script it is in. */
export const Words = ({
  variant = "body",
  tone,
  centred,
  style,
  children,
  ...rest
}: Props) => {
  const palette = usePalette();
  const rtl = useRtl();
  const color = !tone
    ? palette.ink
    : tone === "soft"
      ? palette.inkSoft
      : palette.tones[tone].ink;
  // Where React Native mirrors the layout itself, it swaps "left" and "right" too.
  const start = rtl === Boolean(I18nManager.isRTL) ? "left" : "right";
  return (
    <Text
      // Large type grows less, as it does in the system's own apps.
      maxFontSizeMultiplier={TYPE[variant].fontSize >= 22 ? 1.4 : 2}
      {...rest}
      style={[
        TYPE[variant],
        {
          color,
          textAlign: centred ? "center" : start,
          writingDirection: rtl ? "rtl" : "ltr",
        },
        style,
      ]}
    >
      {typeof children === "string" ? keepDatesWhole(children) : children}
    </Text>
  );
};
