import { changeSettings } from "../../services/settings";
import { useAction } from "../useAction";
import { useRoutes, useServices } from "../useApp";

/** Makes a profile the active one and shows its Dashboard. */
export const useOpenProfile = () => {
  const context = useServices();
  const navigation = useRoutes();
  const { run } = useAction();
  return (activeProfileId: string) =>
    run(async () => {
      await changeSettings(context, { activeProfileId });
      navigation.popTo("tabs", { screen: "dashboard" });
    });
};
