import { View } from "react-native";
import { useWording } from "../../hooks/useWording";
import { describeStep } from "../../i18n/explain";
import { RADIUS, SPACE } from "../../theme/tokens";
import { styleHook } from "../../theme/usePalette";
import type { Cycle, Step } from "../../types/calculation";
import type { Career } from "../../types/career";
import { Wrap } from "../Flow";
import { Pill } from "../Pill";
import { toneOfStep } from "../records/outcomePills";
import { Row } from "../Row";
import { Words } from "../Words";

interface Props {
  career: Career;
  cycle: Cycle;
  step: Step;
  number: number;
}

export const StepRow = ({ career, cycle, step, number }: Props) => {
  const styles = useStyles();
  const wording = useWording();
  const { title, detail, change } = describeStep(wording, career, cycle, step);
  const disc = (
    <View style={styles.disc}>
      <Words variant="tag" tone="accent" centred maxFontSizeMultiplier={1.2}>
        {number}
      </Words>
    </View>
  );
  return (
    <Row title={title} detail={detail} leading={disc}>
      <Wrap spread gap="xs" style={styles.result}>
        <Words variant="strong">{wording.day(step.date)}</Words>
        {change ? <Pill label={change} tone={toneOfStep(step)} /> : null}
      </Wrap>
    </Row>
  );
};

const useStyles = styleHook((palette) => ({
  disc: {
    alignSelf: "flex-start",
    width: 28,
    height: 28,
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: palette.tones.accent.wash,
  },
  result: { marginTop: SPACE.xs },
}));
