import { OrderView } from "../src/components/orders/OrderView";
import { PendingScreen } from "../src/components/Pending";
import { useQuery } from "../src/hooks/useQuery";
import { useWording } from "../src/hooks/useWording";
import { loadOrder } from "../src/services/orders";
import type { RouteProps } from "../src/types/routes";

export default function OrderRoute({ route }: RouteProps<"order">) {
  const { t } = useWording();
  const grants = useQuery(loadOrder, route.params);
  if (!grants.data)
    return <PendingScreen title={t("reports.order")} queries={[grants]} />;
  return <OrderView order={route.params} grants={grants.data} />;
}
