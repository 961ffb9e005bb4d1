import { useState } from "react";
import { useAction } from "../../hooks/useAction";
import { usePlatform } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { eraseAndRestart } from "../../store/session";
import { foldText } from "../../utils/arabic";
import { ActionButton } from "../ActionButton";
import { Input, Labelled } from "../form/Input";
import { Notice } from "../Notice";

export const EraseForm = () => {
  const { t } = useWording();
  const platform = usePlatform();
  const { run, busy } = useAction();
  const [typed, setTyped] = useState("");
  const word = t("erase.word");
  const label = t("erase.prompt", { word });
  return (
    <>
      <Notice tone="caution" text={t("erase.warning")} />
      <Labelled label={label}>
        <Input
          label={label}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
        />
      </Labelled>
      <ActionButton
        look="wash"
        tone="danger"
        icon="trash-outline"
        label={t("erase.confirm")}
        busy={busy}
        disabled={foldText(typed) !== foldText(word)}
        onPress={() =>
          run(() => eraseAndRestart(platform).then(platform.haptics.remove))
        }
      />
    </>
  );
};
