import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import { useRtl } from "../i18n/direction";
import { RADIUS, type Tone } from "../theme/tokens";
import { styleHook, usePalette } from "../theme/usePalette";

export type IconName = keyof typeof Ionicons.glyphMap;

const MIRRORED: Partial<Record<IconName, IconName>> = {
  "chevron-back": "chevron-forward",
  "chevron-forward": "chevron-back",
};

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon = ({ name, size = 20, color }: Props) => {
  const palette = usePalette();
  const rtl = useRtl();
  return (
    <Ionicons
      aria-hidden
      name={(rtl && MIRRORED[name]) || name}
      size={size}
      color={color ?? palette.inkSoft}
    />
  );
};

export const Swatch = ({
  icon,
  tone = "accent",
}: {
  icon: IconName;
  tone?: Tone;
}) => {
  const { wash, ink } = usePalette().tones[tone];
  return (
    <View style={[useStyles().swatch, { backgroundColor: wash }]}>
      <Icon name={icon} size={18} color={ink} />
    </View>
  );
};

const useStyles = styleHook(() => ({
  swatch: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.md,
    alignItems: "center",
    justifyContent: "center",
  },
}));
