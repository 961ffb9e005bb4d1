import type { ReactNode } from "react";
import { Card } from "react-native-paper";
import { RADIUS } from "../theme/tokens";
import { styleHook } from "../theme/usePalette";
import { Stack } from "./Flow";

interface Props {
  children: ReactNode;
  /** Makes the card a named region for screen readers. */
  label?: string;
  /** For rows, which run from edge to edge. */
  flush?: boolean;
}

export const Panel = ({ children, label, flush }: Props) => {
  const styles = useStyles();
  return (
    <Card mode="contained" style={styles.card}>
      <Stack
        gap="sm"
        role={label ? "region" : undefined}
        aria-label={label}
        style={flush ? styles.flush : styles.padded}
      >
        {children}
      </Stack>
    </Card>
  );
};

const useStyles = styleHook((palette) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  padded: { padding: 18 },
  flush: { gap: 0 },
}));
