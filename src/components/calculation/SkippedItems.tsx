import { useWording } from "../../hooks/useWording";
import { describeItem } from "../../i18n/describeRecords";
import { SKIP_REASONS, type Skipped } from "../../types/calculation";
import type { Career } from "../../types/career";
import { Fold } from "../Fold";
import { Row, RowGroup, SectionTitle } from "../Row";
import { Words } from "../Words";

/** A long career has dozens of spent letters, which would bury the rest. */
const SHOWN_AT_FIRST = 8;

interface Props {
  career: Career;
  skipped: Skipped[];
}

const SkippedRows = ({ career, skipped }: Props) => {
  const wording = useWording();
  const { t } = wording;
  return (
    <RowGroup>
      {skipped.map(({ item, reason }) => (
        <Row
          key={`${item.list} ${item.recordId}`}
          {...describeItem(wording, career, item)}
          pills={[{ label: t(`skips.${reason}`), tone: "neutral" }]}
        >
          <Words variant="small">{t(`skipReasons.${reason}`)}</Words>
        </Row>
      ))}
    </RowGroup>
  );
};

/** What did not count, and why. */
export const SkippedItems = ({ career, skipped }: Props) => {
  const { t } = useWording();
  if (skipped.length === 0) return null;
  const ordered = [...skipped]
    .reverse()
    .sort(
      (a, b) => SKIP_REASONS.indexOf(a.reason) - SKIP_REASONS.indexOf(b.reason),
    );
  const rest = ordered.slice(SHOWN_AT_FIRST);
  return (
    <>
      <SectionTitle>{t("calculation.skipped")}</SectionTitle>
      <SkippedRows career={career} skipped={ordered.slice(0, SHOWN_AT_FIRST)} />
      {rest.length > 0 && (
        <Fold label={t("common.showRest", { total: rest.length })}>
          <SkippedRows career={career} skipped={rest} />
        </Fold>
      )}
    </>
  );
};
