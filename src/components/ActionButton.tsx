import { ActivityIndicator } from "react-native";
import { RADIUS, SPACE, type Tone } from "../theme/tokens";
import { styleHook, usePalette } from "../theme/usePalette";
import { Icon, type IconName } from "./Icon";
import { Tap } from "./Tap";
import { Words } from "./Words";

interface Props {
  label: string;
  onPress(): void;
  look?: "solid" | "wash" | "plain";
  tone?: Tone;
  icon?: IconName;
  /** For screen readers, where the label alone does not tell two buttons apart. */
  about?: string;
  /** Shares out the spare width of its row. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export const ActionButton = ({
  label,
  onPress,
  look = "solid",
  tone = "accent",
  icon,
  about,
  grow,
  busy,
  disabled,
}: Props) => {
  const styles = useStyles();
  const palette = usePalette();
  const { wash, ink } = palette.tones[disabled ? "neutral" : tone];
  const solid = look === "solid" && !disabled;
  const color = solid ? palette.onAccent : ink;
  return (
    <Tap
      onPress={() => onPress()}
      disabled={disabled}
      aria-busy={busy}
      aria-label={about ? `${label}: ${about}` : label}
      style={[
        styles.button,
        grow && styles.grow,
        look !== "plain" && {
          backgroundColor: solid ? palette.accentFill : wash,
        },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Words
        variant={grow ? "tag" : "label"}
        centred
        style={[styles.label, { color }]}
      >
        {label}
      </Words>
    </Tap>
  );
};

const useStyles = styleHook(() => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    maxWidth: "100%",
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  grow: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1 },
}));
