import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular";
import { IBMPlexSansArabic_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold";
import { FONT } from "./tokens";

/** Imported by weight, so that only these two are bundled. */
export const FONT_FILES = {
  [FONT.regular]: IBMPlexSansArabic_400Regular,
  [FONT.bold]: IBMPlexSansArabic_600SemiBold,
};
