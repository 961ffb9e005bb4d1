import { PromotionForm } from "../src/components/records/PromotionForm";
import { WithCareer } from "../src/components/WithCareer";
import { useWording } from "../src/hooks/useWording";
import type { RouteProps } from "../src/types/routes";

export default function PromotionEdit({ route }: RouteProps<"promotion-edit">) {
  return (
    <WithCareer title={useWording().t("records.one.promotions")}>
      {(career) => <PromotionForm career={career} {...route.params} />}
    </WithCareer>
  );
}
