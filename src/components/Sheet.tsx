import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import Animated, { SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWording } from "../hooks/useWording";
import { useCoverScreen } from "../store/overlays";
import { COLUMN, RADIUS, SPACE } from "../theme/tokens";
import { styleHook } from "../theme/usePalette";
import { Stack } from "./Flow";
import { SquareButton } from "./SquareButton";
import { Words } from "./Words";

interface Props {
  title: string;
  /** Left out while the sheet shows a job that cannot be stopped. */
  onClose?: () => void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. */
export const Sheet = ({ title, onClose, children }: Props) => {
  const styles = useStyles();
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  // Sized in points, because on iOS Paper wraps its surface in a second view that neither shrinks nor centres.
  const { width, height } = useWindowDimensions();
  useCoverScreen();
  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onClose)}
        onDismiss={onClose}
        overlayAccessibilityLabel={t("common.dismiss")}
        style={styles.anchor}
        contentContainerStyle={[
          styles.frame,
          { width: Math.min(width, COLUMN.maxWidth) },
        ]}
      >
        <Animated.View
          entering={SlideInDown.duration(200)}
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, { maxHeight: height * 0.88 }]}
        >
          <View style={styles.header}>
            <Words role="heading" variant="heading" style={styles.title}>
              {title}
            </Words>
            {onClose && (
              <SquareButton
                icon="close"
                label={t("common.close")}
                onPress={onClose}
              />
            )}
          </View>
          <ScrollView tabIndex={0}>
            <Stack style={[styles.body, { paddingBottom: bottom + SPACE.lg }]}>
              {children}
            </Stack>
          </ScrollView>
        </Animated.View>
      </Modal>
    </Portal>
  );
};

const useStyles = styleHook((palette) => ({
  anchor: { justifyContent: "flex-end", marginBottom: 0 },
  frame: {
    maxWidth: "100%",
    alignSelf: "center",
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  sheet: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: 68,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: SPACE.lg },
}));
