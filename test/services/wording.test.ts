import { MESSAGES } from "../../src/i18n/translator";
import { resolveLanguage, wordingFor } from "../../src/i18n/wording";

const flatten = (messages, prefix = "") =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

test("Arabic counts take all six plural forms", () => {
  expect(
    [0, 1, 2, 3, 11, 100].map((count) =>
      wordingFor("ar").t("units.days", { count }),
    ),
  ).toEqual(["0 يوم", "يوم واحد", "يومين", "3 أيام", "11 يوماً", "100 يوم"]);
});

test("each Arabic message has the placeholders of its English one", () => {
  const arabic = new Map(flatten(MESSAGES.ar));
  const placeholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort().join();
  expect(
    flatten(MESSAGES.en).filter(
      ([key, text]) => placeholders(text) !== placeholders(arabic.get(key)),
    ),
  ).toEqual([]);
});

test("a date is kept in order inside Arabic text", () => {
  expect(
    ["iso", "ymd", "dmy", "long"].map((format) =>
      wordingFor("ar", format).day("2026-07-15"),
    ),
  ).toEqual([
    "\u20662026-07-15\u2069",
    "\u20662026/07/15\u2069",
    "\u206615/07/2026\u2069",
    "15 تموز 2026",
  ]);
});

test("a user's text is not read as a message's own syntax", () => {
  const name = "$t(app.name) {{name}} $& a/b";
  expect(wordingFor("en").t("profile.deleteTitle", { name })).toBe(
    `Delete ${name}?`,
  );
});

test("the device's first language of the two is used, else Arabic", () => {
  expect(
    [["fr", "en", "ar"], ["ckb"]].map((languages) =>
      resolveLanguage("device", languages),
    ),
  ).toEqual(["en", "ar"]);
});
