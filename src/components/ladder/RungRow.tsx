import { View } from "react-native";
import type { Rung } from "../../engine/ladder";
import { useWording } from "../../hooks/useWording";
import { RADIUS } from "../../theme/tokens";
import { styleHook, usePalette } from "../../theme/usePalette";
import { Icon, Swatch } from "../Icon";
import { Row } from "../Row";
import { TRACK_LOOKS } from "../trackLooks";

const LOOKS = {
  ...TRACK_LOOKS,
  appointment: { icon: "briefcase-outline", tone: "good" },
  standing: { icon: "person-outline", tone: "good" },
} as const;

export const RungRow = ({ rung }: { rung: Rung }) => {
  const styles = useStyles();
  const { tones } = usePalette();
  const { t, day, dinars, line, position } = useWording();
  const { icon, tone } = LOOKS[rung.kind];
  const kind =
    rung.count > 1
      ? t("ladder.merged", { total: rung.count })
      : t(`ladder.kinds.${rung.kind}`);
  return (
    <Row
      title={line(kind, day(rung.date))}
      detail={line(
        position(rung),
        dinars(rung.salary),
        rung.projected && t("ladder.projected"),
      )}
      leading={
        rung.projected ? (
          <View style={[styles.dashed, { borderColor: tones[tone].ink }]}>
            <Icon name={icon} size={18} color={tones[tone].ink} />
          </View>
        ) : (
          <Swatch icon={icon} tone={tone} />
        )
      }
    />
  );
};

const useStyles = styleHook(() => ({
  dashed: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderStyle: "dashed",
  },
}));
