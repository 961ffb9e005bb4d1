import { OrderForm } from "../src/components/orders/OrderForm";
import type { RouteProps } from "../src/types/routes";

export default function BulkGrant({ route }: RouteProps<"bulk-grant">) {
  return <OrderForm picked={route.params.picked} />;
}
