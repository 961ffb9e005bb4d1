import { View, type ViewProps } from "react-native";
import { SPACE } from "../theme/tokens";
import { styleHook } from "../theme/usePalette";

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
}

/** Children one below another. */
export const Stack = ({ gap = "md", style, ...rest }: Props) => (
  <View {...rest} style={[{ gap: SPACE[gap] }, style]} />
);

/** Children side by side, wrapping when a narrow screen or large text leaves no room. */
export const Wrap = ({
  gap = "sm",
  spread,
  style,
  ...rest
}: Props & { spread?: boolean }) => {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[styles.wrap, spread && styles.spread, { gap: SPACE[gap] }, style]}
    />
  );
};

const useStyles = styleHook(() => ({
  wrap: { flexDirection: "row", flexWrap: "wrap" },
  spread: { alignItems: "center", justifyContent: "space-between" },
}));
