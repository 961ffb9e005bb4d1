import { DueListView } from "../src/components/dues/DueListView";
import { PendingScreen } from "../src/components/Pending";
import { useOverview } from "../src/hooks/profiles/useOverview";
import { useWording } from "../src/hooks/useWording";
import type { RouteProps } from "../src/types/routes";

export default function DueListRoute({ route }: RouteProps<"due-list">) {
  const { t } = useWording();
  const overview = useOverview();
  if (!overview.data)
    return <PendingScreen title={t("dues.title")} queries={[overview]} />;
  return (
    <DueListView overview={overview.data} initialWindow={route.params.window} />
  );
}
