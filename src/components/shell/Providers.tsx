import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { PlatformContext, TodayContext } from "../../hooks/useApp";
import { useClock } from "../../hooks/useClock";
import { RtlContext } from "../../i18n/direction";
import { translatorFor } from "../../i18n/translator";
import { resolveLanguage } from "../../i18n/wording";
import { useSession } from "../../store/session";
import { paperThemeOf } from "../../theme/libraryThemes";
import { PALETTES } from "../../theme/tokens";
import { PaletteContext } from "../../theme/usePalette";
import type { AppPlatform } from "../../types/platform";

interface Props {
  platform: AppPlatform;
  children: ReactNode;
}

/** Language, theme and today. They stand above Paper, whose sheets and dialogs render at its level. */
export const Providers = ({ platform, children }: Props) => {
  const system = useColorScheme();
  const theme = useSession(({ settings }) => settings.theme);
  const languageChoice = useSession(({ settings }) => settings.language);
  const today = useClock(platform.now);
  const language = resolveLanguage(
    languageChoice,
    platform.locale.deviceLanguages(),
  );
  const palette =
    (theme === "system" ? system : theme) === "dark"
      ? PALETTES.dark
      : PALETTES.light;
  const { Root } = platform.locale;

  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  return (
    <PlatformContext value={platform}>
      <TodayContext value={today}>
        <I18nextProvider i18n={translatorFor(language)}>
          <RtlContext value={language === "ar"}>
            <PaletteContext value={palette}>
              <Root language={language}>
                <GestureHandlerRootView>
                  <SafeAreaProvider>
                    <KeyboardProvider>
                      <PaperProvider theme={paperThemeOf(palette)}>
                        <StatusBar style={palette.dark ? "light" : "dark"} />
                        {children}
                      </PaperProvider>
                    </KeyboardProvider>
                  </SafeAreaProvider>
                </GestureHandlerRootView>
              </Root>
            </PaletteContext>
          </RtlContext>
        </I18nextProvider>
      </TodayContext>
    </PlatformContext>
  );
};
