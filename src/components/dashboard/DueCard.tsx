import { lastDateOf } from "../../engine/baseline";
import { useRoutes, useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import type { CalcResult } from "../../types/calculation";
import type { Career } from "../../types/career";
import { daysBetween } from "../../utils/days";
import { ActionButton } from "../ActionButton";
import { Wrap } from "../Flow";
import { Meter } from "../Meter";
import { Panel } from "../Panel";
import { DueSummary } from "./DueSummary";
import { LastDatePrompt } from "./LastDatePrompt";

interface Props {
  career: Career;
  result: CalcResult;
}

export const DueCard = ({ career, result }: Props) => {
  const { t } = useWording();
  const navigation = useRoutes();
  const today = useToday();
  const { track, baseline, dueDate } = result;
  const about = t(`next.${track}`);
  return (
    <Panel label={about}>
      <DueSummary career={career} result={result} />
      {dueDate && (
        <>
          <Meter
            label={t("dashboard.elapsed")}
            share={
              dueDate <= today
                ? 1
                : daysBetween(baseline, today) /
                  Math.max(daysBetween(baseline, dueDate), 1)
            }
          />
          {dueDate < today && !lastDateOf(career, track) && (
            <LastDatePrompt profileId={career.profile.id} track={track} />
          )}
          <Wrap>
            <ActionButton
              grow
              look="wash"
              tone="neutral"
              about={about}
              label={t("dashboard.showCalculation")}
              onPress={() => navigation.navigate("calculation", { track })}
            />
            <ActionButton
              grow
              look={dueDate <= today ? "solid" : "wash"}
              about={about}
              label={t("dashboard.recordGranted")}
              onPress={() =>
                navigation.navigate("promotion-edit", { grant: track })
              }
            />
          </Wrap>
        </>
      )}
    </Panel>
  );
};
