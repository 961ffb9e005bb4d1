import { useState } from "react";
import { useAction } from "../../hooks/useAction";
import { useRoutes, useServices, useToday } from "../../hooks/useApp";
import { usePrintMenu } from "../../hooks/usePrintMenu";
import { useWording } from "../../hooks/useWording";
import { shareCalendar } from "../../services/reports/calendar";
import { statementReport } from "../../services/reports/statement";
import type { Career } from "../../types/career";
import { MenuSheet } from "../MenuSheet";
import { Row, RowGroup } from "../Row";
import { Words } from "../Words";

interface Props {
  career: Career;
  /** False when both tracks are blocked, and there is nothing for a calendar. */
  hasDates: boolean;
}

export const CareerLinks = ({ career, hasDates }: Props) => {
  const wording = useWording();
  const { t } = wording;
  const { host } = useServices();
  const navigation = useRoutes();
  const today = useToday();
  const { run } = useAction();
  const [printing, setPrinting] = useState(false);
  const printMenu = usePrintMenu(() => statementReport(wording, career, today));
  return (
    <>
      <RowGroup title={t("common.more")}>
        <Row
          icon="stats-chart-outline"
          title={t("ladder.title")}
          detail={t("ladder.subtitle")}
          onPress={() => navigation.navigate("ladder")}
        />
        <Row
          icon="print-outline"
          tone="info"
          title={t("reports.statement")}
          detail={t("reports.statementHint")}
          onPress={() => setPrinting(true)}
        />
        {hasDates && (
          <Row
            icon="calendar-outline"
            tone="good"
            title={t("reports.calendar")}
            detail={t("reports.calendarHint")}
            onPress={() => run(() => shareCalendar(host, wording, career))}
          />
        )}
      </RowGroup>
      <Words variant="small" tone="soft">
        {t("dashboard.dueMeans")}
      </Words>
      {printing && (
        <MenuSheet
          title={t("reports.statement")}
          items={printMenu}
          onClose={() => setPrinting(false)}
        />
      )}
    </>
  );
};
