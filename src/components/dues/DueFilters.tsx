import type { DueChoices, DueFilterState } from "../../hooks/dues/useDueFilter";
import { useWording } from "../../hooks/useWording";
import { TRACK_SCOPES } from "../../types/period";
import { DUE_WINDOWS } from "../../types/routes";
import { Chips } from "../Chips";
import { Choice } from "../Choice";
import { DayInput } from "../form/DayField";
import { Opener } from "../form/Input";
import { Segments } from "../Segments";

interface Props {
  filter: DueFilterState;
  onChange(change: Partial<DueChoices>): void;
}

export const DueFilters = ({
  filter: { choices, employers, range, duesIn },
  onChange,
}: Props) => {
  const { t } = useWording();
  const errorOf = (end: "from" | "to") => {
    if (choices[end] && !range[end]) return t("faults.date");
    return end === "to" && range.from && range.to && range.to < range.from
      ? t("faults.endBeforeStart")
      : undefined;
  };
  return (
    <>
      <Chips
        label={t("dues.when")}
        options={DUE_WINDOWS.map((value) => ({
          value,
          label: t(`dues.windows.${value}`),
          count: value === "range" ? undefined : duesIn(value).serving.length,
        }))}
        value={choices.window}
        onChange={(window) => onChange({ window })}
      />
      {choices.window === "range" &&
        (["from", "to"] as const).map((end) => (
          <DayInput
            key={end}
            label={t(`common.${end}`)}
            value={choices[end]}
            error={errorOf(end)}
            onChange={(value) => onChange({ [end]: value })}
          />
        ))}
      <Segments
        options={TRACK_SCOPES.map((value) => ({
          value,
          label: t(`dues.scopes.${value}`),
        }))}
        value={choices.scope}
        onChange={(scope) => onChange({ scope })}
      />
      {employers.length > 0 && (
        <Choice
          label={t("columns.employer")}
          options={[
            { value: "", label: t("dues.allEmployers") },
            ...employers.map(({ name }) => ({ value: name, label: name })),
          ]}
          value={choices.employerName}
          onChange={(employerName) => onChange({ employerName })}
        >
          {(open, chosen) => (
            <Opener
              chosen
              label={t("columns.employer")}
              text={chosen ?? t("dues.allEmployers")}
              onPress={open}
            />
          )}
        </Choice>
      )}
    </>
  );
};
