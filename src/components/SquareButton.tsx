import { View } from "react-native";
import { RADIUS } from "../theme/tokens";
import { styleHook, usePalette } from "../theme/usePalette";
import { Icon, type IconName } from "./Icon";
import { Tap } from "./Tap";

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  accent?: boolean;
}

export const SquareButton = ({ icon, label, onPress, accent }: Props) => {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tap aria-label={label} onPress={() => onPress()} style={styles.centre}>
      <View style={[styles.centre, accent ? styles.accent : styles.plain]}>
        <Icon
          name={icon}
          size={accent ? 24 : 20}
          color={accent ? palette.onAccent : palette.ink}
        />
      </View>
    </Tap>
  );
};

const useStyles = styleHook((palette) => ({
  centre: { alignItems: "center", justifyContent: "center" },
  plain: {
    width: 42,
    height: 42,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  accent: {
    width: 46,
    height: 46,
    borderRadius: RADIUS.lg,
    backgroundColor: palette.accentFill,
  },
}));
