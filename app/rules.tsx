import { Pending } from "../src/components/Pending";
import { Row, RowGroup } from "../src/components/Row";
import { RuleSetRow } from "../src/components/rules/RuleSetRow";
import { Screen, ScreenBody } from "../src/components/Screen";
import { SquareButton } from "../src/components/SquareButton";
import { useRoutes } from "../src/hooks/useApp";
import { useQuery } from "../src/hooks/useQuery";
import { useWording } from "../src/hooks/useWording";
import { countRuleSetUses, listRuleSets } from "../src/services/ruleSets";

export default function Rules() {
  const { t } = useWording();
  const navigation = useRoutes();
  const ruleSets = useQuery(listRuleSets);
  const uses = useQuery(countRuleSetUses);
  return (
    <Screen
      title={t("tabs.rules")}
      subtitle={t("rules.subtitle")}
      actions={
        <SquareButton
          accent
          icon="add"
          label={t("rules.new")}
          onPress={() => navigation.navigate("rule-set-edit", {})}
        />
      }
    >
      <ScreenBody>
        {ruleSets.data ? (
          <RowGroup>
            {ruleSets.data.map((rules) => (
              <RuleSetRow
                key={rules.id}
                rules={rules}
                uses={uses.data?.[rules.id] ?? 0}
              />
            ))}
          </RowGroup>
        ) : (
          <Pending queries={[ruleSets]} />
        )}
        <RowGroup>
          <Row
            icon="book-outline"
            tone="info"
            title={t("sources.title")}
            detail={t("sources.subtitle")}
            onPress={() => navigation.navigate("sources")}
          />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
