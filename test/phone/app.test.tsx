import { readFileSync, writeFileSync } from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import DateTimePicker from "@react-native-community/datetimepicker";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { AppState, I18nManager } from "react-native";
import Layout from "../../app/_layout";
import { nodeDatabase } from "../../dev/node/database";
import { createPhonePlatform } from "../../src/platform/phone";
import { useSession } from "../../src/store/session";
import { careerOf, NOW } from "../support/careers";
import { intercepted, scratchPath, storeWith } from "../support/store";

configure({ asyncUtilTimeout: 20_000 });

let path;
beforeEach(async () => {
  path = scratchPath();
  jest.clearAllMocks();
  useSession.setState(useSession.getInitialState());
  await AsyncStorage.clear();
});

const store = async (career, sql = "SELECT 1") => {
  const { db } = await storeWith([career], { database: nodeDatabase(path) });
  await db.read(({ run }) => run(sql));
  await db.close();
};
const launch = (overrides = {}) =>
  render(
    <Layout
      platform={{
        ...createPhonePlatform(),
        database: nodeDatabase(path),
        now: () => new Date(NOW),
        ...overrides,
      }}
    />,
  );
const press = async (name, role = "button") => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
const type = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};
const sharedFile = async () => {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return Buffer.from(await new File(shareAsync.mock.lastCall[0]).bytes());
};

test("from an empty install to both dates, through the system's picker and a save that fails once", async () => {
  let full = false;
  launch({
    database: intercepted(nodeDatabase(path), (sql) => {
      if (full && sql === "COMMIT") throw new Error("database or disk is full");
    }),
  });
  await press("Add profile");
  await type("Full name", "Omar Salim");
  await type("Starting grade", "8");
  await press("Calendar for Appointment date");
  const [picker] = DateTimePicker.mock.lastCall;
  expect([picker.value.getHours(), picker.minimumDate.getFullYear()]).toEqual([
    12, 1900,
  ]);
  await act(async () => picker.onValueChange({}, new Date(2020, 2, 1, 0, 30)));

  full = true;
  await press("Save");
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Omar Salim");

  full = false;
  await press("Save");
  expect(await screen.findByText("2021-03-01")).toBeOnTheScreen();
  expect(screen.getByText("2024-03-01")).toBeOnTheScreen();
});

test("a backup is written by expo-file-system and handed to the share sheet", async () => {
  await store(careerOf());
  launch();
  await press("Settings", "tab");
  shareAsync.mockRejectedValueOnce(new Error("No sheet"));
  await press(/Create backup/);
  expect(
    await screen.findByText("Backup could not be saved"),
  ).toBeOnTheScreen();
  await press("Close");
  await press(/Create backup/);
  expect(await screen.findByText("Backup created")).toBeOnTheScreen();
  expect(JSON.parse(await sharedFile()).profiles).toEqual([careerOf().profile]);
});

test("today moves on when the app returns from the background", async () => {
  await store(careerOf({ profile: { lastIncrementDate: "2026-01-08" } }));
  let now = new Date(2027, 0, 7, 23);
  launch({ now: () => now });
  expect(await screen.findByText("In 1 day")).toBeOnTheScreen();
  now = new Date(2027, 0, 8, 7);
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener("active"),
    ),
  );
  expect(await screen.findByText("Due today")).toBeOnTheScreen();
});

test("choosing Arabic closes the database and reloads once, even if the direction does not take", async () => {
  const forceRTL = jest.spyOn(I18nManager, "forceRTL");
  const { unmount } = launch();
  await press("Settings", "tab");
  const { db } = useSession.getState().context;
  await press(/Language/);
  await press("العربية", "radio");
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  await expect(db.read(({ all }) => all("SELECT 1"))).rejects.toMatchObject({
    message: expect.stringContaining("not open"),
  });

  unmount();
  launch();
  expect(
    await screen.findByText("لا يوجد موظف بعد. أضف موظفاً للبدء."),
  ).toBeOnTheScreen();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ["a newer database", "PRAGMA user_version = 99", /newer version of Sullam/],
  [
    "a screen that crashes",
    "UPDATE ruleSets SET salaries = '{}'",
    "This screen stopped working",
  ],
])("%s leads to a screen that exports the data", async (_, sql, message) => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  await store(careerOf(), sql);
  launch();
  expect(await screen.findByText(message)).toBeOnTheScreen();
  await press(/Export my data/);
  expect(JSON.parse(await sharedFile()).profiles).toHaveLength(1);
  logged.mockRestore();
});

test("a corrupt database is explained in the cached language, and replaced only after the typed word", async () => {
  const rubbish = "not a database ".repeat(100);
  writeFileSync(path, rubbish);
  await AsyncStorage.setItem("preferences", JSON.stringify({ language: "ar" }));
  launch();
  expect(
    await screen.findByText("البيانات في هذا الهاتف تالفة"),
  ).toBeOnTheScreen();
  await press("المسح والبدء من جديد");
  await press("مسح كل شيء");
  expect(readFileSync(path, "utf8")).toBe(rubbish);

  await type("اكتب «امسح» للتأكيد", "إمسح");
  await press("مسح كل شيء");
  expect(
    await screen.findByText("No employee yet. Add one to start."),
  ).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
