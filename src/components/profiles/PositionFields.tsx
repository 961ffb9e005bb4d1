import { useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { estimateStep } from "../../engine/presets";
import { useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import type { Profile } from "../../types/profile";
import { STANDARD_RULES } from "../../types/ruleSet";
import { ENTRY_POINTS, gradeSchema } from "../../types/scale";
import { validDay } from "../../utils/parseDay";
import { ChoiceInput } from "../form/ChoiceFields";
import { NumberFields } from "../form/NumberFields";
import { Notice } from "../Notice";

type EntryPoint = (typeof ENTRY_POINTS)[number];

const DIRTY = { shouldDirty: true };

/** False while either box does not hold a grade. */
const outranks = (a: number, b: number) =>
  [a, b].every((grade) => gradeSchema.safeParse(grade).success) && a < b;

interface Props {
  form: UseFormReturn<Profile>;
  isNew: boolean;
}

/**
 * A certificate fills in the starting grade and step, and the current ones follow
 * those until they are edited. In a higher grade, the step is estimated instead.
 */
export const PositionFields = ({
  form: { control, getValues, setValue },
  isNew,
}: Props) => {
  const { t, position } = useWording();
  const today = useToday();
  const [entry, setEntry] = useState<EntryPoint | null>(null);
  const [edited, setEdited] = useState<string[]>(
    isNew ? [] : ["currentGrade", "currentStep"],
  );
  const [start, current] = useWatch({
    control,
    name: ["startGrade", "currentGrade"],
  });

  const follow = (typed = edited) => {
    setEdited(typed);
    if (!typed.includes("currentGrade"))
      setValue("currentGrade", getValues("startGrade"), DIRTY);
    if (typed.includes("currentStep")) return;
    const { appointmentDate, startGrade, startStep, currentGrade } =
      getValues();
    const appointed = validDay(appointmentDate) ?? today;
    setValue(
      "currentStep",
      outranks(currentGrade, startGrade)
        ? estimateStep(
            STANDARD_RULES,
            appointed,
            startGrade,
            currentGrade,
            today,
          )
        : startStep,
      DIRTY,
    );
  };
  const chooseCertificate = (chosen: EntryPoint) => {
    setEntry(chosen);
    setValue("startGrade", chosen.grade, DIRTY);
    setValue("startStep", chosen.step, DIRTY);
    follow();
  };

  return (
    <>
      <ChoiceInput
        label={t("profile.certificate")}
        hint={t(
          entry?.certificate === "diploma"
            ? "profile.diplomaHint"
            : "profile.certificateHint",
        )}
        options={ENTRY_POINTS.map((value) => ({
          value,
          label: t(`certificates.${value.certificate}`),
          detail: position(value),
        }))}
        value={entry}
        onChange={chooseCertificate}
      />
      <NumberFields
        control={control}
        fields={[
          ["startGrade", t("columns.startGrade")],
          ["startStep", t("columns.startStep")],
        ]}
        onChanged={() => follow()}
      />
      <NumberFields
        control={control}
        fields={[
          ["currentGrade", t("profile.currentGrade")],
          ["currentStep", t("profile.currentStep")],
        ]}
        hint={t(
          outranks(current, start) && !edited.includes("currentStep")
            ? "profile.stepEstimated"
            : "profile.currentHint",
        )}
        onChanged={(name) => follow([...edited, name])}
      />
      {outranks(start, current) && (
        <Notice tone="caution" text={t("profile.belowStart")} />
      )}
    </>
  );
};
