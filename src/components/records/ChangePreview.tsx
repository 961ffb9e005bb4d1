import { runCycles } from "../../engine/calculate";
import { outcomeIn } from "../../engine/outcome";
import { trialIds } from "../../engine/proposal";
import { withRecord } from "../../engine/records";
import { useWording } from "../../hooks/useWording";
import { describeSurprise } from "../../i18n/explain";
import type { RecordOptions } from "../../services/records";
import type { Career, Entities, RecordList } from "../../types/career";
import type { Day } from "../../types/fields";
import { TRACKS } from "../../types/scale";
import { Row, RowGroup } from "../Row";
import { TRACK_LOOKS } from "../trackLooks";
import { Words } from "../Words";

interface Props<L extends RecordList> {
  career: Career;
  list: L;
  /** Undefined while the form does not hold a valid record. */
  draft: Entities[L] | undefined;
  options?: RecordOptions;
}

/** How both dates would move if the form were saved, and why when that is surprising. */
export const ChangePreview = <L extends RecordList>({
  career,
  list,
  draft,
  options,
}: Props<L>) => {
  const wording = useWording();
  const { t, day } = wording;
  if (!draft) return null;
  const name: RecordList = list;
  const changed = withRecord(career, list, draft, {
    ...options,
    newId: trialIds(),
  });
  const before = runCycles(career);
  const after = runCycles(changed);
  const show = (date: Day | null) => (date ? day(date) : t("statuses.blocked"));
  return (
    <RowGroup title={t("preview.title")}>
      {TRACKS.map((track) => {
        const dates = {
          from: show(before[track].dueDate),
          to: show(after[track].dueDate),
        };
        const outcome =
          name === "promotions"
            ? null
            : outcomeIn(after[track], name, draft.id);
        const why =
          outcome && describeSurprise(wording, changed, after[track], outcome);
        return (
          <Row key={track} {...TRACK_LOOKS[track]} title={t(`next.${track}`)}>
            <Words variant="strong">{dates.to}</Words>
            <Words variant="small" tone="soft">
              {dates.from === dates.to
                ? t("units.noChange")
                : t("preview.was", { date: dates.from })}
            </Words>
            {why ? (
              <Words variant="small" tone="caution">
                {why}
              </Words>
            ) : null}
          </Row>
        );
      })}
    </RowGroup>
  );
};
