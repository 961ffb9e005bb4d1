import { useState } from "react";
import { useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import type { previewOrder } from "../../services/grants";
import { monthEnd } from "../../utils/days";
import { ActionButton } from "../ActionButton";
import { Notice } from "../Notice";
import { Row, RowGroup } from "../Row";
import { GrantRow } from "./GrantRow";

const PAGE = 25;

type Lines = Awaited<ReturnType<typeof previewOrder>>;

const LineGroup = ({ title, lines }: { title: string; lines: Lines }) => {
  const { t, line, number } = useWording();
  const [shown, setShown] = useState(PAGE);
  if (lines.length === 0) return null;
  return (
    <>
      <RowGroup title={`${title}: ${number(lines.length)}`}>
        {lines
          .slice(0, shown)
          .map((entry, index) =>
            "grant" in entry ? (
              <GrantRow
                key={index}
                name={entry.profile.name}
                grant={entry.grant}
              />
            ) : (
              <Row
                key={index}
                icon="remove-circle-outline"
                tone="caution"
                title={entry.profile.name}
                detail={line(
                  t(`tracks.${entry.kind}`),
                  t(`orders.leftOutBecause.${entry.leftOut}`),
                )}
              />
            ),
          )}
      </RowGroup>
      {lines.length > shown && (
        <ActionButton
          look="plain"
          label={t("common.showRest", { total: number(lines.length - shown) })}
          onPress={() => setShown(shown + 4 * PAGE)}
        />
      )}
    </>
  );
};

/** What an order will grant. Whoever it leaves out comes first, where it cannot be missed. */
export const OrderLines = ({ lines }: { lines: Lines }) => {
  const { t } = useWording();
  const endOfMonth = monthEnd(useToday());
  const early = lines.filter(
    (entry) =>
      "grant" in entry &&
      (entry.dueDate > entry.grant.date || entry.dueDate > endOfMonth),
  );
  return (
    <>
      {early.length > 0 && (
        <Notice
          tone="caution"
          text={t("orders.early", { total: early.length })}
        />
      )}
      <LineGroup
        title={t("orders.leftOut")}
        lines={lines.filter((entry) => "leftOut" in entry)}
      />
      <LineGroup
        title={t("orders.willRecord")}
        lines={lines.filter((entry) => "grant" in entry)}
      />
    </>
  );
};
