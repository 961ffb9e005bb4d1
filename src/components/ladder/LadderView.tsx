import { buildLadder } from "../../engine/ladder";
import { salaryAt } from "../../engine/position";
import { YEARS_WITHOUT_BIRTH_DATE } from "../../engine/projection";
import { doubtfulTracks, tracksMissingLastDate } from "../../engine/warnings";
import { useRoutes, useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import type { Career } from "../../types/career";
import { LastDatePrompt } from "../dashboard/LastDatePrompt";
import { FigureTile } from "../FigureTile";
import { Wrap } from "../Flow";
import { Notice } from "../Notice";
import { RowList } from "../RowList";
import { Screen } from "../Screen";
import { Words } from "../Words";
import { LastDatesFirst } from "./LastDatesFirst";
import { RungRow } from "./RungRow";
import { SalaryChart } from "./SalaryChart";

export const LadderView = ({ career }: { career: Career }) => {
  const { t, day, dinars, position } = useWording();
  const navigation = useRoutes();
  const today = useToday();
  const [missing] = tracksMissingLastDate(career);
  if (missing)
    return (
      <LastDatesFirst
        title={t("ladder.title")}
        career={career}
        track={missing}
      />
    );

  const { profile, rules } = career;
  const { rungs, horizon, reached } = buildLadder(career, today);
  const projected = rungs.filter((rung) => rung.projected);
  const header = (
    <>
      {doubtfulTracks(career, today).map((track) => (
        <LastDatePrompt key={track} profileId={profile.id} track={track} />
      ))}
      <SalaryChart rungs={rungs} horizon={horizon} />
      {profile.birthDate ? (
        <Wrap gap="md">
          <FigureTile
            icon="flag-outline"
            tone="caution"
            label={t("ladder.retirement")}
            figure={day(horizon)}
            detail={t("ladder.atAge", { age: rules.retirementAge })}
          />
          <FigureTile
            icon="ribbon-outline"
            tone="accent"
            label={t("ladder.reached")}
            figure={position(reached)}
            detail={dinars(salaryAt(rules, reached))}
          />
        </Wrap>
      ) : (
        <Notice
          text={t("ladder.noBirthDate", {
            span: t("units.years", { count: YEARS_WITHOUT_BIRTH_DATE }),
          })}
          action={{
            label: t("ladder.addBirthDate"),
            onPress: () =>
              navigation.navigate("profile-edit", {
                id: profile.id,
                focus: "birthDate",
              }),
          }}
        />
      )}
      <Words variant="small" tone="soft">
        {t(projected.length > 0 ? "ladder.assumes" : "ladder.nothingAhead")}
      </Words>
    </>
  );
  return (
    <Screen title={t("ladder.title")} subtitle={profile.name}>
      <RowList
        header={header}
        sections={[
          {
            title: t("ladder.recorded"),
            items: rungs.filter((rung) => !rung.projected),
          },
          { title: t("ladder.projected"), items: projected },
        ]}
        keyOf={(rung) => String(rungs.indexOf(rung))}
        renderRow={(rung) => <RungRow rung={rung} />}
      />
    </Screen>
  );
};
