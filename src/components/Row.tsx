import { Children, type ReactNode } from "react";
import { type PressableProps, View } from "react-native";
import { SPACE, type Tone } from "../theme/tokens";
import { styleHook, usePalette } from "../theme/usePalette";
import { Stack, Wrap } from "./Flow";
import { Icon, type IconName, Swatch } from "./Icon";
import { Panel } from "./Panel";
import { Pill, type PillProps } from "./Pill";
import { Tap } from "./Tap";
import { Words } from "./Words";

export interface RowProps extends Pick<
  PressableProps,
  "onLongPress" | "disabled" | "accessibilityActions" | "onAccessibilityAction"
> {
  title: string;
  detail?: string | null;
  pills?: PillProps[];
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  /** Makes the row a checkbox, or with `single` a radio button. */
  checked?: boolean;
  single?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

const markOf = (checked: boolean, single?: boolean): IconName => {
  if (single) return checked ? "radio-button-on" : "radio-button-off";
  return checked ? "checkbox" : "square-outline";
};

export const Row = ({
  title,
  detail,
  pills,
  icon,
  tone,
  leading,
  trailing,
  checked,
  single,
  onPress,
  children,
  ...rest
}: RowProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const checkable = checked !== undefined;
  const content = (
    <>
      {checkable && (
        <Icon
          name={markOf(checked, single)}
          size={24}
          color={
            checked && !rest.disabled ? palette.accentFill : palette.inkSoft
          }
        />
      )}
      {icon ? <Swatch icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Words variant="label" tone={tone === "danger" ? tone : undefined}>
          {title}
        </Words>
        {detail ? (
          <Words variant="small" tone="soft">
            {detail}
          </Words>
        ) : null}
        {children}
        {pills?.length ? (
          <Wrap gap="xs" style={styles.pills}>
            {pills.map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
          </Wrap>
        ) : null}
      </View>
      {trailing ??
        (onPress && !checkable && <Icon name="chevron-forward" size={16} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const role = !checkable ? "button" : single ? "radio" : "checkbox";
  return (
    <Tap
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      style={styles.row}
      {...rest}
    >
      {content}
    </Tap>
  );
};

export const SectionTitle = ({ children }: { children: string }) => (
  <Words
    role="heading"
    aria-level={2}
    variant="tag"
    tone="soft"
    style={useStyles().section}
  >
    {children}
  </Words>
);

/** Rows in one card, with hairlines between them. */
export const RowGroup = ({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) => {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Panel flush>
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={index > 0 && styles.divided}>{child}</View>
        ))}
      </Panel>
    </Stack>
  );
};

const useStyles = styleHook((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1 },
  pills: { marginTop: SPACE.xs },
  section: { marginTop: SPACE.sm, marginHorizontal: SPACE.xs },
  divided: { borderTopWidth: 1, borderColor: palette.hairline },
}));
