import { type Control, useWatch } from "react-hook-form";
import { reviseProfile } from "../../engine/revision";
import { useWording } from "../../hooks/useWording";
import { describePeriod, describeRating } from "../../i18n/describeRecords";
import type { Career } from "../../types/career";
import { type Profile, profileSchema } from "../../types/profile";
import { Notice } from "../Notice";

interface Props {
  control: Control<Profile>;
  stored: Career;
}

/** Names the periods and ratings that a later last date will mark as counted. */
export const StampNotice = ({ control, stored }: Props) => {
  const wording = useWording();
  const edited = profileSchema.safeParse(useWatch({ control })).data;
  if (!edited) return null;
  const { servicePeriods, ratings } = reviseProfile(stored, edited);
  const records = [
    ...servicePeriods
      .filter((period) => !stored.servicePeriods.includes(period))
      .map((period) => describePeriod(wording, period)),
    ...ratings
      .filter((rating) => !stored.ratings.includes(rating))
      .map((rating) => describeRating(wording, rating)),
  ].map(({ title }) => title);
  if (records.length === 0) return null;
  return (
    <Notice
      tone="caution"
      text={wording.t("profile.willStamp", { records: wording.list(records) })}
    />
  );
};
