import { expect } from "@playwright/test";
import { driverFor } from "../../dev/node/driver";
import { tourScreens } from "../../dev/node/tour";
import { MESSAGES } from "../../src/i18n/translator";
import { test } from "./fixtures";

const UNTRANSLATED = new RegExp(
  `\\b(${Object.keys(MESSAGES.en).join("|")})\\.[a-z]|{{|undefined|NaN`,
);

/** Runs in the page. */
const findLayoutFaults = () => {
  const faults = [];
  const shown = (element) =>
    element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const report = (what, element) =>
    faults.push(`${what}: ${element.ariaLabel ?? element.textContent}`);

  for (const text of [
    ...document.querySelectorAll("#root [dir=auto]:not(input, textarea)"),
  ].filter(shown)) {
    const { left, right } = text.getBoundingClientRect();
    // A person's name may be shortened in a screen's header, and nowhere else.
    const isName =
      text.closest("main > :first-child") &&
      /Abdulrahman|عبد الرحمن/.test(text.textContent);
    if (left < -0.5 || right > innerWidth + 0.5) report("off screen", text);
    if (text.scrollWidth > text.clientWidth + 1 && !isName)
      report("clipped", text);
  }
  for (const control of [
    ...document.querySelectorAll(
      "button, input, textarea, [role=tab], [role=radio], [role=checkbox]",
    ),
  ].filter(shown)) {
    const { width, height, left, right } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) report("under 44 pt", control);
    if (left < -0.5 || right > innerWidth + 0.5) report("off screen", control);
  }
  return faults;
};

const findFaults = async (page) => {
  // Lets a sheet or a toast finish its entrance.
  await page.waitForTimeout(400);
  if (!(await page.evaluate("'axe' in window")))
    await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });
  const { violations } = await page.evaluate("axe.run()");
  return [
    ...violations.map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, "").slice(0, 160)}`,
    ),
    ...(await page.evaluate(findLayoutFaults)),
    ...((await page.locator("body").ariaSnapshot())
      .match(UNTRANSLATED)
      ?.slice(0, 1) ?? []),
  ];
};

for (const language of ["ar", "en"])
  for (const colorScheme of ["light", "dark"])
    test.describe(`${language}, ${colorScheme}`, () => {
      test.use({
        locale: language,
        colorScheme,
        viewport: { width: 320, height: 640 },
      });

      test("every screen is accessible, fits 320 pt and is translated", async ({
        app,
        page,
      }) => {
        test.slow();
        const faults = [];
        await tourScreens(app, language, async (screen) => {
          faults.push(
            ...(await findFaults(page)).map((fault) => `${screen}: ${fault}`),
          );
        });
        expect(faults).toEqual([]);
      });

      test("so is the recovery screen, which a second tab gets as it cannot open the database", async ({
        app,
        context,
        preview,
      }) => {
        await app.button("profile.add").waitFor();
        const second = await context.newPage();
        await second.goto(preview);
        await driverFor(second, language).press("recovery.startAgain");
        expect(await findFaults(second)).toEqual([]);
      });
    });
