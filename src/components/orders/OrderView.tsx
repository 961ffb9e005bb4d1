import { useState } from "react";
import { useServices } from "../../hooks/useApp";
import { usePrintMenu } from "../../hooks/usePrintMenu";
import { useWording } from "../../hooks/useWording";
import type { OrderedGrant } from "../../services/orders";
import { orderReport } from "../../services/reports/orderReport";
import { changeSettings } from "../../services/settings";
import { useSession } from "../../store/session";
import { showToast } from "../../store/toasts";
import type { Order } from "../../types/promotion";
import { MAX_OPENING_LENGTH } from "../../types/settings";
import { ActionButton } from "../ActionButton";
import { Blank } from "../Blank";
import { Wrap } from "../Flow";
import { Input, Labelled } from "../form/Input";
import { RowList } from "../RowList";
import { Screen } from "../Screen";
import { GrantRow } from "./GrantRow";

interface Props {
  order: Order;
  grants: OrderedGrant[];
}

export const OrderView = ({ order, grants }: Props) => {
  const wording = useWording();
  const { t, day, line, own } = wording;
  const context = useServices();
  const lastOpening = useSession(({ settings }) => settings.orderOpening);
  const [typed, setTyped] = useState<string | null>(null);
  const opening = typed ?? lastOpening ?? t("orders.defaultOpening");

  // An office words all its orders alike, so the opening is kept for the next one.
  const changeOpening = (text: string) => {
    setTyped(text);
    changeSettings(context, { orderOpening: text.trim() || null }).catch(() =>
      showToast(t("refusals.saveFailed")),
    );
  };
  const printMenu = usePrintMenu(() =>
    orderReport(wording, order, opening, grants),
  );
  const printButtons = (
    <Wrap>
      {printMenu.map(({ title, ...item }, index) => (
        <ActionButton
          key={title}
          {...item}
          grow
          label={title}
          look={index === 0 ? "solid" : "wash"}
        />
      ))}
    </Wrap>
  );

  return (
    <Screen
      title={t("orders.one")}
      subtitle={line(
        t("orders.named", { ref: own(order.orderRef ?? "") }),
        order.orderDate && day(order.orderDate),
      )}
      footer={grants.length > 0 && printButtons}
    >
      <RowList
        header={
          grants.length > 0 && (
            <Labelled
              label={t("orders.opening")}
              hint={t("orders.openingHint")}
            >
              <Input
                multiline
                label={t("orders.opening")}
                value={opening}
                onChangeText={changeOpening}
                maxLength={MAX_OPENING_LENGTH}
              />
            </Labelled>
          )
        }
        sections={[
          {
            title: t("orders.grants", { total: grants.length }),
            items: grants,
          },
        ]}
        keyOf={({ id }) => id}
        renderRow={({ profile, grant }) => (
          <GrantRow name={profile.name} grant={grant} />
        )}
        empty={
          <Blank icon="document-text-outline" title={t("orders.noGrants")} />
        }
      />
    </Screen>
  );
};
