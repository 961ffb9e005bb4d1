import { type DueChoices, useDueFilter } from "../../hooks/dues/useDueFilter";
import { useOpenProfile } from "../../hooks/profiles/useOpenProfile";
import { pickKey, useSelection } from "../../hooks/profiles/useSelection";
import { useAction } from "../../hooks/useAction";
import { useServices, useToday } from "../../hooks/useApp";
import { usePrintMenu } from "../../hooks/usePrintMenu";
import { useWording } from "../../hooks/useWording";
import type { DueEntry, Overview } from "../../services/dueIndex";
import { dueListReport, exportDueList } from "../../services/reports/dueReport";
import type { DueWindow, Picked } from "../../types/routes";
import { Blank } from "../Blank";
import { BulkActions } from "../bulk/BulkActions";
import { SelectionBar } from "../bulk/SelectionBar";
import { MenuButton } from "../MenuButton";
import { EmployeeRow } from "../profiles/EmployeeRow";
import { RowList } from "../RowList";
import { Screen } from "../Screen";
import { Words } from "../Words";
import { DueFilters } from "./DueFilters";

const pickOf = ({ profile, track }: DueEntry): Picked => ({
  profileId: profile.id,
  track,
});

interface Props {
  overview: Overview;
  initialWindow: DueWindow;
}

export const DueListView = ({ overview, initialWindow }: Props) => {
  const wording = useWording();
  const { t, day, line, number } = wording;
  const { host } = useServices();
  const today = useToday();
  const openProfile = useOpenProfile();
  const selection = useSelection();
  const { run } = useAction();
  const filter = useDueFilter(overview, initialWindow);
  const { choices, range, dues } = filter;

  const period = [
    range.from && t("dues.since", { date: day(range.from) }),
    range.to && t("dues.until", { date: day(range.to) }),
  ]
    .filter(Boolean)
    .join(" ");
  const scope = choices.scope !== "both" && t(`dues.scopes.${choices.scope}`);
  const printMenu = usePrintMenu(() =>
    dueListReport(
      wording,
      dues,
      line(period, scope, choices.employerName),
      today,
    ),
  );
  const toExcel = {
    icon: "grid-outline",
    tone: "good",
    title: t("reports.to.excel"),
    onPress: () => run(() => exportDueList(host, wording, dues, today)),
  } as const;

  // A ticked row that the new filter hides would otherwise go into the order unseen.
  const changeFilter = (change: Partial<DueChoices>) => {
    selection.end();
    filter.setChoices({ ...choices, ...change });
  };

  return (
    <Screen
      title={t("dues.title")}
      subtitle={period}
      actions={
        <MenuButton
          icon="print-outline"
          label={t("dues.output")}
          items={[...printMenu, toExcel]}
        />
      }
      footer={selection.active && <BulkActions selection={selection} />}
    >
      <RowList
        header={
          <>
            <DueFilters filter={filter} onChange={changeFilter} />
            {dues.serving.length > 0 && (
              <SelectionBar
                selection={selection}
                everyone={() => dues.serving.map(pickOf)}
              >
                <Words variant="tag" tone="soft">
                  {t("dues.total", { total: number(dues.serving.length) })}
                </Words>
              </SelectionBar>
            )}
          </>
        }
        sections={[
          { items: dues.serving },
          { title: t("dues.retired"), items: dues.retired },
        ]}
        keyOf={(due) => pickKey(pickOf(due))}
        renderRow={(due) => (
          <EmployeeRow
            profile={due.profile}
            due={due}
            pick={pickOf(due)}
            selection={selection}
            onOpen={openProfile}
          />
        )}
        empty={
          <Blank
            icon="checkmark-circle-outline"
            tone="good"
            title={t("dues.empty")}
            hint={t("dues.emptyHint")}
          />
        }
      />
    </Screen>
  );
};
