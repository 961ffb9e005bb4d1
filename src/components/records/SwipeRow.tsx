import { useRef } from "react";
import { I18nManager, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { useAction } from "../../hooks/useAction";
import { useWording } from "../../hooks/useWording";
import { styleHook, usePalette } from "../../theme/usePalette";
import { Icon } from "../Icon";
import { Row, type RowProps } from "../Row";
import { Words } from "../Words";

interface Props extends RowProps {
  onPress(): void;
  onDelete(): Promise<void>;
}

/** A row that is deleted by swiping it towards the start of the line. */
export const SwipeRow = ({ onDelete, onPress, ...row }: Props) => {
  const styles = useStyles();
  const { tones } = usePalette();
  const { t, rtl } = useWording();
  const { run } = useAction();
  const swipeable = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);

  // If the delete fails, the row is still there and slides back.
  const remove = () =>
    void run(onDelete).then(() => swipeable.current?.close());
  const underlay = () => (
    <View aria-hidden style={styles.underlay}>
      <Icon name="trash-outline" color={tones.danger.ink} />
      <Words variant="tag" tone="danger" maxFontSizeMultiplier={1.3}>
        {t("common.delete")}
      </Words>
    </View>
  );

  return (
    // Swipeable's sides are physical, and it lays itself out by I18nManager alone.
    <Swipeable
      ref={swipeable}
      renderLeftActions={rtl ? underlay : undefined}
      renderRightActions={rtl ? undefined : underlay}
      leftThreshold={88}
      rightThreshold={88}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableWillOpen={remove}
      containerStyle={[
        styles.track,
        { direction: I18nManager.isRTL ? "rtl" : "ltr" },
      ]}
      childrenContainerStyle={[styles.face, { direction: rtl ? "rtl" : "ltr" }]}
    >
      <Row
        {...row}
        onPress={() => swiping.current || onPress()}
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "delete" && remove()
        }
      />
    </Swipeable>
  );
};

const useStyles = styleHook((palette) => ({
  track: { backgroundColor: palette.tones.danger.wash },
  face: { backgroundColor: palette.card },
  underlay: { width: 112, alignItems: "center", justifyContent: "center" },
}));
