import { runCycles } from "../../engine/calculate";
import { catchUp } from "../../engine/projection";
import { underRules } from "../../engine/revision";
import { useAction } from "../../hooks/useAction";
import { useRoutes, useServices, useToday } from "../../hooks/useApp";
import { useQuery } from "../../hooks/useQuery";
import { useUndo } from "../../hooks/useUndo";
import { useWording } from "../../hooks/useWording";
import { assignRuleSet } from "../../services/profiles";
import { listRuleSets } from "../../services/ruleSets";
import type { Due } from "../../types/calculation";
import type { Career } from "../../types/career";
import { IRAQI_RULES } from "../../types/ruleSet";
import { type Track, TRACKS } from "../../types/scale";
import { Notice } from "../Notice";

/** A single due grant is recorded from its card. */
export const CatchUpOffer = ({ career }: { career: Career }) => {
  const { t } = useWording();
  const navigation = useRoutes();
  if (catchUp(career, useToday()).grants.length < 2) return null;
  return (
    <Notice
      tone="accent"
      icon="checkmark-done-outline"
      text={t("catchUp.offer")}
      action={{
        label: t("catchUp.title"),
        onPress: () => navigation.navigate("catch-up"),
      }}
    />
  );
};

/** For a profile on the built-in rules: the dates that the Iraqi set gives, where they differ. */
export const IraqiRulesOffer = ({
  career,
  results,
}: {
  career: Career;
  results: Record<Track, Due>;
}) => {
  const { t, day, ruleSetName } = useWording();
  const context = useServices();
  const offerUndo = useUndo();
  const { run } = useAction();
  const iraqi = useQuery(listRuleSets).data?.find(
    ({ id }) => id === IRAQI_RULES.id,
  );
  if (!iraqi) return null;

  const other = runCycles(underRules(career, iraqi));
  const lines = TRACKS.filter(
    (track) => other[track].dueDate !== results[track].dueDate,
  ).map((track) => {
    const { dueDate } = other[track];
    return `${t(`next.${track}`)}: ${dueDate ? day(dueDate) : t("statuses.blocked")}`;
  });
  if (lines.length === 0) return null;

  const switchOver = async () =>
    offerUndo(
      t("bulk.rulesChanged"),
      await assignRuleSet(context, [career.profile.id], iraqi),
    );
  return (
    <Notice
      text={[
        t("dashboard.otherRules", { name: ruleSetName(iraqi) }),
        ...lines,
      ].join("\n")}
      action={{
        label: t("dashboard.useOtherRules"),
        onPress: () => run(switchOver),
      }}
    />
  );
};
