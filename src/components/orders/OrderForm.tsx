import { useWatch } from "react-hook-form";
import { orderEntry } from "../../engine/entryRules";
import { covers } from "../../engine/periods";
import { useEntityForm } from "../../hooks/forms/useEntityForm";
import { useRoutes, useServices, useToday } from "../../hooks/useApp";
import { useQuery } from "../../hooks/useQuery";
import { useUndo } from "../../hooks/useUndo";
import { useWording } from "../../hooks/useWording";
import { previewOrder, recordOrder } from "../../services/grants";
import { TRACK_SCOPES } from "../../types/period";
import type { Order } from "../../types/promotion";
import type { Picked } from "../../types/routes";
import { TRACKS } from "../../types/scale";
import { validDay } from "../../utils/parseDay";
import { ChoiceField, SegmentField } from "../form/ChoiceFields";
import { DayField } from "../form/DayField";
import { FormScreen } from "../form/FormScreen";
import { TextField } from "../form/TextField";
import { Pending } from "../Pending";
import { OrderLines } from "./OrderLines";

/** Records the ticked grants under one order number. */
export const OrderForm = ({ picked }: { picked: Picked[] }) => {
  const { t, number } = useWording();
  const context = useServices();
  const navigation = useRoutes();
  const today = useToday();
  const offerUndo = useUndo();
  const form = useEntityForm(
    orderEntry,
    () =>
      ({
        orderRef: null,
        orderDate: today,
        scope: "increment",
        timing: "own",
        effectiveDate: today,
      }) as const,
  );
  const { control } = form;
  const [scope, timing, typedDate] = useWatch({
    control,
    name: ["scope", "timing", "effectiveDate"],
  });

  // A row of the due list names its track. For a row of Profiles, the form asks.
  const nominations = picked.flatMap(({ profileId, track: named }) =>
    TRACKS.filter((track) => covers(named ?? scope, track)).map((track) => ({
      profileId,
      track,
    })),
  );
  const effectiveDate = timing === "shared" ? validDay(typedDate) : null;
  const lines = useQuery(previewOrder, nominations, effectiveDate);

  const save = async ({ orderRef, orderDate }: Order) =>
    offerUndo(
      t("orders.recorded"),
      await recordOrder(context, nominations, {
        orderRef,
        orderDate,
        effectiveDate,
      }),
    );

  return (
    <FormScreen
      form={form}
      title={t("orders.record")}
      subtitle={t("bulk.selected", { total: number(picked.length) })}
      onSave={save}
      onSaved={({ orderRef, orderDate }) =>
        navigation.replace("order", { orderRef, orderDate })
      }
    >
      <TextField control={control} name="orderRef" label={t("orders.number")} />
      <DayField control={control} name="orderDate" label={t("orders.date")} />
      {picked.some(({ track }) => !track) && (
        <SegmentField
          control={control}
          name="scope"
          label={t("promotion.kind")}
          options={TRACK_SCOPES.map((value) => ({
            value,
            label: t(`scopes.${value}`),
          }))}
        />
      )}
      <ChoiceField
        control={control}
        name="timing"
        label={t("orders.timing")}
        options={(["own", "shared"] as const).map((value) => ({
          value,
          label: t(`orders.timings.${value}`),
        }))}
        onChanged={() =>
          form.setValue("effectiveDate", validDay(typedDate) ?? today)
        }
      />
      {timing === "shared" && (
        <DayField
          control={control}
          name="effectiveDate"
          label={t("orders.effectiveDate")}
        />
      )}
      {lines.data ? (
        <OrderLines lines={lines.data} />
      ) : (
        <Pending queries={[lines]} />
      )}
    </FormScreen>
  );
};
