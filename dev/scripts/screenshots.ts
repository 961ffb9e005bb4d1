// Photographs the preview's production build. By default it remakes the README's pictures;
// with --all it takes every screen, and --tall shows each one's whole length.
import { parseArgs } from "node:util";
import { chromium } from "@playwright/test";
import type { Language } from "../../src/types/settings";
import { driverFor } from "../node/driver";
import { chromiumOptions, servePreview } from "../node/preview";
import { tourScreens } from "../node/tour";
import { SHOWCASE_NOW } from "../samples/showcase";

const IN_README = [
  "ar-light-dashboard",
  "en-light-calculation",
  "en-dark-ladder",
  "ar-dark-due-list",
];

const { values: options } = parseArgs({
  options: {
    all: { type: "boolean" },
    tall: { type: "boolean" },
    width: { type: "string", default: "360" },
    out: { type: "string", default: "docs/screenshots" },
  },
});

const HIDDEN_HEIGHT =
  "Math.max(0, ...[...document.querySelectorAll('[tabindex]')].map((view) => view.scrollHeight - view.clientHeight))";

const main = async () => {
  const server = await servePreview();
  const browser = await chromium.launch(chromiumOptions());
  const viewport = { width: Number(options.width), height: 740 };

  const photograph = async (
    language: Language,
    colorScheme: "light" | "dark",
  ) => {
    const page = await browser.newPage({
      viewport,
      locale: language,
      colorScheme,
      deviceScaleFactor: options.all ? 1 : 2,
    });
    await page.clock.setFixedTime(SHOWCASE_NOW);
    await page.goto(server.url);
    await tourScreens(driverFor(page, language), language, async (screen) => {
      const name = `${language}-${colorScheme}-${screen}`;
      if (!options.all && !IN_README.includes(name)) return;
      await page.mouse.move(0, 0);
      await page.waitForTimeout(400);
      if (options.tall)
        await page.setViewportSize({
          ...viewport,
          height:
            viewport.height +
            Math.min(await page.evaluate<number>(HIDDEN_HEIGHT), 2000),
        });
      await page.screenshot({ path: `${options.out}/${name}.png` });
      await page.setViewportSize(viewport);
    });
  };
  const tours = (["ar", "en"] as const).flatMap((language) => [
    photograph(language, "light"),
    photograph(language, "dark"),
  ]);
  await Promise.all(tours).finally(() =>
    Promise.all([browser.close(), server.close()]),
  );
};

void main();
