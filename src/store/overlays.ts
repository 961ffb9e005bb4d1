import { useEffect } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

const useOverlays = create(() => ({ open: 0 }));

const count = (by: number) =>
  useOverlays.setState(({ open }) => ({ open: open + by }));

/** True while a sheet or dialog is up, when screen readers must not reach the screen behind it. */
export const useIsCovered = () => useOverlays(({ open }) => open > 0);

/** Call from a sheet or dialog. Paper's do not avoid the keyboard, so it is put away. */
export const useCoverScreen = () =>
  useEffect(() => {
    Keyboard.dismiss();
    count(1);
    return () => count(-1);
  }, []);
