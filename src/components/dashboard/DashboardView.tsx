import { calculate } from "../../engine/calculate";
import { retirementDate } from "../../engine/retirement";
import { useRoutes, useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import type { Career } from "../../types/career";
import { TRACKS } from "../../types/scale";
import { hasCome } from "../../utils/days";
import { Notice } from "../Notice";
import { Screen, ScreenBody } from "../Screen";
import { SquareButton } from "../SquareButton";
import { CareerFigures } from "./CareerFigures";
import { CareerLinks } from "./CareerLinks";
import { DueCard } from "./DueCard";
import { CatchUpOffer, IraqiRulesOffer } from "./Offers";
import { ProfileSwitcher } from "./ProfileSwitcher";
import { WarningRows } from "./WarningRows";

export const DashboardView = ({ career }: { career: Career }) => {
  const { t, day } = useWording();
  const navigation = useRoutes();
  const today = useToday();
  const { profile } = career;
  const results = calculate(career, today);
  const retiresOn = retirementDate(career);
  return (
    <Screen
      title={<ProfileSwitcher profile={profile} />}
      actions={
        <SquareButton
          icon="create-outline"
          label={t("profile.edit")}
          onPress={() =>
            navigation.navigate("profile-edit", { id: profile.id })
          }
        />
      }
    >
      <ScreenBody>
        {retiresOn && hasCome(retiresOn, today) && (
          <Notice
            tone="caution"
            text={t("dashboard.retired", { date: day(retiresOn) })}
          />
        )}
        {TRACKS.map((track) => (
          <DueCard key={track} career={career} result={results[track]} />
        ))}
        <CatchUpOffer career={career} />
        {career.rules.builtIn && (
          <IraqiRulesOffer career={career} results={results} />
        )}
        <WarningRows career={career} />
        <CareerFigures career={career} />
        <CareerLinks
          career={career}
          hasDates={TRACKS.some((track) => results[track].dueDate)}
        />
      </ScreenBody>
    </Screen>
  );
};
