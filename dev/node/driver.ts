import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import type { ParseKeys } from "i18next";
import { wordingFor } from "../../src/i18n/wording";
import type { TabRoutes } from "../../src/types/routes";
import type { Track } from "../../src/types/scale";
import type { Language } from "../../src/types/settings";

type Role = Parameters<Page["getByRole"]>[0];

/** Uses the preview as a person would, by roles and by the app's own wording. For tests, screenshots and benchmarks. */
export const driverFor = (page: Page, language: Language) => {
  const wording = wordingFor(language);
  const t = (key: ParseKeys, values: Record<string, unknown> = {}): string =>
    wording.t(key, { replace: values });
  /** A control whose name starts with this text. */
  const control = (role: Role, text: string) =>
    page.getByRole(role, {
      name: new RegExp(
        `^${text.replace(/[^\p{L}\p{M}\d ]/gu, "\\$&")}(?![\\w\u0621-\u064a])`,
      ),
    });
  const button = (key: ParseKeys, values?: Record<string, unknown>) =>
    control("button", t(key, values));
  const press = (key: ParseKeys, values?: Record<string, unknown>) =>
    button(key, values).last().click();
  const field = (key: ParseKeys) =>
    page.getByRole("textbox", { name: t(key), exact: true });
  const tab = (name: keyof TabRoutes) =>
    control("tab", t(`tabs.${name}`)).click();
  const card = (track: Track) =>
    page.getByRole("region", { name: t(`next.${track}`) });

  /** `content` is a path or the file's bytes. */
  const upload = async (key: ParseKeys, content: string | Buffer) => {
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      press(key),
    ]);
    await chooser.setFiles(
      typeof content === "string"
        ? content
        : {
            name: "file",
            mimeType: "application/octet-stream",
            buffer: content,
          },
    );
  };

  return {
    page,
    t,
    control,
    button,
    press,
    field,
    tab,
    card,
    upload,
    text: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }),
    onCard: (track: Track, key: ParseKeys) =>
      card(track)
        .getByRole("button", { name: t(key) })
        .click(),
    fill: async (values: Partial<Record<ParseKeys, string>>) => {
      for (const [key, value] of Object.entries(values))
        await field(key as ParseKeys).fill(value);
    },
    choose: async (key: ParseKeys, option: string) => {
      await press(key);
      await control("radio", option).first().click();
    },
    openProfiles: () =>
      page.getByRole("button", { name: t("profiles.switch") }).click(),
    download: async (key: ParseKeys) => {
      const [file] = await Promise.all([
        page.waitForEvent("download"),
        press(key),
      ]);
      return readFile(await file.path());
    },
    /** The page that pressing `key` hands to the printer. */
    printed: async (key: ParseKeys) => {
      await page.evaluate("document.getElementById('printed')?.remove()");
      await page.getByRole("button", { name: t(key), exact: true }).click();
      return (await page.locator("#printed").getAttribute("srcdoc")) ?? "";
    },
    /** `backup` is a path or the file's content. */
    restore: async (backup: string | object) => {
      await tab("settings");
      await upload(
        "restore.title",
        typeof backup === "string"
          ? backup
          : Buffer.from(JSON.stringify(backup)),
      );
      await press("restore.confirm");
      await page.getByRole("dialog").waitFor({ state: "hidden" });
      await page.getByRole("tab").first().click();
    },
  };
};

export type Driver = ReturnType<typeof driverFor>;
