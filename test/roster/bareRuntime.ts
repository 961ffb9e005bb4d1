// Run by importing.test.ts: uses the bundled services in a realm that has only what a phone provides.
import { readFileSync } from "node:fs";
import { createContext, runInContext } from "node:vm";
import { nodeHost } from "../../dev/node/host";
import { wordingFor } from "../../src/i18n/wording";
import { TODAY } from "../support/careers";
import { fileOf, memoryFiles } from "../support/memoryFiles";

const realm = createContext({
  TextDecoder,
  TextEncoder,
  Uint8Array,
  ArrayBuffer,
  Blob,
  setTimeout,
  performance,
});
const services = runInContext(
  `${readFileSync(process.argv[2], "utf8")}; services`,
  realm,
);

const importInto = async (content, onProgress) => {
  const context = await services.openContext(
    nodeHost({ files: memoryFiles() }),
  );
  const file = await services.openRoster(fileOf(content), onProgress);
  const plan = await services.planRoster(
    context,
    file,
    { table: file.tables[0], dateOrder: null, ruleSetId: "iraq" },
    TODAY,
    onProgress,
  );
  await services.importRoster(
    context,
    plan,
    { verdicts: {}, label: "" },
    onProgress,
  );
  return context;
};

const main = async () => {
  const rows = Array.from(
    { length: 5000 },
    (_, index) => `موظف ${index},${index},7,2,2015-01-01`,
  );
  const source = await importInto(
    ["الاسم,الرقم الوظيفي,الدرجة,المرحلة,تاريخ التعيين", ...rows].join("\n"),
  );
  await services.exportRoster(source, wordingFor("ar"));
  const progress = [];
  const { index } = await importInto(source.host.files.last(), (share) =>
    progress.push(share),
  );
  const absent = runInContext(
    "[typeof Worker, typeof crypto, typeof Buffer]",
    realm,
  );
  console.log(
    JSON.stringify({
      absent,
      stored: (await index.overview()).byName.length,
      progress,
    }),
  );
};

void main();
