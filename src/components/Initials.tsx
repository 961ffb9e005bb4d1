import { View } from "react-native";
import { RADIUS } from "../theme/tokens";
import { styleHook } from "../theme/usePalette";
import { initialsOf } from "../utils/arabic";
import { Words } from "./Words";

export const Initials = ({ name }: { name: string }) => (
  <View aria-hidden style={useStyles().disc}>
    <Words variant="label" tone="accent" centred allowFontScaling={false}>
      {initialsOf(name)}
    </Words>
  </View>
);

const useStyles = styleHook((palette) => ({
  disc: {
    width: 42,
    height: 42,
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: palette.tones.accent.wash,
  },
}));
