import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { useRtl } from "../../i18n/direction";
import { RADIUS, SPACE, TYPE } from "../../theme/tokens";
import { styleHook, usePalette } from "../../theme/usePalette";
import { Stack } from "../Flow";
import { Icon } from "../Icon";
import { Tap } from "../Tap";
import { Words } from "../Words";

interface Labels {
  label?: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export const Labelled = ({
  label,
  hint,
  error,
  children,
}: Labels & { children: ReactNode }) => (
  <Stack gap="xs">
    {label ? <Words variant="tag">{label}</Words> : null}
    {children}
    {error ? (
      <Words role="alert" aria-live="polite" variant="small" tone="danger">
        {error}
      </Words>
    ) : null}
    {hint && !error ? (
      <Words variant="small" tone="soft">
        {hint}
      </Words>
    ) : null}
  </Stack>
);

interface Props extends TextInputProps {
  label: string;
  invalid?: boolean;
  disabled?: boolean;
  inputRef?: Ref<TextInput>;
  /** A button at the end of the box. */
  trailing?: ReactNode;
}

/** The bare text box. `label` names it for screen readers. */
export const Input = ({
  label,
  invalid,
  disabled,
  inputRef,
  trailing,
  ...rest
}: Props) => {
  const styles = useStyles();
  const palette = usePalette();
  const rtl = useRtl();
  const [focused, setFocused] = useState(false);
  return (
    <View
      collapsable={false}
      style={[
        styles.box,
        focused && styles.focused,
        invalid && styles.invalid,
        disabled && styles.disabled,
      ]}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        readOnly={disabled}
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.inkSoft}
        cursorColor={palette.accent}
        keyboardAppearance={palette.dark ? "dark" : "light"}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        // Unlike a Text's, an input's sides are never swapped.
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          { textAlign: rtl ? "right" : "left" },
        ]}
        {...rest}
      />
      {trailing}
    </View>
  );
};

/** A box like an input's that opens a sheet. */
export const Opener = ({
  label,
  text,
  chosen,
  disabled,
  onPress,
}: {
  label: string;
  text: string;
  chosen: boolean;
  disabled?: boolean;
  onPress(): void;
}) => {
  const styles = useStyles();
  return (
    <Tap
      aria-label={`${label}: ${text}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.box, styles.opener, disabled && styles.disabled]}
    >
      <Words
        variant="lead"
        tone={chosen ? undefined : "soft"}
        style={styles.chosen}
      >
        {text}
      </Words>
      <Icon name="chevron-down" size={16} />
    </Tap>
  );
};

const useStyles = styleHook((palette) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 48,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: {
    borderColor: palette.accent,
    boxShadow: `0 0 0 1px ${palette.accent}`,
  },
  invalid: {
    borderColor: palette.tones.danger.ink,
    boxShadow: `0 0 0 1px ${palette.tones.danger.ink}`,
  },
  disabled: { borderColor: palette.hairline, backgroundColor: palette.inset },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    fontFamily: TYPE.lead.fontFamily,
    fontSize: TYPE.lead.fontSize,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 128, textAlignVertical: "top" },
  opener: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  chosen: { flex: 1 },
}));
