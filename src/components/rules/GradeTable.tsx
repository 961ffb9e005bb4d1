import type { Control, FieldPath } from "react-hook-form";
import { View } from "react-native";
import { useWording } from "../../hooks/useWording";
import { SPACE } from "../../theme/tokens";
import { styleHook } from "../../theme/usePalette";
import type { RuleSet } from "../../types/ruleSet";
import { GRADES } from "../../types/scale";
import { NumberFields } from "../form/NumberFields";
import { Panel } from "../Panel";
import { SectionTitle } from "../Row";
import { Words } from "../Words";

interface Props {
  control: Control<RuleSet>;
  title: string;
  columns: { heading: string; nameOf(grade: number): FieldPath<RuleSet> }[];
}

/** A row of numbers for each grade, 10 down to 1. */
export const GradeTable = ({ control, title, columns }: Props) => {
  const styles = useStyles();
  const { t } = useWording();
  const grade = t("columns.currentGrade");
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Panel>
        <View aria-hidden style={styles.line}>
          <Words variant="tag" maxFontSizeMultiplier={1.1} style={styles.grade}>
            {grade}
          </Words>
          {columns.map(({ heading }) => (
            <Words
              key={heading}
              variant="tag"
              maxFontSizeMultiplier={1.3}
              style={styles.cells}
            >
              {heading}
            </Words>
          ))}
        </View>
        {GRADES.map((number) => (
          <View key={number} style={styles.line}>
            <Words aria-hidden variant="strong" style={styles.grade}>
              {number}
            </Words>
            <View style={styles.cells}>
              <NumberFields
                control={control}
                inRowOf={`${grade} ${number}`}
                fields={columns.map(({ heading, nameOf }) => [
                  nameOf(number),
                  heading,
                ])}
              />
            </View>
          </View>
        ))}
      </Panel>
    </>
  );
};

const useStyles = styleHook(() => ({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  grade: { width: 44 },
  cells: { flex: 1 },
}));
