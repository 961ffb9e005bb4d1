import { View } from "react-native";
import { RADIUS } from "../theme/tokens";
import { styleHook } from "../theme/usePalette";
import { Stack } from "./Flow";
import { Words } from "./Words";

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export const Meter = ({ label, share }: Props) => {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(share, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

/** A long job under way. */
export const Working = ({ label, share }: Props) => (
  <Stack gap="sm">
    <Words tone="soft">{label}</Words>
    <Meter label={label} share={share} />
  </Stack>
);

const useStyles = styleHook((palette) => ({
  track: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.tones.accent.wash,
  },
  fill: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
}));
