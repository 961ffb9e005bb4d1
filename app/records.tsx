import { RecordsView } from "../src/components/records/RecordsView";
import { WithCareer } from "../src/components/WithCareer";
import { useWording } from "../src/hooks/useWording";

export default function Records() {
  return (
    <WithCareer title={useWording().t("tabs.records")}>
      {(career) => <RecordsView career={career} />}
    </WithCareer>
  );
}
