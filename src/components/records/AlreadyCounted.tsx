import { lastDateOf } from "../../engine/baseline";
import { covers } from "../../engine/periods";
import { countedEarlierOn } from "../../engine/presets";
import { useWording } from "../../hooks/useWording";
import type { Career } from "../../types/career";
import type { Day } from "../../types/fields";
import { type ServicePeriod, USED_FIELD } from "../../types/period";
import { type Track, TRACKS } from "../../types/scale";
import { hasCome } from "../../utils/days";
import { validDay } from "../../utils/parseDay";
import { Labelled } from "../form/Input";
import { Row, RowGroup } from "../Row";

interface Props {
  career: Career;
  period: ServicePeriod;
  onAnswer(track: Track, usedOn: Day | null): void;
}

/** Asked for each track, because a leave can be behind the last increment and still ahead of the last promotion. */
export const AlreadyCounted = ({ career, period, onAnswer }: Props) => {
  const { t, day } = useWording();
  const questions = TRACKS.flatMap((track) => {
    const lastDate = lastDateOf(career, track);
    return lastDate && covers(period.appliesTo, track)
      ? {
          track,
          lastDate,
          counted: hasCome(period[USED_FIELD[track]], lastDate),
        }
      : [];
  });
  if (questions.length === 0 || period.effect === "none") return null;
  return (
    <Labelled
      label={t("period.alreadyCounted")}
      hint={t("period.alreadyCountedHint")}
    >
      <RowGroup>
        {questions.map(({ track, lastDate, counted }) => (
          <Row
            key={track}
            title={t(`period.countedIn.${track}`)}
            detail={day(lastDate)}
            checked={counted}
            onPress={() =>
              onAnswer(
                track,
                counted
                  ? null
                  : countedEarlierOn(
                      career,
                      validDay(period.endDate),
                      lastDate,
                    ),
              )
            }
          />
        ))}
      </RowGroup>
    </Labelled>
  );
};
