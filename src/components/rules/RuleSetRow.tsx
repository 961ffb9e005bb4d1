import { useRoutes } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { describeRuleSet } from "../../i18n/describeRecords";
import type { RuleSet } from "../../types/ruleSet";
import type { PillProps } from "../Pill";
import { Row } from "../Row";

export const RuleSetRow = ({
  rules,
  uses,
}: {
  rules: RuleSet;
  uses: number;
}) => {
  const wording = useWording();
  const { t } = wording;
  const navigation = useRoutes();
  const { label, detail } = describeRuleSet(wording, rules);
  const pills: PillProps[] = [];
  if (rules.builtIn) pills.push({ label: t("rules.builtIn"), tone: "neutral" });
  if (uses > 0)
    pills.push({
      label: t("rules.usedBy", {
        employees: t("units.employees", { count: uses }),
      }),
      tone: "accent",
    });
  return (
    <Row
      icon={rules.builtIn ? "lock-closed-outline" : "options-outline"}
      title={label}
      detail={detail}
      pills={pills}
      onPress={() => navigation.navigate("rule-set-edit", { id: rules.id })}
    />
  );
};
