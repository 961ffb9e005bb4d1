import { test as base, expect } from "@playwright/test";
import { driverFor } from "../../dev/node/driver";
import { servePreview } from "../../dev/node/preview";
import { NOW } from "../support/careers";

/** `app` is an empty install on a fixed day. Any console error or outside request fails the test. */
export const test = base.extend({
  preview: [
    async ({ browserName: _ }, provide) => {
      const server = await servePreview();
      await provide(server.url);
      server.close();
    },
    { scope: "worker" },
  ],
  app: async ({ page, context, preview, locale }, provide) => {
    const complaints = [];
    page.on("pageerror", (error) => complaints.push(error.message));
    page.on(
      "console",
      (message) =>
        message.type() === "error" && complaints.push(message.text()),
    );
    context.on(
      "request",
      (request) =>
        request.url().replace("blob:", "").startsWith(preview) ||
        complaints.push(request.url()),
    );
    await page.clock.setFixedTime(NOW);
    await page.goto(preview);
    await provide(driverFor(page, locale.slice(0, 2)));
    expect(complaints).toEqual([]);
  },
});

/** The profile of acceptance check 2, with any further fields. */
export const addProfile = async (app, fields = {}) => {
  await app.press("profile.add");
  await app.fill({
    "profile.name": "Omar Salim",
    "columns.appointmentDate": "2020-03-01",
    "columns.startGrade": "8",
    ...fields,
  });
  await app.press("common.save");
};

export const openRecords = async (app, list) => {
  await app.tab("records");
  await app.press(`records.segments.${list}`);
};

export const newRecord = async (app, list, fields = {}) => {
  await openRecords(app, list);
  await app.press(`records.add.${list}`);
  await app.fill(fields);
};

export const addRating = async (app, year, value) => {
  await newRecord(app, "ratings", { "rating.year": year });
  await app
    .control("radio", app.t(`ratingValues.${value}`))
    .last()
    .click();
  await app.press("common.save");
};

export const expectDue = async (app, track, date, status) => {
  await app.tab("dashboard");
  await expect(app.card(track)).toContainText(date);
  if (status)
    await expect(
      app.card(track).getByText(app.t(`statuses.${status}`), { exact: true }),
    ).toBeVisible();
};

export const backUp = async (app) => {
  await app.tab("settings");
  return JSON.parse(await app.download("backup.create"));
};

/** Drags a row towards the start of the line. */
export const swipeAway = async ({ page }, row, rtl = false) => {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const [from, to] = rtl ? [x + 30, x + width - 60] : [x + width - 30, x + 60];
  await page.mouse.move(from, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(to, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(row).toBeHidden();
};
