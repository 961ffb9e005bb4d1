import { useState } from "react";
import { resolveLanguage, wordingFor } from "../../i18n/wording";
import type { Backup } from "../../services/backup/format";
import { readBackup } from "../../services/backup/read";
import { restoreBackup } from "../../services/backup/restore";
import { clearToasts, showToast } from "../../store/toasts";
import { nextTurn } from "../../utils/pacing";
import { useAction } from "../useAction";
import { usePlatform, useServices } from "../useApp";
import { useProgress } from "../useProgress";

export type RestoreStage =
  | { name: "checking" | "restoring" }
  | { name: "preview"; backup: Backup }
  | { name: "refused"; message: string };

/** A restore from picking the file to replacing the data. `stage` is null while none is under way. */
export const useRestore = () => {
  const context = useServices();
  const { files, haptics, locale } = usePlatform();
  const [stage, setStage] = useState<RestoreStage | null>(null);
  const [progress, onProgress] = useProgress();
  const { run } = useAction((message) =>
    setStage({ name: "refused", message }),
  );

  const begin = (name: "checking" | "restoring") => {
    onProgress(0);
    setStage({ name });
    return nextTurn();
  };

  const pick = async () => {
    const file = await files.pick();
    if (!file) return;
    await begin("checking");
    setStage({ name: "preview", backup: await readBackup(file, onProgress) });
  };

  const replace = async (backup: Backup) => {
    await begin("restoring");
    // An undo that is still on offer belongs to the data being replaced.
    clearToasts();
    await restoreBackup(context, backup, onProgress);
    haptics.confirm();
    setStage(null);
    const { language, dateFormat } = backup.settings;
    showToast(
      wordingFor(
        resolveLanguage(language, locale.deviceLanguages()),
        dateFormat,
      ).t("restore.done"),
    );
  };

  return {
    stage,
    progress,
    start: () => run(pick, "unreadable"),
    confirm: (backup: Backup) => run(() => replace(backup)),
    close: () => setStage(null),
  };
};
