import { spawnSync } from "node:child_process";

const inspect = (...args) =>
  spawnSync(
    process.execPath,
    ["--import", "tsx", "dev/inspect/index.ts", ...args],
    { encoding: "utf8", env: { ...process.env, INIT_CWD: "." } },
  );

test("inspect explains a backup's dates in file order, without ids", () => {
  const { stdout, status } = inspect(
    "test/cases/backup.json",
    "--today",
    "2027-01-07",
    "--timeline",
  );
  expect(status).toBe(0);
  expect(stdout).not.toContain("00000000-");
  const { profiles } = JSON.parse(stdout);
  expect(profiles).toMatchObject([
    {
      employeeNumber: "004512",
      grade: 5,
      increment: { dueDate: "2027-06-13", status: "upcoming" },
      promotion: { dueDate: "2028-06-13" },
      service: { years: 11, months: 1, days: 25 },
    },
    {
      name: "Omar Salim",
      promotion: { dueDate: "2027-03-01" },
      warnings: ["No rating for 2020–2026"],
    },
  ]);
  expect(profiles[0].timeline[0]).toEqual({
    date: "2027-06-13",
    kind: "increment",
    grade: 5,
    step: 5,
    salary: 453_000,
  });
});

test("a refusal goes to standard error with exit code 1", () => {
  expect(inspect("package.json")).toMatchObject({
    status: 1,
    stdout: "",
    stderr: "Not a valid backup file\n",
  });
});
