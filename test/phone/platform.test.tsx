import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { phoneFiles } from "../../src/platform/files";
import { phonePrinter } from "../../src/platform/printer";
import { readBackup } from "../../src/services/backup/read";
import { deliverFile } from "../../src/services/files";
import example from "../cases/backup.json";

const coded = (code) => Object.assign(new Error(code), { code });
const manyParts = {
  name: "out.json",
  mimeType: "application/json",
  parts: Array.from({ length: 100 }, (_, index) => Uint8Array.of(index)),
};

const cachedFile = (folder, content) => {
  const file = new File(Paths.cache, folder, "copy");
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
};

test("a picked backup of any type, with a byte-order mark, is read and its copy cleared", async () => {
  const copy = cachedFile("DocumentPicker", `\ufeff${JSON.stringify(example)}`);
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: copy.uri, name: "backup.bin" }],
  });
  expect((await readBackup(await phoneFiles.pick())).profiles[0].name).toBe(
    "زينب كاظم جواد",
  );
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: "*/*",
    copyToCacheDirectory: true,
  });
  await phoneFiles.clearCache();
  expect(copy.exists).toBe(false);
});

test("cancelling a picker is not an error", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await phoneFiles.pick()).toBeNull();
  for (const code of ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"]) {
    jest
      .spyOn(Directory, "pickDirectoryAsync")
      .mockRejectedValueOnce(coded(code));
    expect(await phoneFiles.writeToFolder(manyParts)).toBeNull();
  }
});

test("a file is saved whole in a picked folder, or not at all", async () => {
  const folder = Paths.document.createDirectory("Documents");
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(folder);
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space");
  });
  await expect(phoneFiles.writeToFolder(manyParts)).rejects.toThrow("No space");
  expect(folder.list()).toEqual([]);
  expect(await deliverFile({ files: phoneFiles }, manyParts, "folder")).toBe(
    true,
  );
  expect(new File(folder, "out.json").size).toBe(100);
});

test("share sheets never overlap", async () => {
  const events = [];
  shareAsync.mockImplementation(async (uri) => {
    events.push(`open ${uri}`);
    await new Promise((resolve) => setTimeout(resolve));
    events.push(`close ${uri}`);
  });
  await Promise.all(
    ["a", "b"].map((uri) => phoneFiles.share(uri, "text/plain")),
  );
  expect(events).toEqual(["open a", "close a", "open b", "close b"]);
});

test("printing is on A4, cancelling it is not an error, and a PDF is shared under its name", async () => {
  printToFileAsync.mockImplementation(async () => ({
    uri: cachedFile("Print", "%PDF").uri,
  }));
  printAsync.mockRejectedValue(coded("ERR_PRINT_INCOMPLETE"));
  await phonePrinter.print("<p>");
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
  await phonePrinter.sharePdf("<p>", "order.pdf");
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/Print\/order\.pdf$/),
    { mimeType: "application/pdf" },
  );
});
