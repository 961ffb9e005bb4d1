import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from "react-native-paper";
import { FONT, type Palette, PALETTES } from "./tokens";

export const paperThemeOf = (palette: Palette): MD3Theme => {
  const base = palette.dark ? MD3DarkTheme : MD3LightTheme;
  const inverse = palette.dark ? PALETTES.light : PALETTES.dark;
  const { card, tones } = palette;
  return {
    ...base,
    fonts: configureFonts({
      config: {
        fontFamily: FONT.regular,
        fontWeight: "normal",
        letterSpacing: 0,
      },
    }),
    colors: {
      ...base.colors,
      primary: palette.accentFill,
      onPrimary: palette.onAccent,
      secondaryContainer: tones.accent.wash,
      onSecondaryContainer: tones.accent.ink,
      background: palette.page,
      onBackground: palette.ink,
      surface: card,
      onSurface: palette.ink,
      surfaceVariant: card,
      onSurfaceVariant: palette.inkSoft,
      outline: palette.hairline,
      error: tones.danger.ink,
      backdrop: palette.scrim,
      inverseSurface: inverse.inset,
      inverseOnSurface: inverse.ink,
      inversePrimary: inverse.tones.accent.ink,
      elevation: {
        level0: "transparent",
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
};

export const navigationThemeOf = (palette: Palette): Theme => {
  const base = palette.dark ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: palette.accent,
      background: palette.page,
      card: palette.card,
    },
  };
};
