import { type UseFormReturn, useWatch } from "react-hook-form";
import { useWording } from "../../hooks/useWording";
import { RATING_VALUES } from "../../types/rating";
import { CAP_MODES, type RuleSet } from "../../types/ruleSet";
import { CheckField, ChoiceField } from "../form/ChoiceFields";
import { DayField } from "../form/DayField";
import { MoreFields } from "../form/MoreFields";
import { NumberFields } from "../form/NumberFields";
import { TextField } from "../form/TextField";
import { Panel } from "../Panel";
import { RowGroup, SectionTitle } from "../Row";
import { GradeTable } from "./GradeTable";

export const RuleSetFields = ({
  form: { control, setValue },
}: {
  form: UseFormReturn<RuleSet>;
}) => {
  const { t } = useWording();
  const capMode = useWatch({ control, name: "capMode" });
  // A hidden value that is invalid would block saving with no error in sight.
  const clearOtherCap = (mode: RuleSet["capMode"]) => {
    if (mode !== "fixedDate") setValue("capDate", null);
    if (mode !== "monthsAfterBaseline") setValue("capMonths", null);
  };
  return (
    <>
      <TextField control={control} name="name" label={t("columns.name")} />
      <NumberFields
        control={control}
        fields={[["incrementMonths", t("rules.interval")]]}
      />
      <ChoiceField
        control={control}
        name="capMode"
        label={t("rules.cap")}
        options={CAP_MODES.map((value) => ({
          value,
          label: t(`rules.capModes.${value}`),
        }))}
        onChanged={clearOtherCap}
      />
      {capMode === "fixedDate" && (
        <DayField
          control={control}
          name="capDate"
          label={t("rules.capDate")}
          hint={t("rules.capHint")}
        />
      )}
      {capMode === "monthsAfterBaseline" && (
        <NumberFields
          control={control}
          fields={[["capMonths", t("rules.capMonths")]]}
          hint={t("rules.capHint")}
        />
      )}
      <GradeTable
        control={control}
        title={t("rules.grades")}
        columns={[
          {
            heading: t("rules.gradeYears"),
            nameOf: (grade) => `gradeYears.${grade}`,
          },
          {
            heading: t("rules.maxStep"),
            nameOf: (grade) => `maxStep.${grade}`,
          },
        ]}
      />
      <SectionTitle>{t("rules.ratingDelays")}</SectionTitle>
      <Panel>
        <NumberFields
          control={control}
          fields={RATING_VALUES.map((value) => [
            `ratingDelayMonths.${value}` as const,
            t(`ratingValues.${value}`),
          ])}
        />
      </Panel>
      <TextField
        control={control}
        name="instructions"
        label={t("rules.instructions")}
        multiline
      />
      <MoreFields
        control={control}
        names={["retirementAge", "salaries"]}
        label={t("rules.more")}
      >
        <RowGroup>
          <CheckField
            control={control}
            name="promotionRestartsIncrement"
            label={t("rules.restarts")}
            hint={t("rules.restartsHint")}
          />
          <CheckField
            control={control}
            name="laterEventsWait"
            label={t("rules.waits")}
            hint={t("rules.waitsHint")}
          />
        </RowGroup>
        <NumberFields
          control={control}
          fields={[["retirementAge", t("rules.retirementAge")]]}
        />
        <GradeTable
          control={control}
          title={t("rules.salaries")}
          columns={[
            {
              heading: t("rules.firstStep"),
              nameOf: (grade) => `salaries.${grade}.firstStep`,
            },
            {
              heading: t("rules.incrementAmount"),
              nameOf: (grade) => `salaries.${grade}.increment`,
            },
          ]}
        />
      </MoreFields>
    </>
  );
};
