import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { describeRefusal } from "../../src/i18n/errors";
import { wordingFor } from "../../src/i18n/wording";
import { Refusal } from "../../src/types/refusal";
import { localDay } from "../../src/utils/days";
import { validDay } from "../../src/utils/parseDay";
import { refusingAs } from "../../src/utils/refusals";
import { diskFile } from "../node/files";
import { inspectFile } from "./inspectFile";

const USAGE =
  "Usage: npm run -s inspect -- FILE [--today YYYY-MM-DD] [--timeline]";

const main = async () => {
  const { values, positionals } = parseArgs({
    options: { today: { type: "string" }, timeline: { type: "boolean" } },
    allowPositionals: true,
  });
  const today = validDay(values.today ?? localDay(new Date()));
  const [path, extra] = positionals;
  if (!path || extra || !today) throw new Error(USAGE);
  // npm runs scripts in the project's root, and names the caller's folder in INIT_CWD.
  const file = await refusingAs("unreadable", () =>
    diskFile(resolve(process.env.INIT_CWD ?? ".", path)),
  );
  console.log(
    JSON.stringify(await inspectFile(file, today, values.timeline), null, 2),
  );
};

main().catch((error: Error) => {
  console.error(
    error instanceof Refusal
      ? describeRefusal(wordingFor("en"), error)
      : error.message,
  );
  process.exitCode = 1;
});
