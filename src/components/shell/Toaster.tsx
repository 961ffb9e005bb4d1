import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Snackbar, useTheme } from "react-native-paper";
import { useWording } from "../../hooks/useWording";
import { describeRefusal } from "../../i18n/errors";
import {
  clearToasts,
  dropToast,
  showToast,
  type Toast,
  useToasts,
} from "../../store/toasts";
import { COLUMN, RADIUS, SPACE, TYPE } from "../../theme/tokens";
import { styleHook } from "../../theme/usePalette";
import { toRefusal } from "../../utils/refusals";
import { Words } from "../Words";

const SHOWN_MS = 5_000;

export const Toaster = () => {
  const styles = useStyles();
  const { colors } = useTheme();
  const wording = useWording();
  const toast = useToasts(({ stack }) => stack.at(-1));

  // Paper reports a pressed action and a timeout alike, so the time is kept here.
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(clearToasts, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const takeBack = ({ undo }: Toast) =>
    undo?.().catch((error: unknown) =>
      showToast(describeRefusal(wording, toRefusal(error, "saveFailed"))),
    );

  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      role="status"
      duration={Infinity}
      onDismiss={() => dropToast(toast.id)}
      action={
        toast.undo && {
          label: wording.t("common.undo"),
          onPress: () => void takeBack(toast),
          labelStyle: styles.action,
        }
      }
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <Words style={{ color: colors.inverseOnSurface }}>{toast.message}</Words>
    </Snackbar>
  );
};

const useStyles = styleHook(() => ({
  // Clear of the tab bar and of a screen's footer.
  wrapper: { ...COLUMN, bottom: 72 },
  toast: { marginHorizontal: SPACE.md, borderRadius: RADIUS.lg },
  action: { ...TYPE.label, marginVertical: 14 },
}));
