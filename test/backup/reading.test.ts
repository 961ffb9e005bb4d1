import { describeRefusal } from "../../src/i18n/errors";
import { wordingFor } from "../../src/i18n/wording";
import { readBackup } from "../../src/services/backup/read";
import example from "../cases/backup.json";
import { fileOf } from "../support/memoryFiles";

const TEXT = JSON.stringify(example, null, 2);
const changed = (change) => {
  const file = JSON.parse(TEXT);
  change(file);
  return file;
};
const messageFor = (file, language = "en") =>
  readBackup(file).then(
    () => "accepted",
    (refusal) => describeRefusal(wordingFor(language), refusal),
  );
const reversed = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ["a byte-order mark", `\ufeff${TEXT}`],
  ["CRLF", TEXT.replaceAll("\n", "\r\n")],
  ["another key order", JSON.stringify(JSON.parse(TEXT), reversed)],
  [
    "nulls",
    changed((file) => {
      Object.assign(file.profiles[1], {
        employer: null,
        birthDate: null,
        lastIncrementDate: null,
      });
      Object.assign(file.ruleSets[0], {
        salaries: null,
        retirementAge: null,
        laterEventsWait: null,
        capDate: null,
      });
      Object.assign(file.letters[0], { annulled: null });
      Object.assign(file.settings, { theme: null });
    }),
  ],
])("a file with %s reads like the plain one", async (_, content) => {
  expect(await readBackup(fileOf(content))).toEqual(
    await readBackup(fileOf(TEXT)),
  );
});

test("letters and the built-in rule set may be absent", async () => {
  const backup = await readBackup(
    fileOf({
      ...example,
      letters: undefined,
      ruleSets: example.ruleSets.slice(1),
    }),
  );
  expect([backup.letters, backup.ruleSets.map(({ id }) => id)]).toEqual([
    [],
    ["iraq", "standard"],
  ]);
});

test.each([
  ["an empty file", "", /could not be read/],
  ["half a file", TEXT.slice(0, 900), /could not be read/],
  [
    "another encoding",
    Buffer.from(TEXT.replace("Omar", "Omér"), "latin1"),
    /could not be read/,
  ],
  ["other JSON", { hello: "world" }, /^Not a valid backup file$/],
  ["a bare null", "null", /^Not a valid backup file$/],
  ["a newer version", { ...example, schemaVersion: 2 }, /newer version/],
  [
    "a missing list",
    { ...example, ratings: undefined },
    /“Ratings” is missing/,
  ],
  [
    "missing settings",
    { ...example, settings: undefined },
    /“Settings” is missing/,
  ],
  [
    "an impossible date",
    changed((file) => (file.profiles[1].appointmentDate = "2021-02-29")),
    /Profiles, record 2 \(Omar Salim\), appointmentDate: Enter a real date/,
  ],
  [
    "a record that is no object",
    changed((file) => file.letters.push(7)),
    /Letters, record 2/,
  ],
  [
    "a repeated id",
    changed((file) => file.servicePeriods.push(file.servicePeriods[0])),
    /Service periods, record 3 .* repeats an id/,
  ],
  [
    "a repeated year",
    changed((file) => file.ratings.push({ ...file.ratings[0], id: "x" })),
    /Ratings, record 2 \(x\) repeats a rating year/,
  ],
  [
    "an orphan record",
    changed((file) => (file.promotions[0].profileId = "nobody")),
    /Promotions, record 1 .* not in the file/,
  ],
  [
    "an unknown rule set",
    changed((file) => (file.profiles[1].ruleSetId = "none")),
    /Profiles, record 2 .* not in the file/,
  ],
  [
    "an incomplete rule set",
    changed((file) => delete file.ruleSets[1].gradeYears[7]),
    /Rule sets, record 2 \(Iraqi statutory rules\), gradeYears.7: This is required/,
  ],
  [
    "too many profiles",
    { ...example, profiles: Array(10_001).fill({}) },
    /up to 10,000 employees/,
  ],
])("%s is refused with its own message", async (_, content, message) => {
  expect(await messageFor(fileOf(content))).toMatch(message);
  expect(await messageFor(fileOf(content), "ar")).toMatch(
    /^[\u0600-\u06ff][^{}]+$/,
  );
});

test("a file over 200 MB is refused before it is read", async () => {
  const read = jest.fn();
  expect(await messageFor({ size: 200 * 1024 * 1024 + 1, read })).toBe(
    "This file is too large. The limit is 200 MB.",
  );
  expect(read).not.toHaveBeenCalled();
});
