import { View } from "react-native";
import { useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { describeBlock, describeCountdown } from "../../i18n/explain";
import type { CalcResult } from "../../types/calculation";
import type { Career } from "../../types/career";
import { Stack, Wrap } from "../Flow";
import { Pill, STATUS_TONES } from "../Pill";
import { Words } from "../Words";

interface Props {
  career: Career;
  result: CalcResult;
}

/** A track's answer: the date, its status and the time left, or why it is blocked. */
export const DueSummary = ({
  career,
  result: { track, status, dueDate },
}: Props) => {
  const wording = useWording();
  const { t, day } = wording;
  const today = useToday();
  return (
    <View>
      <Wrap spread gap="xs">
        <Words role="heading" aria-level={2} variant="label" tone="soft">
          {t(`next.${track}`)}
        </Words>
        <Pill label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Wrap>
      {dueDate ? (
        <>
          <Words variant="display">{day(dueDate)}</Words>
          <Words tone="soft">
            {describeCountdown(wording, dueDate, today)}
          </Words>
        </>
      ) : (
        <Stack gap="xs">
          <Words variant="strong">
            {describeBlock(wording, career, track)}
          </Words>
          {track === "increment" && (
            <Words variant="small" tone="soft">
              {t("dashboard.pastLastStep")}
            </Words>
          )}
        </Stack>
      )}
    </View>
  );
};
