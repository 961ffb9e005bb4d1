import { useTranslation } from "react-i18next";
import { wordingFor } from "../i18n/wording";
import { useSession } from "../store/session";

/** Translations and formats in the user's language and date format. */
export const useWording = () => {
  const { i18n } = useTranslation();
  const dateFormat = useSession(({ settings }) => settings.dateFormat);
  return wordingFor(i18n.language === "ar" ? "ar" : "en", dateFormat);
};
