import { useWording } from "../hooks/useWording";
import { RADIUS, SPACE } from "../theme/tokens";
import { styleHook } from "../theme/usePalette";
import { Wrap } from "./Flow";
import { Tap } from "./Tap";
import { Words } from "./Words";

interface Props<V> {
  label: string;
  options: { value: V; label: string; count?: number }[];
  value: V;
  onChange(value: NoInfer<V>): void;
}

/** Filter chips, of which one is chosen. */
export const Chips = <V extends string>({
  label,
  options,
  value,
  onChange,
}: Props<V>) => {
  const styles = useStyles();
  const { number } = useWording();
  return (
    <Wrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <Words
              variant="tag"
              style={[styles.label, chosen && styles.onChosen]}
            >
              {option.label}
            </Words>
            {option.count !== undefined && (
              <Words
                variant="small"
                tone="soft"
                style={chosen && styles.onChosen}
              >
                {number(option.count)}
              </Words>
            )}
          </Tap>
        );
      })}
    </Wrap>
  );
};

const useStyles = styleHook((palette) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    maxWidth: "100%",
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  label: { flexShrink: 1 },
  chosen: {
    borderColor: palette.accentFill,
    backgroundColor: palette.accentFill,
  },
  onChosen: { color: palette.onAccent },
}));
