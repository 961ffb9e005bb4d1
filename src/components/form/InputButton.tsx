import { styleHook, usePalette } from "../../theme/usePalette";
import { Icon, type IconName } from "../Icon";
import { Tap } from "../Tap";

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** The button at the end of an `Input`. */
export const InputButton = ({ icon, label, onPress }: Props) => (
  <Tap aria-label={label} onPress={onPress} style={useStyles().button}>
    <Icon name={icon} color={usePalette().tones.accent.ink} />
  </Tap>
);

const useStyles = styleHook(() => ({
  button: { alignItems: "center", justifyContent: "center" },
}));
