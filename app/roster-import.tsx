import { useState } from "react";
import { RosterPicker } from "../src/components/roster/RosterPicker";
import { RosterPreview } from "../src/components/roster/RosterPreview";
import { PendingScreen } from "../src/components/Pending";
import { useQuery } from "../src/hooks/useQuery";
import { useWording } from "../src/hooks/useWording";
import { listRuleSets } from "../src/services/ruleSets";
import type { RosterFile } from "../src/types/roster";

export default function RosterImport() {
  const { t } = useWording();
  const [file, setFile] = useState<RosterFile | null>(null);
  const ruleSets = useQuery(listRuleSets);
  if (!file) return <RosterPicker onOpened={setFile} />;
  if (!ruleSets.data)
    return <PendingScreen title={t("roster.title")} queries={[ruleSets]} />;
  return (
    <RosterPreview
      file={file}
      ruleSets={ruleSets.data}
      onDiscard={() => setFile(null)}
    />
  );
}
