import { useWording } from "../../hooks/useWording";
import { describeRuleSet } from "../../i18n/describeRecords";
import { cellText, type FileDateOrder } from "../../services/roster/cells";
import { unsettledFields } from "../../services/roster/open";
import { columnLetter } from "../../services/roster/table";
import {
  ROSTER_FIELDS,
  type RosterChoices,
  type RosterFile,
} from "../../types/roster";
import type { RuleSet } from "../../types/ruleSet";
import { ChoiceRow } from "../Choice";
import { Fold } from "../Fold";
import { RowGroup } from "../Row";
import { Words } from "../Words";

const NO_COLUMN = -1;

interface Props {
  file: RosterFile;
  ruleSets: RuleSet[];
  choices: RosterChoices;
  /** The order in which the dates were read, once they have been. */
  dateOrder: FileDateOrder | undefined;
  onChange(change: Partial<RosterChoices>): void;
}

/** How the file was understood, all of it open to correction. */
export const RosterOptions = ({
  file,
  ruleSets,
  choices: { table, ruleSetId },
  dateOrder,
  onChange,
}: Props) => {
  const wording = useWording();
  const { t, line, list, own } = wording;
  const { rows, headerIndex, columns } = table;
  const unsettled = unsettledFields(table);
  const ask = [{ label: t("roster.needsChoice"), tone: "caution" } as const];

  const headings = rows[headerIndex]?.map(cellText) ?? [];
  const used = Object.values(columns).flat();
  const ignored = headings.filter(
    (heading, column) => heading && !used.includes(column),
  );
  const columnOptions = headings
    .map((heading, value) => ({
      value,
      label: line(columnLetter(value), heading),
      detail: cellText(rows[headerIndex + 1]?.[value]),
    }))
    .filter(({ value, detail }) => headings[value] || detail);

  return (
    <>
      <RowGroup>
        <ChoiceRow
          icon="options-outline"
          label={t("roster.ruleSet")}
          options={ruleSets.map((rules) => describeRuleSet(wording, rules))}
          value={ruleSetId}
          onChange={(value) => onChange({ ruleSetId: value })}
        />
        <ChoiceRow
          icon="calendar-outline"
          tone="info"
          label={t("roster.dateOrder")}
          options={(["dayFirst", "monthFirst"] as const).map((value) => ({
            value,
            label: t(`roster.dateOrders.${value}`),
          }))}
          value={dateOrder === "mixed" ? null : (dateOrder ?? null)}
          pills={dateOrder === "mixed" ? ask : undefined}
          onChange={(value) => onChange({ dateOrder: value })}
        />
        {file.tables.length > 1 && (
          <ChoiceRow
            icon="grid-outline"
            tone="good"
            label={t("roster.whichSheet", { total: file.tables.length })}
            options={file.tables.map((value) => ({ value, label: value.name }))}
            value={file.tables.find(({ name }) => name === table.name) ?? null}
            onChange={(value) => onChange({ table: value })}
          />
        )}
      </RowGroup>
      {ignored.length > 0 && (
        <Words variant="small" tone="soft">
          {t("roster.ignored", { columns: list(ignored.map(own)) })}
        </Words>
      )}
      <Fold label={t("roster.columns")} held={unsettled.length > 0}>
        <RowGroup>
          {ROSTER_FIELDS.map((field) => {
            const column = columns[field];
            return (
              <ChoiceRow
                key={field}
                label={t(`columns.${field}`)}
                options={[
                  { value: NO_COLUMN, label: t("roster.noColumn") },
                  ...columnOptions,
                ]}
                value={Array.isArray(column) ? null : (column ?? NO_COLUMN)}
                pills={unsettled.includes(field) ? ask : undefined}
                onChange={(value) =>
                  onChange({
                    table: {
                      ...table,
                      columns: {
                        ...columns,
                        [field]: value === NO_COLUMN ? null : value,
                      },
                    },
                  })
                }
              />
            );
          })}
        </RowGroup>
      </Fold>
    </>
  );
};
