import { useState } from "react";
import { useRosterImport } from "../../hooks/roster/useRosterImport";
import { useWording } from "../../hooks/useWording";
import { describeRefusal } from "../../i18n/errors";
import { isKept } from "../../services/roster/disagreements";
import type { RosterFile } from "../../types/roster";
import type { RuleSet } from "../../types/ruleSet";
import { ActionButton } from "../ActionButton";
import { Blank } from "../Blank";
import { Chips } from "../Chips";
import { Working } from "../Meter";
import { Notice } from "../Notice";
import { Row } from "../Row";
import { RowList } from "../RowList";
import { Screen } from "../Screen";
import { SquareButton } from "../SquareButton";
import { Words } from "../Words";
import {
  linesByTab,
  PREVIEW_TABS,
  type PreviewLine,
  type PreviewTab,
  rowOfLine,
} from "./previewLines";
import { RosterOptions } from "./RosterOptions";

const ALWAYS_SHOWN: PreviewTab[] = ["new", "changed", "unchanged"];

const keyOf = (line: PreviewLine) =>
  "key" in line ? line.key : String(line.row);

interface Props {
  file: RosterFile;
  ruleSets: RuleSet[];
  onDiscard(): void;
}

export const RosterPreview = ({ file, ruleSets, onDiscard }: Props) => {
  const wording = useWording();
  const { t, number } = wording;
  const {
    choices,
    choose,
    verdicts,
    setVerdicts,
    plan,
    importing,
    progress,
    failure,
    confirm,
  } = useRosterImport(file, ruleSets);
  const [chosenTab, setTab] = useState<PreviewTab | null>(null);

  const planned = plan.data;
  const lines = planned && linesByTab(planned, verdicts);
  const countOf = (name: PreviewTab) => lines?.[name].length ?? 0;
  const tabs = PREVIEW_TABS.filter(
    (name) => ALWAYS_SHOWN.includes(name) || countOf(name) > 0,
  );
  // It opens on whatever most needs the clerk's eye.
  const tab =
    tabs.find((name) => name === chosenTab) ?? tabs.find(countOf) ?? "new";
  const total = countOf("new") + countOf("changed");

  const keepable =
    planned?.rows
      .flatMap(({ disagreements }) => disagreements)
      .filter(({ periods }) => periods) ?? [];
  const allKept = keepable.every((entry) => isKept(entry, verdicts));

  const footer = () => {
    if (importing)
      return <Working label={t("roster.importing")} share={progress} />;
    if (plan.outdated)
      return <Working label={t("roster.reading")} share={plan.progress} />;
    if (!planned)
      return (
        plan.error && (
          <Notice tone="danger" text={describeRefusal(wording, plan.error)} />
        )
      );
    return (
      <>
        {failure ? <Notice tone="danger" text={failure} /> : null}
        {countOf("problems") > 0 && (
          <Words variant="small" tone="soft">
            {t("roster.problemsSkipped")}
          </Words>
        )}
        <ActionButton
          label={
            total > 0
              ? t("roster.import", { total: number(total) })
              : t("roster.nothing")
          }
          disabled={total === 0}
          onPress={() => confirm(planned)}
        />
      </>
    );
  };

  const header = (
    <>
      <RosterOptions
        file={file}
        ruleSets={ruleSets}
        choices={choices}
        dateOrder={planned?.dateOrder}
        onChange={choose}
      />
      {lines && (
        <Chips
          label={t("roster.preview")}
          options={tabs.map((value) => ({
            value,
            label: t(`roster.tabs.${value}`),
            count: countOf(value),
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {tab === "officeDates" && (
        <Notice
          text={t("roster.officeDatesHint")}
          action={{
            label: t(allKept ? "roster.keepNone" : "roster.keepAll"),
            onPress: () =>
              setVerdicts(
                Object.fromEntries(keepable.map(({ key }) => [key, !allKept])),
              ),
          }}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t("roster.preview")}
      subtitle={wording.own(file.name)}
      actions={
        <SquareButton
          icon="folder-open-outline"
          label={t("roster.another")}
          onPress={onDiscard}
        />
      }
      footer={footer()}
    >
      <RowList
        header={header}
        sections={[{ items: lines?.[tab] ?? [] }]}
        keyOf={keyOf}
        renderRow={(line) =>
          "officeDate" in line && line.periods ? (
            <Row
              {...rowOfLine(wording, line)}
              checked={isKept(line, verdicts)}
              onPress={() =>
                setVerdicts({
                  ...verdicts,
                  [line.key]: !isKept(line, verdicts),
                })
              }
            />
          ) : (
            <Row {...rowOfLine(wording, line)} />
          )
        }
        empty={
          lines && (
            <Blank
              icon="file-tray-outline"
              tone="neutral"
              title={t("roster.noRows")}
            />
          )
        }
      />
    </Screen>
  );
};
