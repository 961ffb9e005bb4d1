import { Screen, ScreenBody } from "../src/components/Screen";
import { EraseForm } from "../src/components/settings/EraseForm";
import { useWording } from "../src/hooks/useWording";

export default function Erase() {
  return (
    <Screen title={useWording().t("erase.title")}>
      <ScreenBody>
        <EraseForm />
      </ScreenBody>
    </Screen>
  );
}
