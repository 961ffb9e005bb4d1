import { useWatch } from "react-hook-form";
import { letterEntry } from "../../engine/entryRules";
import { useEntityForm } from "../../hooks/forms/useEntityForm";
import { usePlatform, useToday } from "../../hooks/useApp";
import type { Career } from "../../types/career";
import { ChangePreview } from "./ChangePreview";
import { blankLetter, LetterFields } from "./LetterFields";
import { RecordForm } from "./RecordForm";

export const LetterForm = ({ career, id }: { career: Career; id?: string }) => {
  const { newId } = usePlatform();
  const stored = career.letters.find((letter) => letter.id === id);
  const schema = letterEntry(career, useToday());
  const form = useEntityForm(
    schema,
    () => stored ?? blankLetter(newId(), career.profile.id),
  );
  const values = useWatch({ control: form.control });
  return (
    <RecordForm career={career} list="letters" form={form} stored={stored}>
      <LetterFields form={form}>
        <ChangePreview
          career={career}
          list="letters"
          draft={schema.safeParse(values).data}
        />
      </LetterFields>
    </RecordForm>
  );
};
