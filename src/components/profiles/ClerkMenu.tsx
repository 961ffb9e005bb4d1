import { useAction } from "../../hooks/useAction";
import { useRoutes, useServices } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { exportRoster } from "../../services/roster/export";
import { MenuButton } from "../MenuButton";

export const ClerkMenu = () => {
  const wording = useWording();
  const { t } = wording;
  const context = useServices();
  const navigation = useRoutes();
  const { run, busy } = useAction();
  return (
    <MenuButton
      icon={busy ? "hourglass-outline" : "ellipsis-horizontal"}
      label={t("profiles.tools")}
      items={[
        {
          icon: "calendar-outline",
          title: t("dues.title"),
          onPress: () =>
            navigation.navigate("due-list", { window: "thisMonth" }),
        },
        {
          icon: "document-text-outline",
          title: t("orders.title"),
          detail: t("orders.subtitle"),
          onPress: () => navigation.navigate("orders"),
        },
        {
          icon: "download-outline",
          tone: "good",
          title: t("roster.title"),
          detail: t("roster.subtitle"),
          onPress: () => navigation.navigate("roster-import"),
        },
        {
          icon: "grid-outline",
          tone: "good",
          title: t("roster.export"),
          onPress: () =>
            run(() => exportRoster(context, wording), "exportFailed"),
        },
      ]}
    />
  );
};
