import { useCallback, useState } from "react";
import type { Context } from "../../services/context";
import { importRoster } from "../../services/roster/commit";
import type { Verdicts } from "../../services/roster/disagreements";
import { planRoster, type RosterPlan } from "../../services/roster/plan";
import { useSession } from "../../store/session";
import type { RosterChoices, RosterFile } from "../../types/roster";
import { IRAQI_RULES, type RuleSet } from "../../types/ruleSet";
import { nextTurn, type Progress } from "../../utils/pacing";
import { useAction } from "../useAction";
import { usePlatform, useRoutes, useServices, useToday } from "../useApp";
import { useProgress } from "../useProgress";
import { useLiveJob } from "../useQuery";
import { useUndo } from "../useUndo";
import { useWording } from "../useWording";

/** The clerk's choices for an opened roster, the plan that follows from them, and the import itself. */
export const useRosterImport = (file: RosterFile, ruleSets: RuleSet[]) => {
  const { t } = useWording();
  const context = useServices();
  const { haptics } = usePlatform();
  const navigation = useRoutes();
  const today = useToday();
  const offerUndo = useUndo();
  const hasActive = useSession(
    ({ settings }) => settings.activeProfileId !== null,
  );
  const [failure, setFailure] = useState<string | null>(null);
  const [imported, setImported] = useState(false);
  const { run, busy } = useAction(setFailure);
  const [progress, onProgress] = useProgress();
  const [verdicts, setVerdicts] = useState<Verdicts>({});
  const [choices, setChoices] = useState<RosterChoices>({
    table: file.tables[0],
    dateOrder: null,
    ruleSetId: (
      ruleSets.find(({ id }) => id === IRAQI_RULES.id) ??
      ruleSets[0] ??
      IRAQI_RULES
    ).id,
  });

  const importing = busy || imported;
  const planJob = useCallback(
    (own: Context, report: Progress) =>
      planRoster(own, file, choices, today, report),
    [file, choices, today],
  );
  const plan = useLiveJob(importing ? null : planJob);

  const store = async (planned: RosterPlan) => {
    setFailure(null);
    await nextTurn();
    const change = await importRoster(
      context,
      planned,
      { verdicts, label: t("roster.officeDateNote") },
      onProgress,
    );
    setImported(true);
    haptics.confirm();
    offerUndo(t("roster.imported"), change);
    // The Profiles list is the first tab itself while no profile is active.
    navigation.popTo("tabs", { screen: "dashboard" });
    if (hasActive) navigation.navigate("profiles");
  };

  return {
    choices,
    choose: (change: Partial<RosterChoices>) =>
      setChoices({ ...choices, ...change }),
    verdicts,
    setVerdicts,
    plan,
    importing,
    progress,
    failure,
    confirm: (planned: RosterPlan) => run(() => store(planned)),
  };
};
