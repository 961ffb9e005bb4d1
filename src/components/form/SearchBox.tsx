import { View } from "react-native";
import { useWording } from "../../hooks/useWording";
import { SPACE } from "../../theme/tokens";
import { styleHook } from "../../theme/usePalette";
import { Icon } from "../Icon";
import { Input } from "./Input";
import { InputButton } from "./InputButton";

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
}

export const SearchBox = ({ label, value, onChange }: Props) => {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      enterKeyHint="search"
      maxFontSizeMultiplier={1.4}
      trailing={
        value ? (
          <InputButton
            icon="close-circle"
            label={t("common.clear")}
            onPress={() => onChange("")}
          />
        ) : (
          <View style={styles.glass}>
            <Icon name="search" />
          </View>
        )
      }
    />
  );
};

const useStyles = styleHook(() => ({ glass: { paddingHorizontal: SPACE.md } }));
