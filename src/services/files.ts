import type { Host, NewFile, ReadableFile } from "../types/platform";
import { Refusal } from "../types/refusal";
import { localDay } from "../utils/days";
import { type Progress, startPacing } from "../utils/pacing";
import { refusingAs } from "../utils/refusals";

export const MEGABYTE = 1024 * 1024;

export type Destination = "share" | "folder";

/** A unique ASCII name, so that no file replaces an earlier one. */
export const newFileName = (
  { now, newId }: Host,
  subject: string,
  extension: string,
) => `sullam-${subject}-${localDay(now())}-${newId().slice(-6)}.${extension}`;

export const refuseLargerThan = (file: ReadableFile, megabytes: number) => {
  if (file.size > megabytes * MEGABYTE)
    throw new Refusal("fileTooLarge", { limit: megabytes });
};

export const readBytes = (file: ReadableFile, offset = 0, length = file.size) =>
  refusingAs("unreadable", () =>
    file.read(offset, Math.min(length, file.size - offset)),
  );

/** Reads UTF-8 a slice at a time, because a phone's native heap cannot hold a large file whole. */
export const readText = async (file: ReadableFile, onProgress?: Progress) => {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const pace = startPacing();
  let text = "";
  for (let offset = 0; offset < file.size; offset += MEGABYTE) {
    text += decoder.decode(await readBytes(file, offset, MEGABYTE), {
      stream: offset + MEGABYTE < file.size,
    });
    onProgress?.(offset / file.size);
    await pace();
  }
  return text;
};

/** Four bytes to a number, because this loop runs without a JIT. */
const asWords = (bytes: Uint8Array) => {
  const words = new Int32Array(Math.ceil(bytes.length / 4));
  new Uint8Array(words.buffer).set(bytes);
  return words;
};

const sameBytes = (a: Uint8Array, b: Uint8Array) => {
  const left = asWords(a);
  const right = asWords(b);
  for (let index = left.length - 1; index >= 0; index--)
    if (left[index] !== right[index]) return false;
  return a.length === b.length;
};

const readBack = async (written: ReadableFile, { parts }: NewFile) => {
  const pace = startPacing();
  let offset = 0;
  for (const part of parts) {
    if (!sameBytes(await written.read(offset, part.length), part))
      throw new Error("The file read back differently");
    offset += part.length;
    await pace();
  }
  if (written.size !== offset) throw new Error("The file has the wrong size");
};

/** Writes a new file, reads it back and hands it over. False when the user cancels the folder picker. */
export const deliverFile = async (
  { files }: Host,
  file: NewFile,
  destination: Destination = "share",
) => {
  const written = await (destination === "folder"
    ? files.writeToFolder(file)
    : files.writeToCache(file));
  if (!written) return false;
  await readBack(written, file);
  if (destination === "share") await files.share(written.uri, file.mimeType);
  return true;
};
