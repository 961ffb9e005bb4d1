import type { ReactNode } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import type { Unfilled } from "../../hooks/forms/useEntityForm";
import { useWording } from "../../hooks/useWording";
import {
  type Letter,
  LETTER_KINDS,
  type LetterKind,
  USUAL_MONTHS,
} from "../../types/letter";
import { CheckField, ChoiceField } from "../form/ChoiceFields";
import { DayField } from "../form/DayField";
import { MoreFields } from "../form/MoreFields";
import { NumberFields } from "../form/NumberFields";
import { TextField } from "../form/TextField";
import { isPenalty } from "../../engine/letters";
import { RowGroup } from "../Row";
import { NoteField } from "./NoteField";

export const blankLetter = (
  id: string,
  profileId: string,
): Unfilled<Letter> => ({
  id,
  profileId,
  date: null,
  kind: "thanks",
  months: USUAL_MONTHS.thanks,
  annulled: false,
  orderRef: null,
  note: null,
});

interface Props {
  form: UseFormReturn<Letter>;
  /** Goes above "More". */
  children: ReactNode;
}

export const LetterFields = ({
  form: { control, setValue },
  children,
}: Props) => {
  const { t } = useWording();
  const kind = useWatch({ control, name: "kind" });
  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        label={t("columns.letterKind")}
        options={LETTER_KINDS.map((value) => ({
          value,
          label: t(`letterKinds.${value}`),
        }))}
        // The box is left empty for a demotion, and the schema then asks for it.
        onChanged={(chosen: LetterKind) =>
          setValue("months", USUAL_MONTHS[chosen] as number)
        }
      />
      <DayField control={control} name="date" label={t("columns.letterDate")} />
      <NumberFields
        control={control}
        fields={[
          ["months", t(isPenalty(kind) ? "letter.delay" : "letter.seniority")],
        ]}
        hint={
          kind === "salary_cut" || kind === "demotion"
            ? t(`letter.hints.${kind}`)
            : undefined
        }
      />
      {children}
      <MoreFields control={control} names={["orderRef", "note"]}>
        <TextField
          control={control}
          name="orderRef"
          label={t("columns.letterRef")}
        />
        <NoteField control={control} />
        <RowGroup>
          <CheckField
            control={control}
            name="annulled"
            label={t("skips.annulled")}
            hint={t("skipReasons.annulled")}
          />
        </RowGroup>
      </MoreFields>
    </>
  );
};
