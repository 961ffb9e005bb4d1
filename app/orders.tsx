import { useState } from "react";
import { Blank } from "../src/components/Blank";
import { SearchBox } from "../src/components/form/SearchBox";
import { PendingScreen } from "../src/components/Pending";
import { Row } from "../src/components/Row";
import { RowList } from "../src/components/RowList";
import { Screen } from "../src/components/Screen";
import { useQuery } from "../src/hooks/useQuery";
import { useWording } from "../src/hooks/useWording";
import { listOrders } from "../src/services/orders";
import type { RouteProps } from "../src/types/routes";
import { foldText } from "../src/utils/arabic";

export default function Orders({ navigation }: RouteProps<"orders">) {
  const { t, day, line, own } = useWording();
  const [query, setQuery] = useState("");
  const orders = useQuery(listOrders);
  if (!orders.data)
    return <PendingScreen title={t("orders.title")} queries={[orders]} />;
  const wanted = foldText(query);
  return (
    <Screen title={t("orders.title")} subtitle={t("orders.subtitle")}>
      <RowList
        header={
          <SearchBox
            label={t("orders.search")}
            value={query}
            onChange={setQuery}
          />
        }
        sections={[
          {
            items: orders.data.filter(({ orderRef }) =>
              foldText(orderRef).includes(wanted),
            ),
          },
        ]}
        keyOf={({ orderRef, orderDate }) => `${orderDate} ${orderRef}`}
        renderRow={({ orderRef, orderDate, grants }) => (
          <Row
            icon="document-text-outline"
            title={t("orders.named", { ref: own(orderRef) })}
            detail={line(
              orderDate && day(orderDate),
              t("orders.grants", { total: grants }),
            )}
            onPress={() =>
              navigation.navigate("order", { orderRef, orderDate })
            }
          />
        )}
        empty={
          <Blank
            icon="document-text-outline"
            title={t("orders.empty")}
            hint={t("orders.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
