import {
  closeSync,
  mkdirSync,
  openSync,
  readSync,
  rmSync,
  statSync,
  writevSync,
} from "node:fs";
import { basename, join } from "node:path";
import type { Files, NewFile, ReadableFile } from "../../src/types/platform";

export const bytesAsFile = (name: string, bytes: Uint8Array): ReadableFile => ({
  name,
  uri: name,
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

export const diskFile = (path: string): ReadableFile => ({
  name: basename(path),
  uri: path,
  size: statSync(path).size,
  read: async (offset, length) => {
    const bytes = new Uint8Array(length);
    const descriptor = openSync(path, "r");
    const count = readSync(descriptor, bytes, 0, length, offset);
    closeSync(descriptor);
    return bytes.subarray(0, count);
  },
});

/** Writes into one folder. There is nobody to share with, or to pick a file. */
export const filesIn = (folder: string): Files => {
  const write = async ({ name, parts }: NewFile) => {
    mkdirSync(folder, { recursive: true });
    const descriptor = openSync(join(folder, name), "wx");
    writevSync(descriptor, parts);
    closeSync(descriptor);
    return diskFile(join(folder, name));
  };
  return {
    writeToCache: write,
    writeToFolder: write,
    share: async () => {},
    pick: async () => null,
    clearCache: async () => rmSync(folder, { recursive: true, force: true }),
  };
};
