import { View } from "react-native";
import { RADIUS, SPACE, type Tone } from "../theme/tokens";
import { styleHook, usePalette } from "../theme/usePalette";
import type { Status } from "../types/calculation";
import { Words } from "./Words";

export const STATUS_TONES: Record<Status, Tone> = {
  due: "good",
  upcoming: "info",
  capped: "caution",
  blocked: "neutral",
};

export interface PillProps {
  label: string;
  tone: Tone;
}

export const Pill = ({ label, tone }: PillProps) => (
  <View
    style={[
      useStyles().pill,
      { backgroundColor: usePalette().tones[tone].wash },
    ]}
  >
    <Words variant="tag" tone={tone}>
      {label}
    </Words>
  </View>
);

const useStyles = styleHook(() => ({
  pill: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: SPACE.sm + 2,
    paddingVertical: 2,
    borderRadius: RADIUS.lg,
  },
}));
