import { DashboardView } from "../src/components/dashboard/DashboardView";
import { Directory } from "../src/components/profiles/Directory";
import { WithCareer } from "../src/components/WithCareer";
import { useWording } from "../src/hooks/useWording";
import { useSession } from "../src/store/session";

/** Without an active profile this tab is the Profiles list, so that Settings stays within reach for a restore. */
export default function Dashboard() {
  const { t } = useWording();
  const hasProfile = useSession(
    ({ settings }) => settings.activeProfileId !== null,
  );
  if (!hasProfile) return <Directory />;
  return (
    <WithCareer title={t("tabs.dashboard")}>
      {(career) => <DashboardView career={career} />}
    </WithCareer>
  );
}
