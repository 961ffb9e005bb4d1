import { useWatch } from "react-hook-form";
import { ratingEntry } from "../../engine/entryRules";
import { unratedYears } from "../../engine/warnings";
import { useEntityForm } from "../../hooks/forms/useEntityForm";
import { useField } from "../../hooks/forms/useField";
import { usePlatform, useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import type { Career } from "../../types/career";
import { type Rating, RATING_VALUES } from "../../types/rating";
import { yearOf } from "../../utils/days";
import { Chips } from "../Chips";
import { Labelled } from "../form/Input";
import { MoreFields } from "../form/MoreFields";
import { NumberFields } from "../form/NumberFields";
import { Row, RowGroup } from "../Row";
import { ChangePreview } from "./ChangePreview";
import { NoteField } from "./NoteField";
import { RecordForm } from "./RecordForm";

export const RatingForm = ({ career, id }: { career: Career; id?: string }) => {
  const { t } = useWording();
  const { newId } = usePlatform();
  const today = useToday();
  const stored = career.ratings.find((rating) => rating.id === id);
  const schema = ratingEntry(career, today);
  const form = useEntityForm(
    schema,
    () =>
      stored ?? {
        id: newId(),
        profileId: career.profile.id,
        year: unratedYears(career, today).at(-1) ?? yearOf(today),
        value: null,
        usedForIncrementOn: null,
        note: null,
      },
  );
  const { control, setValue } = form;
  const values = useWatch({ control });
  const label = t("rating.value");
  const { value, onChange, error } = useField<Rating, Rating["value"]>({
    control,
    name: "value",
    label,
  });

  return (
    <RecordForm career={career} list="ratings" form={form} stored={stored}>
      <NumberFields control={control} fields={[["year", t("rating.year")]]} />
      <Labelled label={label} error={error}>
        <Chips
          label={label}
          options={RATING_VALUES.map((option) => ({
            value: option,
            label: t(`ratingValues.${option}`),
          }))}
          value={value}
          onChange={onChange}
        />
      </Labelled>
      {stored?.usedForIncrementOn && (
        <RowGroup>
          <Row
            title={t("rating.used")}
            detail={t("rating.usedHint")}
            checked={Boolean(values.usedForIncrementOn)}
            onPress={() =>
              setValue(
                "usedForIncrementOn",
                values.usedForIncrementOn ? null : stored.usedForIncrementOn,
                { shouldDirty: true },
              )
            }
          />
        </RowGroup>
      )}
      <ChangePreview
        career={career}
        list="ratings"
        draft={schema.safeParse(values).data}
      />
      <MoreFields control={control} names={["note"]}>
        <NoteField control={control} />
      </MoreFields>
    </RecordForm>
  );
};
