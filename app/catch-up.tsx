import { CatchUpView } from "../src/components/ladder/CatchUpView";
import { WithCareer } from "../src/components/WithCareer";
import { useWording } from "../src/hooks/useWording";

export default function CatchUp() {
  return (
    <WithCareer title={useWording().t("catchUp.title")}>
      {(career) => <CatchUpView career={career} />}
    </WithCareer>
  );
}
