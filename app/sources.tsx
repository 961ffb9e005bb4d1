import { Notice } from "../src/components/Notice";
import { Row, RowGroup } from "../src/components/Row";
import { Screen, ScreenBody } from "../src/components/Screen";
import { useWording } from "../src/hooks/useWording";

/** Surest first. */
const FACTS = [
  ["letters", "law", "good"],
  ["scale", "law", "good"],
  ["entitlement", "reported", "info"],
  ["retirement", "reported", "info"],
  ["figures", "secondHand", "caution"],
  ["hints", "hint", "caution"],
  ["defaults", "app", "neutral"],
  ["rulings", "app", "neutral"],
] as const;

export default function Sources() {
  const { t } = useWording();
  return (
    <Screen title={t("sources.title")}>
      <ScreenBody>
        <Notice
          text={`${t("dashboard.dueMeans")} ${t("settings.notAdvice")}`}
        />
        <RowGroup>
          {FACTS.map(([fact, certainty, tone]) => (
            <Row
              key={fact}
              title={t(`sources.facts.${fact}`)}
              detail={t(`sources.evidence.${fact}`)}
              pills={[{ label: t(`sources.certainty.${certainty}`), tone }]}
            />
          ))}
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
