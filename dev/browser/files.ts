import { openDatabaseAsync } from "expo-sqlite";
import type { Files, NewFile, ReadableFile } from "../../src/types/platform";

const names = new Map<string, string>();

const toReadable = (file: File): ReadableFile => {
  const uri = URL.createObjectURL(file);
  names.set(uri, file.name);
  return {
    name: file.name,
    uri,
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
};

const write = ({ name, mimeType, parts }: NewFile) =>
  toReadable(new File(parts as BlobPart[], name, { type: mimeType }));

const download = (uri: string) =>
  Object.assign(document.createElement("a"), {
    href: uri,
    download: names.get(uri),
  }).click();

/** Sharing and saving are downloads, and picking is an upload. */
export const browserFiles: Files = {
  writeToCache: async (file) => write(file),
  writeToFolder: async (file) => {
    const written = write(file);
    download(written.uri);
    return written;
  },
  share: async (uri) => download(uri),
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), {
        type: "file",
        hidden: true,
      });
      input.onchange = input.oncancel = () => {
        resolve(input.files?.[0] ? toReadable(input.files[0]) : null);
        input.remove();
      };
      document.body.appendChild(input).click();
    }),
  clearCache: async () => {
    for (const uri of names.keys()) URL.revokeObjectURL(uri);
    names.clear();
  },
};

export const rawDatabase = async (name: string) => {
  const database = await openDatabaseAsync(name);
  const bytes = await database
    .serializeAsync()
    .finally(() => database.closeAsync());
  return write({ name, mimeType: "application/octet-stream", parts: [bytes] });
};
