import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { useRestore } from "../../hooks/settings/useRestore";
import { useAction } from "../../hooks/useAction";
import { useServices } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { createBackup } from "../../services/backup/create";
import type { Destination } from "../../services/files";
import { useSession } from "../../store/session";
import { showToast } from "../../store/toasts";
import { usePalette } from "../../theme/usePalette";
import { localDay } from "../../utils/days";
import { Notice } from "../Notice";
import { Row, RowGroup } from "../Row";
import { Sheet } from "../Sheet";
import { Words } from "../Words";
import { RestoreSheet } from "./RestoreSheet";

export const BackupRows = () => {
  const { t, day } = useWording();
  const { accent } = usePalette();
  const context = useServices();
  const lastBackupAt = useSession(({ settings }) => settings.lastBackupAt);
  // A failed backup is too important for a toast that goes away by itself.
  const [failure, setFailure] = useState<string | null>(null);
  const { run, busy } = useAction(setFailure);
  const restore = useRestore();

  const backUp = (destination: Destination) =>
    run(async () => {
      if (await createBackup(context, destination))
        showToast(t(`backup.done.${destination}`));
    });

  return (
    <>
      <RowGroup title={t("backup.title")}>
        <Row
          icon="share-outline"
          title={t("backup.create")}
          detail={
            lastBackupAt
              ? t("backup.last", {
                  date: day(localDay(new Date(lastBackupAt))),
                })
              : t("backup.never")
          }
          trailing={
            busy ? (
              <ActivityIndicator
                aria-label={t("common.loading")}
                color={accent}
              />
            ) : undefined
          }
          onPress={() => backUp("share")}
        />
        <Row
          icon="folder-open-outline"
          tone="info"
          title={t("backup.toFolder")}
          detail={t("backup.toFolderHint")}
          onPress={() => backUp("folder")}
        />
        <Row
          icon="refresh-outline"
          tone="caution"
          title={t("restore.title")}
          detail={t("restore.hint")}
          onPress={restore.start}
        />
      </RowGroup>
      <Words variant="small" tone="soft">
        {t("backup.notEncrypted")}
      </Words>
      {restore.stage && <RestoreSheet {...restore} />}
      {failure ? (
        <Sheet title={t("backup.create")} onClose={() => setFailure(null)}>
          <Notice tone="danger" text={failure} />
          <Words tone="soft">{t("backup.failedHint")}</Words>
        </Sheet>
      ) : null}
    </>
  );
};
