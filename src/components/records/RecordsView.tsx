import { useState } from "react";
import { useDeleteRecord } from "../../hooks/records/useDeleteRecord";
import { useRoutes } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { type Career, RECORD_LISTS, type RecordList } from "../../types/career";
import { Blank } from "../Blank";
import { RowList } from "../RowList";
import { Screen } from "../Screen";
import { Segments } from "../Segments";
import { SquareButton } from "../SquareButton";
import { recordRows } from "./recordRows";
import { SwipeRow } from "./SwipeRow";

const KINDS = {
  servicePeriods: { form: "period-edit", icon: "calendar-outline" },
  ratings: { form: "rating-edit", icon: "star-outline" },
  promotions: { form: "promotion-edit", icon: "ribbon-outline" },
  letters: { form: "letter-edit", icon: "mail-open-outline" },
} as const;

export const RecordsView = ({ career }: { career: Career }) => {
  const wording = useWording();
  const { t } = wording;
  const navigation = useRoutes();
  const deleteRecord = useDeleteRecord();
  const [list, setList] = useState<RecordList>("servicePeriods");
  const { form, icon } = KINDS[list];
  return (
    <Screen
      title={t("tabs.records")}
      subtitle={career.profile.name}
      actions={
        <SquareButton
          accent
          icon="add"
          label={t(`records.add.${list}`)}
          onPress={() => navigation.navigate(form, {})}
        />
      }
    >
      <RowList
        header={
          <Segments
            options={RECORD_LISTS.map((value) => ({
              value,
              label: t(`records.segments.${value}`),
            }))}
            value={list}
            onChange={setList}
          />
        }
        sections={[{ items: recordRows(wording, career, list) }]}
        keyOf={({ record }) => record.id}
        renderRow={({ record, look }) => (
          // Keyed, so that a recycled cell does not hand its swipe to the next record.
          <SwipeRow
            key={record.id}
            {...look}
            onPress={() => navigation.navigate(form, { id: record.id })}
            onDelete={() => deleteRecord(list, record)}
          />
        )}
        empty={
          <Blank
            icon={icon}
            title={t(`records.empty.${list}`)}
            hint={t(`records.emptyHint.${list}`)}
          />
        }
      />
    </Screen>
  );
};
