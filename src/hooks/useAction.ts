import { NavigationContext } from "@react-navigation/native";
import { use, useRef, useState } from "react";
import { describeRefusal } from "../i18n/errors";
import { showToast } from "../store/toasts";
import type { RefusalReason } from "../types/refusal";
import { toRefusal } from "../utils/refusals";
import { useWording } from "./useWording";

/** Runs what a tap starts: one job at a time, so a double tap acts once, and no failure goes unsaid. */
export const useAction = (onFailure: (message: string) => void = showToast) => {
  const wording = useWording();
  const navigation = use(NavigationContext);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const run = async (
    job: () => Promise<unknown>,
    fallback: RefusalReason = "saveFailed",
  ) => {
    // A screen can still be tapped while it slides away, but it is no longer focused.
    if (running.current || navigation?.isFocused() === false) return;
    running.current = true;
    setBusy(true);
    try {
      await job();
    } catch (error) {
      onFailure(describeRefusal(wording, toRefusal(error, fallback)));
    }
    running.current = false;
    setBusy(false);
  };
  return { run, busy };
};
