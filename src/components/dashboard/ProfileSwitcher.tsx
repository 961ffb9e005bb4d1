import { View } from "react-native";
import { positionOf } from "../../engine/position";
import { useRoutes } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { SPACE } from "../../theme/tokens";
import { styleHook } from "../../theme/usePalette";
import type { Profile } from "../../types/profile";
import { Icon } from "../Icon";
import { Initials } from "../Initials";
import { Tap } from "../Tap";
import { Words } from "../Words";

export const ProfileSwitcher = ({ profile }: { profile: Profile }) => {
  const styles = useStyles();
  const { t, position } = useWording();
  const navigation = useRoutes();
  return (
    <View role="heading" aria-level={1}>
      <Tap
        onPress={() => navigation.navigate("profiles")}
        style={styles.switcher}
      >
        <Initials name={profile.name} />
        <View style={styles.text}>
          <Words variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {profile.name}
          </Words>
          <Words
            variant="small"
            tone="soft"
            maxFontSizeMultiplier={1.3}
            style={styles.standing}
          >
            {position(positionOf(profile))}
          </Words>
        </View>
        <View role="img" aria-label={t("profiles.switch")}>
          <Icon name="chevron-down" size={16} />
        </View>
      </Tap>
    </View>
  );
};

const useStyles = styleHook(() => ({
  switcher: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  text: { flexShrink: 1 },
  standing: { marginTop: -SPACE.xs },
}));
