import { isEarlierGrant } from "../../engine/grantUndo";
import { previewGrant } from "../../engine/outcome";
import { positionOf } from "../../engine/position";
import { useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { describeItem } from "../../i18n/describeRecords";
import type { RecordOptions } from "../../services/records";
import type { Career } from "../../types/career";
import type { PromotionRecord } from "../../types/promotion";
import { Labelled } from "../form/Input";
import { Notice } from "../Notice";
import { Row, RowGroup } from "../Row";

interface Props {
  career: Career;
  draft: PromotionRecord;
  options: Required<RecordOptions>;
  onToggle(recordId: string): void;
}

/** Where a record leaves the profile, what it uses up, and the letters that a late date would lose. */
export const GrantEffects = ({
  career,
  draft,
  options: { proposed, keptIds },
  onToggle,
}: Props) => {
  const wording = useWording();
  const { t, position, list, line } = wording;
  const today = useToday();
  const effects =
    !isEarlierGrant(career, draft.id) && previewGrant(career, draft, proposed);
  if (!effects) return <Notice text={t("promotion.historyOnly")} />;

  const { profile, used, lostLetters } = effects;
  const lost = lostLetters
    .map((item) => describeItem(wording, career, item))
    .map(({ title, detail }) => line(title, detail));
  return (
    <>
      <Notice
        text={t("promotion.becomes", {
          position: position(positionOf(profile)),
        })}
      />
      {draft.date > today && (
        <Notice tone="caution" text={t("promotion.notYet")} />
      )}
      {lost.length > 0 && (
        <Notice
          tone="caution"
          text={t("promotion.losesLetters", { letters: list(lost) })}
        />
      )}
      {used.length > 0 && (
        <Labelled label={t("promotion.uses")} hint={t("promotion.usesHint")}>
          <RowGroup>
            {used.map((item) => (
              <Row
                key={item.recordId}
                {...describeItem(wording, career, item)}
                checked={!item.canKeep || !keptIds.has(item.recordId)}
                disabled={!item.canKeep}
                onPress={() => onToggle(item.recordId)}
              />
            ))}
          </RowGroup>
        </Labelled>
      )}
    </>
  );
};
