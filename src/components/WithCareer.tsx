import type { ReactNode } from "react";
import { useRoutes } from "../hooks/useApp";
import { useQuery } from "../hooks/useQuery";
import { useWording } from "../hooks/useWording";
import { loadCareer } from "../services/careers";
import { useSession } from "../store/session";
import type { Career } from "../types/career";
import { ActionButton } from "./ActionButton";
import { Blank } from "./Blank";
import { PendingScreen } from "./Pending";
import { Screen, ScreenBody } from "./Screen";

interface Props {
  /** Shown until there is a career. */
  title: string;
  children(career: Career): ReactNode;
}

/** Hands a screen the active profile's career, and stands in for it while there is none. */
export const WithCareer = ({ title, children }: Props) => {
  const { t } = useWording();
  const navigation = useRoutes();
  const query = useQuery(
    loadCareer,
    useSession(({ settings }) => settings.activeProfileId),
  );
  if (query.data === undefined || query.outdated)
    return <PendingScreen title={title} queries={[query]} />;
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <ScreenBody>
        <Blank icon="person-outline" title={t("profiles.noneActive")}>
          <ActionButton
            label={t("profiles.goTo")}
            onPress={() => navigation.popTo("tabs", { screen: "dashboard" })}
          />
        </Blank>
      </ScreenBody>
    </Screen>
  );
};
