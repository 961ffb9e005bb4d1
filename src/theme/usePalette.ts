import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { type Palette, PALETTES } from "./tokens";

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => use(PaletteContext);

/** Makes a component's style hook. Each theme's sheet is built once, on first use. */
export const styleHook = <T extends StyleSheet.NamedStyles<T>>(
  factory: (palette: Palette) => T,
) => {
  const sheets = new Map<Palette, T>();
  const sheetFor = (palette: Palette) => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(factory(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useStyles() {
    // React Compiler cannot follow a hook that closes over its factory's variables.
    "use no memo";
    return sheetFor(usePalette());
  };
};
