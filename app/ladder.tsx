import { LadderView } from "../src/components/ladder/LadderView";
import { WithCareer } from "../src/components/WithCareer";
import { useWording } from "../src/hooks/useWording";

export default function Ladder() {
  return (
    <WithCareer title={useWording().t("ladder.title")}>
      {(career) => <LadderView career={career} />}
    </WithCareer>
  );
}
