import { countedService } from "../../engine/countedService";
import { salaryAfterNext } from "../../engine/nextSalary";
import { positionOf, salaryAt } from "../../engine/position";
import { useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import type { Career } from "../../types/career";
import { TRACKS } from "../../types/scale";
import { FigureTile } from "../FigureTile";
import { Wrap } from "../Flow";
import { SectionTitle } from "../Row";
import { TRACK_LOOKS } from "../trackLooks";
import { Words } from "../Words";

export const CareerFigures = ({ career }: { career: Career }) => {
  const { t, dinars, duration } = useWording();
  const today = useToday();
  return (
    <>
      <SectionTitle>{t("dashboard.figures")}</SectionTitle>
      <Wrap gap="md">
        <FigureTile
          icon="time-outline"
          tone="caution"
          label={t("dashboard.service")}
          figure={duration(countedService(career, today))}
        />
        <FigureTile
          icon="wallet-outline"
          tone="good"
          label={t("dashboard.salary")}
          figure={dinars(salaryAt(career.rules, positionOf(career.profile)))}
        />
        {TRACKS.map((track) => {
          const salary = salaryAfterNext(career, track);
          return (
            salary !== null && (
              <FigureTile
                key={track}
                {...TRACK_LOOKS[track]}
                label={t(`dashboard.salaryAfter.${track}`)}
                figure={dinars(salary)}
              />
            )
          );
        })}
      </Wrap>
      <Words variant="small" tone="soft">
        {t("dashboard.noAllowances")}
      </Words>
    </>
  );
};
