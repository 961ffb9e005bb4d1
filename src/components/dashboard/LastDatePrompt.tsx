import { useRoutes } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import type { Track } from "../../types/scale";
import { Notice } from "../Notice";

/** Says that a track counts from the appointment, and opens its last date. */
export const LastDatePrompt = ({
  profileId,
  track,
}: {
  profileId: string;
  track: Track;
}) => {
  const { t } = useWording();
  const navigation = useRoutes();
  return (
    <Notice
      tone="caution"
      text={t("dashboard.fromAppointment")}
      action={{
        label: t(`dashboard.addLastDate.${track}`),
        onPress: () =>
          navigation.navigate("profile-edit", { id: profileId, focus: track }),
      }}
    />
  );
};
