import { useState } from "react";
import { useWatch } from "react-hook-form";
import { periodEntry } from "../../engine/entryRules";
import { blankPeriod } from "../../engine/periods";
import { presumedUsedOn, USUAL_EFFECT } from "../../engine/presets";
import { useEntityForm } from "../../hooks/forms/useEntityForm";
import { usePlatform } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import type { Career } from "../../types/career";
import {
  PERIOD_EFFECTS,
  PERIOD_TYPES,
  type ServicePeriod,
  TRACK_SCOPES,
  USED_FIELD,
} from "../../types/period";
import { TRACKS } from "../../types/scale";
import { validDay } from "../../utils/parseDay";
import { ChoiceField, SegmentField } from "../form/ChoiceFields";
import { DayField } from "../form/DayField";
import { MoreFields } from "../form/MoreFields";
import { NumberFields } from "../form/NumberFields";
import { TextField } from "../form/TextField";
import { Words } from "../Words";
import { AlreadyCounted } from "./AlreadyCounted";
import { ChangePreview } from "./ChangePreview";
import { NoteField } from "./NoteField";
import { RecordForm } from "./RecordForm";

export const PeriodForm = ({ career, id }: { career: Career; id?: string }) => {
  const { t } = useWording();
  const { newId } = usePlatform();
  const stored = career.servicePeriods.find((period) => period.id === id);
  const schema = periodEntry(career);
  const form = useEntityForm(
    schema,
    () => stored ?? blankPeriod(newId(), career.profile.id),
  );
  const { control, getValues, setValue } = form;
  const values = useWatch({ control }) as ServicePeriod;
  const [answered, setAnswered] = useState(false);

  const presetCounted = () => {
    if (answered) return;
    const { effect, endDate } = getValues();
    // A saved answer stands, unless it is a leave that has been given other dates.
    const redated = effect === "subtract" && endDate !== stored?.endDate;
    for (const track of TRACKS)
      setValue(
        USED_FIELD[track],
        stored && !redated
          ? stored[USED_FIELD[track]]
          : presumedUsedOn(
              career,
              { effect, endDate: validDay(endDate) },
              track,
            ),
      );
  };
  const presetEffect = (type: ServicePeriod["type"]) => {
    setValue("effect", USUAL_EFFECT[type] ?? getValues("effect"));
    presetCounted();
  };
  const takesOrderDate =
    values.effect !== "subtract" ||
    !values.startDate ||
    values.countsFrom !== null;

  return (
    <RecordForm
      career={career}
      list="servicePeriods"
      form={form}
      stored={stored}
    >
      <ChoiceField
        control={control}
        name="type"
        label={t("period.type")}
        options={PERIOD_TYPES.map((value) => ({
          value,
          label: t(`periodTypes.${value}`),
        }))}
        onChanged={presetEffect}
      />
      <DayField
        control={control}
        name="startDate"
        label={t("period.startDate")}
      />
      <DayField
        control={control}
        name="endDate"
        label={t("period.endDate")}
        onChanged={presetCounted}
      />
      <Words tone="soft">{t("period.orDuration")}</Words>
      <NumberFields
        control={control}
        blank={0}
        fields={[
          ["years", t("period.years")],
          ["months", t("period.months")],
          ["days", t("period.days")],
        ]}
      />
      <SegmentField
        control={control}
        name="effect"
        label={t("period.effect")}
        options={PERIOD_EFFECTS.map((value) => ({
          value,
          label: t(`period.effects.${value}`),
        }))}
        onChanged={presetCounted}
      />
      <SegmentField
        control={control}
        name="appliesTo"
        label={t("period.appliesTo")}
        options={TRACK_SCOPES.map((value) => ({
          value,
          label: t(`scopes.${value}`),
        }))}
      />
      <AlreadyCounted
        career={career}
        period={values}
        onAnswer={(track, usedOn) => {
          setAnswered(true);
          setValue(USED_FIELD[track], usedOn, { shouldDirty: true });
        }}
      />
      <ChangePreview
        career={career}
        list="servicePeriods"
        draft={schema.safeParse(values).data}
      />
      <MoreFields control={control} names={["countsFrom", "legalRef", "note"]}>
        {takesOrderDate && (
          <DayField
            control={control}
            name="countsFrom"
            label={t("period.countsFrom")}
            hint={t("period.countsFromHint")}
          />
        )}
        <TextField
          control={control}
          name="legalRef"
          label={t("period.legalRef")}
        />
        <NoteField control={control} />
      </MoreFields>
    </RecordForm>
  );
};
