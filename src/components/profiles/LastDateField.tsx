import { type UseFormReturn, useWatch } from "react-hook-form";
import { estimateLastDates } from "../../engine/presets";
import { useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { LAST_DATE_FIELD, type Profile } from "../../types/profile";
import { stepSchema, type Track } from "../../types/scale";
import { validDay } from "../../utils/parseDay";
import { DayField } from "../form/DayField";
import { Notice } from "../Notice";

interface Props {
  form: UseFormReturn<Profile>;
  track: Track;
  autoFocus: boolean;
}

/** Left empty on an old appointment, a last date makes someone years overdue, so an estimate is one tap away. */
export const LastDateField = ({
  form: { control, setValue },
  track,
  autoFocus,
}: Props) => {
  const { t, day } = useWording();
  const today = useToday();
  const name = LAST_DATE_FIELD[track];
  const [value, appointment, step, lastIncrement, startGrade, currentGrade] =
    useWatch({
      control,
      name: [
        name,
        "appointmentDate",
        "currentStep",
        "lastIncrementDate",
        "startGrade",
        "currentGrade",
      ],
    });
  const appointmentDate = validDay(appointment);
  const known = {
    currentStep: stepSchema.safeParse(step).data ?? 1,
    lastIncrementDate: validDay(lastIncrement),
    inStartingGrade: startGrade === currentGrade,
  };
  const estimate =
    !value &&
    appointmentDate &&
    estimateLastDates({ ...known, appointmentDate }, today)[track];
  return (
    <>
      <DayField
        control={control}
        name={name}
        label={t(`columns.${name}`)}
        hint={t(`profile.neverHad.${track}`)}
        autoFocus={autoFocus}
      />
      {(validDay(value) ?? today) > today && (
        <Notice tone="caution" text={t("profile.futureLastDate")} />
      )}
      {estimate && (
        <Notice
          text={t("profile.countsFromAppointment")}
          action={{
            label: t(`profile.useEstimate.${track}`, { date: day(estimate) }),
            onPress: () => setValue(name, estimate, { shouldDirty: true }),
          }}
        />
      )}
    </>
  );
};
