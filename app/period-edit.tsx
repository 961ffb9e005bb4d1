import { PeriodForm } from "../src/components/records/PeriodForm";
import { WithCareer } from "../src/components/WithCareer";
import { useWording } from "../src/hooks/useWording";
import type { RouteProps } from "../src/types/routes";

export default function PeriodEdit({ route }: RouteProps<"period-edit">) {
  return (
    <WithCareer title={useWording().t("records.one.servicePeriods")}>
      {(career) => <PeriodForm career={career} {...route.params} />}
    </WithCareer>
  );
}
