import { SegmentedButtons } from "react-native-paper";
import { RADIUS, SPACE, TOUCH_TARGET, TYPE } from "../theme/tokens";
import { styleHook, usePalette } from "../theme/usePalette";

// Paper squares some corners with inline styles, which only another inline style overrides everywhere.
const SEGMENT = {
  flexGrow: 1,
  flexShrink: 0,
  flexBasis: "auto",
  flex: undefined,
  minWidth: TOUCH_TARGET,
  overflow: "hidden",
  borderWidth: 0,
  borderTopLeftRadius: RADIUS.md,
  borderTopRightRadius: RADIUS.md,
  borderBottomLeftRadius: RADIUS.md,
  borderBottomRightRadius: RADIUS.md,
} as const;

interface Props<V> {
  options: { value: V; label: string }[];
  value: V;
  onChange(value: NoInfer<V>): void;
}

/** Paper's segmented control, restyled without sides so that it mirrors, and wrapping so that no label is cut. */
export const Segments = <V extends string>({
  options,
  value,
  onChange,
}: Props<V>) => {
  const styles = useStyles();
  const { inkOnInset } = usePalette();
  return (
    <SegmentedButtons
      value={value}
      onValueChange={onChange}
      style={styles.track}
      theme={{ roundness: 0 }}
      buttons={options.map((option) => ({
        ...option,
        style: SEGMENT,
        labelStyle: styles.label,
        labelMaxFontSizeMultiplier: 2,
        uncheckedColor: inkOnInset,
      }))}
    />
  );
};

const useStyles = styleHook((palette) => ({
  track: {
    flexWrap: "wrap",
    padding: SPACE.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  // Paper fixes a segment's padding at 9 by 16. These make it 44 pt tall and fit four on a small phone.
  label: {
    ...TYPE.tag,
    lineHeight: 26,
    marginHorizontal: -SPACE.md,
    maxWidth: 400,
  },
}));
