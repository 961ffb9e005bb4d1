import { SegmentedButtons } from "react-native-paper";
import { RADIUS, SPACE, TYPE } from "../theme/tokens";
import { styleHook, usePalette } from "../theme/usePalette";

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
        style: styles.segment,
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
  segment: {
    flex: undefined,
    flexGrow: 1,
    flexBasis: "auto",
    minWidth: 44,
    overflow: "hidden",
    borderWidth: 0,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
  // Paper fixes a segment's padding at 9 by 16. These make it 44 pt tall and fit four on a small phone.
  label: {
    ...TYPE.tag,
    lineHeight: 26,
    marginHorizontal: -SPACE.md,
    maxWidth: 400,
  },
}));
