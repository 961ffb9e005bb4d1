import { useRoutes } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import type { Career } from "../../types/career";
import type { Track } from "../../types/scale";
import { ActionButton } from "../ActionButton";
import { Blank } from "../Blank";
import { Screen, ScreenBody } from "../Screen";

interface Props {
  title: string;
  career: Career;
  track: Track;
}

/** A projection from the appointment would grant again what someone already has, so it waits for their last date. */
export const LastDatesFirst = ({
  title,
  career: { profile },
  track,
}: Props) => {
  const { t } = useWording();
  const navigation = useRoutes();
  return (
    <Screen title={title} subtitle={profile.name}>
      <ScreenBody>
        <Blank
          icon="calendar-outline"
          tone="caution"
          title={t(`warnings.missingLastDate.${track}`)}
          hint={t("ladder.needsLastDate")}
        >
          <ActionButton
            label={t(`dashboard.addLastDate.${track}`)}
            onPress={() =>
              navigation.navigate("profile-edit", {
                id: profile.id,
                focus: track,
              })
            }
          />
        </Blank>
      </ScreenBody>
    </Screen>
  );
};
