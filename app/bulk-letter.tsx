import { FormScreen } from "../src/components/form/FormScreen";
import { Notice } from "../src/components/Notice";
import {
  blankLetter,
  LetterFields,
} from "../src/components/records/LetterFields";
import { letterEntry } from "../src/engine/entryRules";
import { useEntityForm } from "../src/hooks/forms/useEntityForm";
import { useServices, useToday } from "../src/hooks/useApp";
import { useUndo } from "../src/hooks/useUndo";
import { useWording } from "../src/hooks/useWording";
import { addLetterToAll } from "../src/services/letters";
import type { Letter } from "../src/types/letter";
import type { RouteProps } from "../src/types/routes";

export default function BulkLetter({ route }: RouteProps<"bulk-letter">) {
  const { profileIds } = route.params;
  const { t } = useWording();
  const context = useServices();
  const offerUndo = useUndo();
  // Each employee's copy gets its own ids.
  const form = useEntityForm(letterEntry(null, useToday()), () =>
    blankLetter("each", "each"),
  );

  const save = async (letter: Letter) => {
    const change = await addLetterToAll(context, profileIds, letter);
    offerUndo(
      t("bulk.letterAdded", {
        employees: t("units.employees", { count: change.length }),
      }),
      change,
    );
  };
  return (
    <FormScreen
      form={form}
      title={t("records.add.letters")}
      subtitle={t("bulk.selected", { total: profileIds.length })}
      onSave={save}
    >
      <LetterFields form={form}>
        <Notice text={t("bulk.letterHint")} />
      </LetterFields>
    </FormScreen>
  );
}
