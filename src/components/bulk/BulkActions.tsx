import { useEffect, useState } from "react";
import type { Selection } from "../../hooks/profiles/useSelection";
import { useAction } from "../../hooks/useAction";
import { usePlatform, useRoutes, useServices } from "../../hooks/useApp";
import { useQuery } from "../../hooks/useQuery";
import { useUndo } from "../../hooks/useUndo";
import { useWording } from "../../hooks/useWording";
import { assignRuleSet, deleteProfiles } from "../../services/profiles";
import { listRuleSets } from "../../services/ruleSets";
import { clearToasts } from "../../store/toasts";
import type { RuleSet } from "../../types/ruleSet";
import { ActionButton } from "../ActionButton";
import { Confirm } from "../Confirm";
import { Wrap } from "../Flow";
import { type MenuItem, MenuSheet } from "../MenuSheet";
import { Words } from "../Words";

/** What can be done with the ticked rows. Each action is one transaction, and is undone or confirmed. */
export const BulkActions = ({
  selection: { picked, end },
}: {
  selection: Selection;
}) => {
  const { t, number, ruleSetName } = useWording();
  const context = useServices();
  const { haptics } = usePlatform();
  const navigation = useRoutes();
  const offerUndo = useUndo();
  const { run, busy } = useAction();
  const ruleSets = useQuery(listRuleSets).data ?? [];
  const [open, setOpen] = useState<"actions" | "rules" | "delete" | null>(null);
  const close = () => setOpen(null);
  // A toast would lie over this bar, with its Undo where Actions is.
  useEffect(() => void clearToasts(), []);
  const profileIds = [...new Set(picked.map(({ profileId }) => profileId))];
  const count = t("bulk.selected", { total: number(picked.length) });

  const actions: MenuItem[] = [
    {
      icon: "ribbon-outline",
      title: t("orders.record"),
      detail: t("orders.recordHint"),
      onPress: () => navigation.navigate("bulk-grant", { picked }),
    },
    {
      icon: "mail-open-outline",
      tone: "good",
      title: t("records.add.letters"),
      onPress: () => navigation.navigate("bulk-letter", { profileIds }),
    },
    {
      icon: "options-outline",
      tone: "info",
      title: t("bulk.changeRules"),
      onPress: () => setOpen("rules"),
    },
    {
      icon: "trash-outline",
      tone: "danger",
      title: t("common.delete"),
      onPress: () => setOpen("delete"),
    },
  ];
  const changeRules = (rules: RuleSet) =>
    run(async () =>
      offerUndo(
        t("bulk.rulesChanged"),
        await assignRuleSet(context, profileIds, rules),
      ),
    );
  const remove = () => {
    close();
    void run(() => deleteProfiles(context, profileIds).then(haptics.remove));
  };

  return (
    <Wrap spread>
      <Words variant="label" aria-live="polite">
        {count}
      </Words>
      <Wrap>
        <ActionButton
          look="plain"
          tone="neutral"
          label={t("common.cancel")}
          onPress={end}
        />
        <ActionButton
          label={t("bulk.actions")}
          busy={busy}
          disabled={picked.length === 0}
          onPress={() => setOpen("actions")}
        />
      </Wrap>
      {open === "actions" && (
        <MenuSheet title={count} items={actions} onClose={close} />
      )}
      {open === "rules" && (
        <MenuSheet
          title={t("bulk.changeRules")}
          items={ruleSets.map((rules) => ({
            title: ruleSetName(rules),
            onPress: () => changeRules(rules),
          }))}
          onClose={close}
        />
      )}
      {open === "delete" && (
        <Confirm
          title={t("profile.deleteTitle", {
            name: t("units.employees", { count: profileIds.length }),
          })}
          message={t("profile.deleteMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={remove}
          onCancel={close}
        />
      )}
    </Wrap>
  );
};
