import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { localDay } from "../utils/days";

const subscribe = (check: () => void) => {
  const timer = setInterval(check, 30_000);
  const wake = AppState.addEventListener("change", check);
  return () => {
    clearInterval(timer);
    wake.remove();
  };
};

/** The current day. It moves on at midnight, and on return from the background. */
export const useClock = (now: () => Date) =>
  useSyncExternalStore(subscribe, () => localDay(now()));
