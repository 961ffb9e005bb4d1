import { useWindowDimensions, View } from "react-native";
import { RADIUS, SPACE, type Tone } from "../theme/tokens";
import { styleHook } from "../theme/usePalette";
import { type IconName, Swatch } from "./Icon";
import { Tap } from "./Tap";
import { Words } from "./Words";

interface Props {
  icon: IconName;
  tone: Tone;
  label: string;
  figure: string;
  detail?: string;
  onPress?: () => void;
}

/** Put them in a `Wrap`: they stand two to a row, or one when the text is large. */
export const FigureTile = ({
  icon,
  tone,
  label,
  figure,
  detail,
  onPress,
}: Props) => {
  const styles = useStyles();
  const style = [
    styles.tile,
    { minWidth: 130 * Math.min(useWindowDimensions().fontScale, 2) },
  ];
  const short = figure.length <= 5;
  const content = (
    <>
      <View style={short ? styles.beside : styles.above}>
        <Swatch icon={icon} tone={tone} />
        <Words variant={short ? "figure" : "strong"}>{figure}</Words>
      </View>
      <Words variant="tag">{label}</Words>
      {detail ? (
        <Words variant="small" tone="soft">
          {detail}
        </Words>
      ) : null}
    </>
  );
  return onPress ? (
    <Tap onPress={() => onPress()} style={style}>
      {content}
    </Tap>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
};

const useStyles = styleHook((palette) => ({
  tile: {
    flexGrow: 1,
    flexBasis: "45%",
    padding: 14,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  above: { gap: SPACE.sm },
  beside: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    marginBottom: SPACE.xs,
  },
}));
