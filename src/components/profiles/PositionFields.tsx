import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useWording } from "../../hooks/useWording";
import type { Profile } from "../../types/profile";
import { ENTRY_POINTS } from "../../types/scale";
import { ChoiceInput } from "../form/ChoiceFields";
import { NumberFields } from "../form/NumberFields";

type EntryPoint = (typeof ENTRY_POINTS)[number];

const DIRTY = { shouldDirty: true };

interface Props {
  form: UseFormReturn<Profile>;
  isNew: boolean;
}

/** A certificate fills in the starting grade and step, and the current ones follow those until they are edited. */
export const PositionFields = ({
  form: { control, getValues, setValue },
  isNew,
}: Props) => {
  const { t, position } = useWording();
  const [entry, setEntry] = useState<EntryPoint | null>(null);
  const [edited, setEdited] = useState<string[]>(
    isNew ? [] : ["currentGrade", "currentStep"],
  );

  const follow = () => {
    if (!edited.includes("currentGrade"))
      setValue("currentGrade", getValues("startGrade"), DIRTY);
    if (!edited.includes("currentStep"))
      setValue("currentStep", getValues("startStep"), DIRTY);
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
        onChanged={follow}
      />
      <NumberFields
        control={control}
        fields={[
          ["currentGrade", t("profile.currentGrade")],
          ["currentStep", t("profile.currentStep")],
        ]}
        hint={t("profile.currentHint")}
        onChanged={(name) => setEdited([...edited, name])}
      />
    </>
  );
};
