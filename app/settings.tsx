import { Row, RowGroup } from "../src/components/Row";
import { Screen, ScreenBody } from "../src/components/Screen";
import { BackupRows } from "../src/components/settings/BackupRows";
import { DisplayRows } from "../src/components/settings/DisplayRows";
import { usePlatform, useRoutes } from "../src/hooks/useApp";
import { useWording } from "../src/hooks/useWording";

export default function SettingsRoute() {
  const { t } = useWording();
  const navigation = useRoutes();
  const { appVersion } = usePlatform();
  return (
    <Screen title={t("tabs.settings")} subtitle={t("settings.subtitle")}>
      <ScreenBody>
        <DisplayRows />
        <BackupRows />
        <RowGroup title={t("settings.clerks")}>
          <Row
            icon="grid-outline"
            tone="good"
            title={t("roster.title")}
            detail={t("roster.subtitle")}
            onPress={() => navigation.navigate("roster-import")}
          />
        </RowGroup>
        <RowGroup title={t("settings.about")}>
          <Row
            icon="shield-checkmark-outline"
            tone="good"
            title={t("settings.offline")}
            detail={t("settings.privacy")}
          />
          <Row
            icon="information-circle-outline"
            tone="info"
            title={t("settings.version", { version: appVersion })}
            detail={t("settings.notAdvice")}
          />
        </RowGroup>
        <RowGroup>
          <Row
            icon="trash-outline"
            tone="danger"
            title={t("erase.title")}
            onPress={() => navigation.navigate("erase")}
          />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
