import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import { type ReactNode, use } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWording } from "../hooks/useWording";
import { COLUMN, SPACE } from "../theme/tokens";
import { styleHook } from "../theme/usePalette";
import { Stack } from "./Flow";
import { SquareButton } from "./SquareButton";
import { Words } from "./Words";

/** The room that scrolling content leaves for the floating tab bar or the home bar. */
export const useBottomClearance = () => {
  const { bottom } = useSafeAreaInsets();
  return (use(BottomTabBarHeightContext) ?? bottom) + SPACE.xl;
};

export const ScreenBody = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardAwareScrollView
      bottomOffset={72}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      <Stack style={[styles.column, { paddingBottom }]}>{children}</Stack>
    </KeyboardAwareScrollView>
  );
};

interface Props {
  /** Text, or a control that stands in the title's place. */
  title: ReactNode;
  subtitle?: string;
  actions?: ReactNode;
  /** Stays in view below the body. */
  footer?: ReactNode;
  /** A `ScreenBody` or a `RowList`. */
  children: ReactNode;
}

export const Screen = ({
  title,
  subtitle,
  actions,
  footer,
  children,
}: Props) => {
  const styles = useStyles();
  const { t } = useWording();
  const { top } = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const pushed = use(BottomTabBarHeightContext) === undefined && navigation;
  const paddingBottom = useBottomClearance() - SPACE.sm;
  return (
    <View role="main" style={[styles.page, { paddingTop: top }]}>
      <View style={[styles.column, styles.header]}>
        {pushed && (
          <SquareButton
            icon="chevron-back"
            label={t("common.back")}
            onPress={navigation.goBack}
          />
        )}
        <View style={styles.fill}>
          {typeof title === "string" ? (
            <Words
              role="heading"
              aria-level={1}
              variant={pushed && actions ? "figure" : "title"}
              maxFontSizeMultiplier={1.1}
            >
              {title}
            </Words>
          ) : (
            title
          )}
          {subtitle ? (
            <Words
              variant="small"
              tone="soft"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={styles.subtitle}
            >
              {subtitle}
            </Words>
          ) : null}
        </View>
        {actions}
      </View>
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom }]}>
          <Stack gap="sm" style={styles.column}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </View>
  );
};

const useStyles = styleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  column: { ...COLUMN, paddingHorizontal: SPACE.lg },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: 72,
    paddingVertical: SPACE.sm,
  },
  subtitle: { marginTop: -SPACE.xs },
  footer: {
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
}));
