import { useState } from "react";
import { useWatch } from "react-hook-form";
import { runCycle } from "../../engine/cycle";
import { promotionEntry } from "../../engine/entryRules";
import { idsKeptBy, removeGrant } from "../../engine/grantUndo";
import { MOVE_FIELDS, presumedMove } from "../../engine/presets";
import { proposeGrant } from "../../engine/proposal";
import { useEntityForm } from "../../hooks/forms/useEntityForm";
import { usePlatform, useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import type { Career } from "../../types/career";
import { type Track, TRACKS } from "../../types/scale";
import { toggled } from "../../utils/collections";
import { validDay } from "../../utils/parseDay";
import { SegmentField } from "../form/ChoiceFields";
import { DayField } from "../form/DayField";
import { MoreFields } from "../form/MoreFields";
import { NumberFields } from "../form/NumberFields";
import { TextField } from "../form/TextField";
import { ChangePreview } from "./ChangePreview";
import { GrantEffects } from "./GrantEffects";
import { NoteField } from "./NoteField";
import { RecordForm } from "./RecordForm";

interface Props {
  career: Career;
  id?: string;
  /** Set by "Record as granted", which fills the form in. */
  grant?: Track;
}

export const PromotionForm = ({ career, id, grant }: Props) => {
  const { t } = useWording();
  const { newId } = usePlatform();
  const today = useToday();
  const stored = career.promotions.find((record) => record.id === id);
  const proposed = grant !== undefined;
  const schema = promotionEntry(career, proposed);
  const dueDateOf = (track: Track) => runCycle(career, track).dueDate;

  const form = useEntityForm(schema, () => {
    const date = grant ? dueDateOf(grant) : null;
    return (
      stored ?? {
        ...proposeGrant(career, grant ?? "promotion", date ?? today, newId()),
        date,
      }
    );
  });
  const { control, getValues, setValue } = form;
  const draft = schema.safeParse(useWatch({ control })).data;
  const [keptIds, setKeptIds] = useState<ReadonlySet<string>>(() =>
    idsKeptBy(career, id ?? ""),
  );
  const [typedPosition, setTypedPosition] = useState(Boolean(stored));

  // The grades and steps follow the kind, and the date too until the user types their own.
  const propose = () => {
    const kind = getValues("kind");
    const date = validDay(getValues("date")) ?? today;
    const move = proposed
      ? proposeGrant(career, kind, date, "")
      : presumedMove(removeGrant(career, id ?? ""), kind, date);
    // A box is left empty where its value is not known, and the schema then asks for it.
    for (const field of MOVE_FIELDS)
      setValue(field, (move[field] ?? null) as number);
  };
  const changeKind = (kind: Track) => {
    if (proposed) setValue("date", dueDateOf(kind) ?? today);
    propose();
  };
  const options = { proposed, keptIds };

  return (
    <RecordForm
      career={career}
      list="promotions"
      form={form}
      stored={stored}
      options={options}
    >
      <SegmentField
        control={control}
        name="kind"
        label={t("promotion.kind")}
        options={TRACKS.map((value) => ({
          value,
          label: t(`tracks.${value}`),
        }))}
        onChanged={changeKind}
      />
      <DayField
        control={control}
        name="date"
        label={t("promotion.date")}
        hint={t("promotion.dateHint")}
        onChanged={typedPosition ? undefined : propose}
      />
      <NumberFields
        control={control}
        fields={[
          ["fromGrade", t("promotion.fromGrade")],
          ["fromStep", t("promotion.fromStep")],
        ]}
        onChanged={() => setTypedPosition(true)}
      />
      <NumberFields
        control={control}
        fields={[
          ["toGrade", t("promotion.toGrade")],
          ["toStep", t("promotion.toStep")],
        ]}
        onChanged={() => setTypedPosition(true)}
      />
      <TextField control={control} name="orderRef" label={t("orders.number")} />
      {draft && (
        <GrantEffects
          career={career}
          draft={draft}
          options={options}
          onToggle={(recordId) => setKeptIds(toggled(keptIds, recordId))}
        />
      )}
      <ChangePreview
        career={career}
        list="promotions"
        draft={draft}
        options={options}
      />
      <MoreFields control={control} names={["orderDate", "note"]}>
        <DayField
          control={control}
          name="orderDate"
          label={t("orders.date")}
          hint={t("promotion.orderDateHint")}
        />
        <NoteField control={control} />
      </MoreFields>
    </RecordForm>
  );
};
