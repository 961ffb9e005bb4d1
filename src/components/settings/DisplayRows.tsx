import { useAction } from "../../hooks/useAction";
import { useServices, useToday } from "../../hooks/useApp";
import { useWording } from "../../hooks/useWording";
import { wordingFor } from "../../i18n/wording";
import { changeSettings } from "../../services/settings";
import { useSession } from "../../store/session";
import {
  DATE_FORMATS,
  LANGUAGE_CHOICES,
  type Settings,
  THEME_CHOICES,
} from "../../types/settings";
import { monthEnd } from "../../utils/days";
import { ChoiceRow } from "../Choice";
import { RowGroup } from "../Row";

export const DisplayRows = () => {
  const { t, language } = useWording();
  const context = useServices();
  const settings = useSession((session) => session.settings);
  const { run } = useAction();
  // A month's last day cannot be mistaken for a month.
  const sample = monthEnd(useToday());
  const change = (next: Partial<Settings>) =>
    run(() => changeSettings(context, next));
  return (
    <RowGroup title={t("settings.display")}>
      <ChoiceRow
        icon="language-outline"
        label={t("settings.language")}
        options={LANGUAGE_CHOICES.map((value) => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={settings.language}
        onChange={(value) => change({ language: value })}
      />
      <ChoiceRow
        icon="calendar-outline"
        tone="info"
        label={t("settings.dateFormat")}
        options={DATE_FORMATS.map((value) => ({
          value,
          label: wordingFor(language, value).day(sample),
        }))}
        value={settings.dateFormat}
        onChange={(dateFormat) => change({ dateFormat })}
      />
      <ChoiceRow
        icon="contrast-outline"
        tone="caution"
        label={t("settings.theme")}
        options={THEME_CHOICES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={settings.theme}
        onChange={(theme) => change({ theme })}
      />
    </RowGroup>
  );
};
