import { PendingScreen } from "../src/components/Pending";
import { RuleSetForm } from "../src/components/rules/RuleSetForm";
import { useQuery } from "../src/hooks/useQuery";
import { useWording } from "../src/hooks/useWording";
import { countRuleSetUses, listRuleSets } from "../src/services/ruleSets";
import type { RouteProps } from "../src/types/routes";

export default function RuleSetEdit({ route }: RouteProps<"rule-set-edit">) {
  const { t } = useWording();
  const ruleSets = useQuery(listRuleSets);
  const uses = useQuery(countRuleSetUses);
  if (!ruleSets.data || !uses.data)
    return (
      <PendingScreen title={t("profile.ruleSet")} queries={[ruleSets, uses]} />
    );
  const stored = ruleSets.data.find(({ id }) => id === route.params.id);
  const original = ruleSets.data.find(({ id }) => id === route.params.copyOf);
  return (
    <RuleSetForm
      stored={stored}
      original={original}
      inUse={Boolean(stored && uses.data[stored.id])}
    />
  );
}
