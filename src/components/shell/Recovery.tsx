import { useAction } from "../../hooks/useAction";
import { usePlatform } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { describeRefusal } from "../../i18n/errors";
import {
  exportDatabaseFile,
  exportUnopenedStore,
} from "../../services/backup/create";
import type { Destination } from "../../services/files";
import { startSession } from "../../store/session";
import { showToast } from "../../store/toasts";
import type { Refusal } from "../../types/refusal";
import { ActionButton } from "../ActionButton";
import { Blank } from "../Blank";
import { Fold } from "../Fold";
import { Row, RowGroup } from "../Row";
import { Screen, ScreenBody } from "../Screen";
import { EraseForm } from "../settings/EraseForm";

/** Shown when the app cannot run on its data. The data can be exported, and is never replaced unasked. */
export const Recovery = ({ failure }: { failure: Refusal }) => {
  const platform = usePlatform();
  const wording = useWording();
  const { t } = wording;
  const { run } = useAction();
  const corrupt = failure.reason === "corruptDatabase";

  const exportTo = (destination: Destination) =>
    run(async () => {
      const exportStore = corrupt ? exportDatabaseFile : exportUnopenedStore;
      if (await exportStore(platform, destination))
        showToast(t(`backup.done.${destination}`));
    });

  return (
    <Screen title={t("app.name")}>
      <ScreenBody>
        <Blank
          icon="construct-outline"
          tone="caution"
          title={describeRefusal(wording, failure)}
          hint={t(corrupt ? "recovery.corrupt" : "recovery.untouched")}
        >
          <ActionButton
            label={t("common.retry")}
            onPress={() => run(() => startSession(platform))}
          />
        </Blank>
        <RowGroup>
          <Row
            icon="share-outline"
            title={t("recovery.export")}
            detail={t(corrupt ? "recovery.rawFile" : "recovery.restorable")}
            onPress={() => exportTo("share")}
          />
          <Row
            icon="folder-open-outline"
            title={t("backup.toFolder")}
            onPress={() => exportTo("folder")}
          />
        </RowGroup>
        <Fold label={t("recovery.startAgain")}>
          <EraseForm />
        </Fold>
      </ScreenBody>
    </Screen>
  );
};
