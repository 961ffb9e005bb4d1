import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE, type Tone } from "../theme/tokens";
import { styleHook, usePalette } from "../theme/usePalette";
import { Stack } from "./Flow";
import { Icon, type IconName } from "./Icon";
import { Panel } from "./Panel";
import { Words } from "./Words";

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

/** What a screen shows in place of content that is missing or failed. */
export const Blank = ({
  icon,
  title,
  hint,
  tone = "accent",
  children,
}: Props) => {
  const styles = useStyles();
  const { wash, ink } = usePalette().tones[tone];
  return (
    <Panel>
      <Stack style={styles.blank}>
        <View style={[styles.badge, { backgroundColor: wash }]}>
          <Icon name={icon} size={30} color={ink} />
        </View>
        <Words variant="strong" centred>
          {title}
        </Words>
        {hint ? (
          <Words tone="soft" centred>
            {hint}
          </Words>
        ) : null}
        {children}
      </Stack>
    </Panel>
  );
};

const useStyles = styleHook(() => ({
  blank: { paddingVertical: SPACE.md },
  badge: { alignSelf: "center", padding: SPACE.lg, borderRadius: RADIUS.card },
}));
