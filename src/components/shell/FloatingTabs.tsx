import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { use } from "react";
import { View } from "react-native";
import { useWording } from "../../hooks/useWording";
import { COLUMN, RADIUS, SPACE } from "../../theme/tokens";
import { styleHook, usePalette } from "../../theme/usePalette";
import type { TabRoutes } from "../../types/routes";
import { Icon } from "../Icon";
import { Tap } from "../Tap";
import { Words } from "../Words";

const ICONS = {
  dashboard: "home",
  records: "documents",
  rules: "options",
  settings: "settings",
} as const;

export const FloatingTabs = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps) => {
  const styles = useStyles();
  const { tones, inkSoft } = usePalette();
  const { t } = useWording();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="navigation"
      style={[styles.dock, { paddingBottom: insets.bottom + SPACE.sm }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const active = index === state.index;
          return (
            <Tap
              key={route.key}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.well, active && styles.activeWell]}>
                <Icon
                  name={active ? ICONS[name] : `${ICONS[name]}-outline`}
                  color={active ? tones.accent.ink : inkSoft}
                />
              </View>
              <Words
                variant="caption"
                tone={active ? "accent" : "soft"}
                centred
                maxFontSizeMultiplier={1.2}
              >
                {t(`tabs.${name}`)}
              </Words>
            </Tap>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = styleHook((palette) => ({
  dock: {
    ...COLUMN,
    position: "absolute",
    bottom: 0,
    paddingHorizontal: SPACE.md,
    pointerEvents: "box-none",
  },
  bar: {
    flexDirection: "row",
    padding: 6,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    boxShadow: `0 4px 16px ${palette.shade}`,
  },
  tab: { flex: 1, alignItems: "center" },
  well: {
    width: 44,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 15,
  },
  activeWell: { backgroundColor: palette.tones.accent.wash },
}));
