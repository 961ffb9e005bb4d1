import { useState } from "react";
import { calculate } from "../../engine/calculate";
import { useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import type { Career } from "../../types/career";
import { type Track, TRACKS } from "../../types/scale";
import { DueSummary } from "../dashboard/DueSummary";
import { Panel } from "../Panel";
import { RowGroup } from "../Row";
import { Screen, ScreenBody } from "../Screen";
import { Segments } from "../Segments";
import { SkippedItems } from "./SkippedItems";
import { StepRow } from "./StepRow";

interface Props {
  career: Career;
  track: Track;
}

export const CalculationView = ({ career, track: initialTrack }: Props) => {
  const { t } = useWording();
  const [track, setTrack] = useState(initialTrack);
  const result = calculate(career, useToday())[track];
  return (
    <Screen title={t("calculation.title")} subtitle={career.profile.name}>
      <ScreenBody>
        <Segments
          options={TRACKS.map((value) => ({
            value,
            label: t(`tracks.${value}`),
          }))}
          value={track}
          onChange={setTrack}
        />
        <Panel>
          <DueSummary career={career} result={result} />
        </Panel>
        {result.steps.length > 0 && (
          <RowGroup title={t("calculation.steps")}>
            {result.steps.map((step, index) => (
              <StepRow
                key={index}
                career={career}
                cycle={result}
                step={step}
                number={index + 1}
              />
            ))}
          </RowGroup>
        )}
        <SkippedItems career={career} skipped={result.skipped} />
      </ScreenBody>
    </Screen>
  );
};
