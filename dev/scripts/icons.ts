// Draws the app's icons in assets/: a ladder whose rungs are the chevrons of rank.
import { chromium } from "@playwright/test";
import { PALETTES } from "../../src/theme/tokens";
import { chromiumOptions } from "../node/preview";

const { accentFill, onAccent } = PALETTES.light;

const mark = (scale: number) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M31 22V80M69 22V80M31 35L50 25L69 35M31 52L50 42L69 52M31 69L50 59L69 69" fill="none" stroke="${onAccent}" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;

const IMAGES = {
  icon: `<rect width="100" height="100" fill="${accentFill}"/>${mark(0.92)}`,
  "adaptive-icon": mark(0.62),
  splash: `<rect width="100" height="100" rx="24" fill="${accentFill}"/>${mark(0.92)}`,
};

const main = async () => {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({
    viewport: { width: 1024, height: 1024 },
  });
  for (const [name, shapes] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="0 0 100 100" style="display: block">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
};

void main();
