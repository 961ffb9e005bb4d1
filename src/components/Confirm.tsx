import { ScrollView } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { useWording } from "../hooks/useWording";
import { useCoverScreen } from "../store/overlays";
import { RADIUS, SPACE } from "../theme/tokens";
import { styleHook } from "../theme/usePalette";
import { ActionButton } from "./ActionButton";
import { Stack, Wrap } from "./Flow";
import { Words } from "./Words";

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before data is destroyed. Open for as long as it is rendered. */
export const Confirm = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: Props) => {
  const styles = useStyles();
  const { t } = useWording();
  useCoverScreen();
  return (
    <Portal>
      {/* Paper names a dialog's backdrop in English, so it is left inert and the buttons decide. */}
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onCancel}
        style={styles.dialog}
      >
        <ScrollView style={styles.scroller}>
          <Stack
            role="alertdialog"
            aria-modal
            aria-label={title}
            style={styles.body}
          >
            <Words role="heading" variant="heading">
              {title}
            </Words>
            <Words tone="soft">{message}</Words>
            <Wrap>
              <ActionButton
                grow
                look="wash"
                tone="neutral"
                label={cancelLabel ?? t("common.cancel")}
                onPress={onCancel}
              />
              <ActionButton
                grow
                look="wash"
                tone="danger"
                label={confirmLabel}
                onPress={onConfirm}
              />
            </Wrap>
          </Stack>
        </ScrollView>
      </Dialog>
    </Portal>
  );
};

const useStyles = styleHook(() => ({
  dialog: {
    width: 300,
    alignSelf: "center",
    borderRadius: RADIUS.card,
  },
  scroller: { marginTop: 0, flexGrow: 0 },
  body: { padding: SPACE.xl },
}));
