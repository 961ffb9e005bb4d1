import { type ReactNode, useState } from "react";
import { SPACE } from "../theme/tokens";
import { styleHook, usePalette } from "../theme/usePalette";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Words } from "./Words";

interface Props {
  label: string;
  /** Keeps it open, as when a field inside has an error. */
  held?: boolean;
  children: ReactNode;
}

export const Fold = ({ label, held, children }: Props) => {
  const styles = useStyles();
  const { tones } = usePalette();
  const [open, setOpen] = useState(false);
  // Mending the error must not fold the field away in mid-word.
  if (held && !open) setOpen(true);
  return (
    <>
      <Tap
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.toggle}
      >
        <Words variant="label" tone="accent" style={styles.label}>
          {label}
        </Words>
        <Icon
          name={open ? "chevron-up" : "chevron-down"}
          size={16}
          color={tones.accent.ink}
        />
      </Tap>
      {open && children}
    </>
  );
};

const useStyles = styleHook(() => ({
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  label: { flexShrink: 1 },
}));
