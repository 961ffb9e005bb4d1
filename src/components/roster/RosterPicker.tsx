import { useState } from "react";
import { useAction } from "../../hooks/useAction";
import { useServices } from "../../hooks/useApp";
import { useProgress } from "../../hooks/useProgress";
import { useWording } from "../../hooks/useWording";
import { exportRosterTemplate } from "../../services/roster/export";
import { openRoster } from "../../services/roster/open";
import type { RosterFile } from "../../types/roster";
import { nextTurn } from "../../utils/pacing";
import { ActionButton } from "../ActionButton";
import { Blank } from "../Blank";
import { Working } from "../Meter";
import { Notice } from "../Notice";
import { Row, RowGroup } from "../Row";
import { Screen, ScreenBody } from "../Screen";
import { Words } from "../Words";

export const RosterPicker = ({
  onOpened,
}: {
  onOpened(file: RosterFile): void;
}) => {
  const wording = useWording();
  const { t } = wording;
  const context = useServices();
  const [failure, setFailure] = useState<string | null>(null);
  const [progress, onProgress] = useProgress();
  const { run, busy } = useAction(setFailure);

  const pick = async () => {
    setFailure(null);
    const file = await context.host.files.pick();
    if (!file) return;
    onProgress(0.1);
    await nextTurn();
    onOpened(
      await openRoster(file, (share) => onProgress(0.1 + share * 0.9)).finally(
        () => onProgress(0),
      ),
    );
  };

  return (
    <Screen title={t("roster.title")}>
      <ScreenBody>
        {failure ? <Notice tone="danger" text={failure} /> : null}
        <Blank
          icon="grid-outline"
          tone="good"
          title={t("roster.subtitle")}
          hint={t("roster.needs")}
        >
          {busy && progress > 0 ? (
            <Working label={t("roster.reading")} share={progress} />
          ) : (
            <ActionButton
              icon="folder-open-outline"
              label={t("roster.choose")}
              onPress={() => run(pick, "unreadable")}
            />
          )}
        </Blank>
        <RowGroup>
          <Row
            icon="download-outline"
            title={t("roster.template")}
            detail={t("roster.templateHint")}
            onPress={() => run(() => exportRosterTemplate(context, wording))}
          />
        </RowGroup>
        <Words variant="small" tone="soft">
          {t("roster.promise")}
        </Words>
      </ScreenBody>
    </Screen>
  );
};
