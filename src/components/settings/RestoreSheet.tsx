import type { useRestore } from "../../hooks/settings/useRestore";
import { useQuery } from "../../hooks/useQuery";
import { useWording } from "../../hooks/useWording";
import { countProfiles } from "../../services/profiles";
import { localDay } from "../../utils/days";
import { ActionButton } from "../ActionButton";
import { Wrap } from "../Flow";
import { Working } from "../Meter";
import { Notice } from "../Notice";
import { Row, RowGroup } from "../Row";
import { Sheet } from "../Sheet";
import { Words } from "../Words";

export const RestoreSheet = ({
  stage,
  progress,
  confirm,
  close,
}: ReturnType<typeof useRestore>) => {
  const { t, day, number, own } = useWording();
  const held = useQuery(countProfiles).data ?? 0;
  const title = t("restore.title");
  if (!stage) return null;

  if (stage.name === "refused")
    return (
      <Sheet title={title} onClose={close}>
        <Notice tone="danger" text={stage.message} />
        <Words tone="soft">{t("restore.unchanged")}</Words>
      </Sheet>
    );
  if (stage.name !== "preview")
    return (
      <Sheet title={title}>
        <Working label={t(`restore.${stage.name}`)} share={progress} />
      </Sheet>
    );

  const { profiles, exportedAt, appVersion } = stage.backup;
  return (
    <Sheet title={title} onClose={close}>
      <RowGroup>
        <Row
          icon="people-outline"
          title={t("restore.profiles", { total: number(profiles.length) })}
          detail={t("restore.held", { total: number(held) })}
        />
        <Row
          icon="calendar-outline"
          tone="info"
          title={t("restore.exportedAt")}
          detail={
            exportedAt
              ? day(localDay(new Date(exportedAt)))
              : t("restore.unknown")
          }
        />
        <Row
          icon="phone-portrait-outline"
          tone="neutral"
          title={t("restore.appVersion")}
          detail={appVersion ? own(appVersion) : t("restore.unknown")}
        />
      </RowGroup>
      <Notice tone="caution" text={t("restore.replaces")} />
      <Wrap>
        <ActionButton
          grow
          look="wash"
          tone="neutral"
          label={t("common.cancel")}
          onPress={close}
        />
        <ActionButton
          grow
          look="wash"
          tone="danger"
          label={t("restore.confirm")}
          onPress={() => confirm(stage.backup)}
        />
      </Wrap>
    </Sheet>
  );
};
