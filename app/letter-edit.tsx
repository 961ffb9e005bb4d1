import { LetterForm } from "../src/components/records/LetterForm";
import { WithCareer } from "../src/components/WithCareer";
import { useWording } from "../src/hooks/useWording";
import type { RouteProps } from "../src/types/routes";

export default function LetterEdit({ route }: RouteProps<"letter-edit">) {
  return (
    <WithCareer title={useWording().t("records.one.letters")}>
      {(career) => <LetterForm career={career} {...route.params} />}
    </WithCareer>
  );
}
