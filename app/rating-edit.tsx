import { RatingForm } from "../src/components/records/RatingForm";
import { WithCareer } from "../src/components/WithCareer";
import { useWording } from "../src/hooks/useWording";
import type { RouteProps } from "../src/types/routes";

export default function RatingEdit({ route }: RouteProps<"rating-edit">) {
  return (
    <WithCareer title={useWording().t("records.one.ratings")}>
      {(career) => <RatingForm career={career} {...route.params} />}
    </WithCareer>
  );
}
