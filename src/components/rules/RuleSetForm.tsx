import { useEntityForm } from "../../hooks/forms/useEntityForm";
import { useRoutes, useServices } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { deleteRuleSet, saveRuleSet } from "../../services/ruleSets";
import {
  type RuleSet,
  ruleSetSchema,
  STANDARD_RULES,
} from "../../types/ruleSet";
import { ActionButton } from "../ActionButton";
import { FormScreen } from "../form/FormScreen";
import { Notice } from "../Notice";
import { Screen, ScreenBody } from "../Screen";
import { RuleSetFields } from "./RuleSetFields";

interface Props {
  stored: RuleSet | undefined;
  /** What a new set is a copy of. */
  original: RuleSet | undefined;
  inUse: boolean;
}

export const RuleSetForm = ({ stored, original, inUse }: Props) => {
  const { t, own, ruleSetName } = useWording();
  const context = useServices();
  const navigation = useRoutes();
  const source = stored ?? original ?? STANDARD_RULES;

  // The two seeded sets are stored in English, and shown in the user's language until their text is changed.
  const shown = {
    name: ruleSetName(source),
    instructions:
      source.instructions === STANDARD_RULES.instructions
        ? t("rules.verify")
        : source.instructions,
  };
  const asStored = (rules: RuleSet, field: keyof typeof shown) =>
    rules[field] === shown[field] ? source[field] : rules[field];
  const save = (rules: RuleSet) =>
    saveRuleSet(context, {
      ...rules,
      name: asStored(rules, "name"),
      instructions: asStored(rules, "instructions"),
    });

  const form = useEntityForm(
    ruleSetSchema,
    () => {
      if (stored) return { ...stored, ...shown };
      const name = original ? t("rules.copyOf", { name: shown.name }) : null;
      return {
        ...source,
        ...shown,
        id: context.host.newId(),
        name,
        builtIn: false,
      };
    },
    stored?.builtIn,
  );

  if (stored?.builtIn)
    return (
      <Screen
        title={t("profile.ruleSet")}
        actions={
          <ActionButton
            label={t("rules.copy")}
            onPress={() =>
              navigation.replace("rule-set-edit", { copyOf: stored.id })
            }
          />
        }
      >
        <ScreenBody>
          <Notice
            icon="lock-closed-outline"
            text={t("refusals.ruleSetBuiltIn")}
          />
          <RuleSetFields form={form} />
        </ScreenBody>
      </Screen>
    );

  const removal = stored && {
    label: t("rules.delete"),
    // A set in use is refused, so there is nothing to confirm.
    confirm: inUse
      ? undefined
      : {
          title: t("profile.deleteTitle", { name: own(shown.name) }),
          message: t("rules.deleteMessage"),
        },
    run: () => deleteRuleSet(context, stored.id),
  };
  return (
    <FormScreen
      form={form}
      title={t(stored ? "profile.ruleSet" : "rules.new")}
      onSave={save}
      removal={removal}
    >
      <RuleSetFields form={form} />
      {stored && (
        <ActionButton
          look="wash"
          icon="copy-outline"
          label={t("rules.copy")}
          onPress={() =>
            navigation.replace("rule-set-edit", { copyOf: stored.id })
          }
        />
      )}
    </FormScreen>
  );
};
