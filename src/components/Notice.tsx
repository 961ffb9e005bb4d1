import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE, type Tone } from "../theme/tokens";
import { styleHook, usePalette } from "../theme/usePalette";
import { Icon, type IconName } from "./Icon";
import { Tap } from "./Tap";
import { Words } from "./Words";

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole notice a button. */
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

export const Notice = ({
  text,
  tone = "info",
  icon,
  action,
  children,
}: Props) => {
  const styles = useStyles();
  const { wash, ink } = usePalette().tones[tone];
  const style = [styles.notice, { backgroundColor: wash }];
  const alarming = tone === "danger" || tone === "caution";
  const content = (
    <>
      <Icon
        name={
          icon ??
          (alarming ? "alert-circle-outline" : "information-circle-outline")
        }
        color={ink}
      />
      <View style={styles.text}>
        <Words variant="small" tone={tone}>
          {text}
        </Words>
        {action && (
          <Words variant="tag" tone={tone} style={styles.action}>
            {action.label}
          </Words>
        )}
        {children}
      </View>
    </>
  );
  return action ? (
    <Tap onPress={() => action.onPress()} style={style}>
      {content}
    </Tap>
  ) : (
    <View
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      style={style}
    >
      {content}
    </View>
  );
};

const useStyles = styleHook(() => ({
  notice: {
    flexDirection: "row",
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1 },
  action: { textDecorationLine: "underline" },
}));
