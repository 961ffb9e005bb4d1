import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TOUCH_TARGET } from "../theme/tokens";
import { styleHook } from "../theme/usePalette";

interface Props extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: thumb-sized, with a role, and dimmed while held. */
export const Tap = ({ style, ...rest }: Props) => {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
};

const useStyles = styleHook(() => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
}));
