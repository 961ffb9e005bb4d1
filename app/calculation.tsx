import { CalculationView } from "../src/components/calculation/CalculationView";
import { WithCareer } from "../src/components/WithCareer";
import { useWording } from "../src/hooks/useWording";
import type { RouteProps } from "../src/types/routes";

export default function Calculation({ route }: RouteProps<"calculation">) {
  return (
    <WithCareer title={useWording().t("calculation.title")}>
      {(career) => <CalculationView career={career} {...route.params} />}
    </WithCareer>
  );
}
