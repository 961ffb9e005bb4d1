// Draws the app's icons in assets/: three rising steps, and a dot on its way up.
import { chromium } from "@playwright/test";
import { PALETTES } from "../../src/theme/tokens";
import { chromiumOptions } from "../node/preview";

const { accentFill, onAccent } = PALETTES.light;

// The steps rise to the left, as Arabic reads.
const mark = (scale: number) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${onAccent}">
    <path d="M78 74H60V56H42V38H22" fill="none" stroke="${onAccent}" stroke-width="9" stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="29" cy="23" r="6.5"/>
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
