import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Files, NewFile, ReadableFile } from "../types/platform";
import { chunked, isObject } from "../utils/collections";
import { createQueue } from "../utils/pacing";

const OUTBOX = "Outbox";
/** Ours, and the folders where expo-document-picker and expo-print leave copies. */
const CACHE_FOLDERS = [OUTBOX, "DocumentPicker", "Print"];

/** Expo reports a cancelled dialog as an error with one of these codes. */
export const nullIfCancelled =
  (...codes: string[]) =>
  (error: unknown) => {
    if (isObject(error) && codes.includes(String(error.code))) return null;
    throw error;
  };

/** About 20 MB of a backup: most files take one write, and none strains Android's heap. */
const PARTS_PER_WRITE = 40;

const joined = (parts: Uint8Array[]) => {
  const bytes = new Uint8Array(
    parts.reduce((size, part) => size + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
};

export const toReadable = (file: File, name = file.name): ReadableFile => ({
  name,
  uri: file.uri,
  size: file.size,
  read: async (offset, length) => {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
});

/** `createFile`, because `File.create` throws inside a folder that the user picked on Android. */
const writeInto = (folder: Directory, { name, mimeType, parts }: NewFile) => {
  const file = folder.createFile(name, mimeType);
  try {
    // Not through a handle: in a picked folder, Android can collect its descriptor in mid-write.
    chunked(parts, PARTS_PER_WRITE).forEach((block, index) =>
      file.write(joined(block), { append: index > 0 }),
    );
  } catch (error) {
    // Half a backup must not be left looking like a whole one.
    file.delete();
    throw error;
  }
  return toReadable(file, name);
};

const openOutbox = () => {
  const outbox = new Directory(Paths.cache, OUTBOX);
  outbox.create({ idempotent: true });
  return outbox;
};

// Android throws if a second sheet is asked for while one is open.
const oneSheetAtATime = createQueue();

export const phoneFiles: Files = {
  writeToCache: async (file) => writeInto(openOutbox(), file),
  writeToFolder: async (file) => {
    const folder = await Directory.pickDirectoryAsync().catch(
      nullIfCancelled("ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"),
    );
    return folder && writeInto(folder, file);
  },
  share: (uri, mimeType) =>
    oneSheetAtATime(() => shareAsync(uri, { mimeType })),
  pick: async () => {
    // Any type, because a file that came through a messenger has lost its own.
    const { assets } = await getDocumentAsync({
      type: "*/*",
      copyToCacheDirectory: true,
    });
    return assets?.[0]
      ? toReadable(new File(assets[0].uri), assets[0].name)
      : null;
  },
  clearCache: async () => {
    for (const name of CACHE_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
