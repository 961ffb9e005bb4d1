import { bytesAsFile } from "../../dev/node/files";

export const fileOf = (content, name = "file") =>
  bytesAsFile(
    name,
    content instanceof Uint8Array || Buffer.isBuffer(content)
      ? new Uint8Array(content)
      : new TextEncoder().encode(
          typeof content === "string" ? content : JSON.stringify(content),
        ),
  );

/** Files in memory. Set `fault` to "write", "truncate", "flip", "share" or "cancel" to make them misbehave. */
export const memoryFiles = () => {
  const write = async ({ name, parts }) => {
    if (files.fault === "write") throw new Error("No space left on device");
    if (files.written.has(name)) throw new Error("The file exists");
    let bytes = Buffer.concat(parts);
    if (files.fault === "truncate") bytes = bytes.subarray(0, 0);
    if (files.fault === "flip") bytes[bytes.length >> 1] ^= 1;
    files.written.set(name, bytes);
    return fileOf(bytes, name);
  };
  const files = {
    fault: null,
    written: new Map(),
    shared: [],
    toPick: null,
    last: () => [...files.written.values()].at(-1),
    writeToCache: write,
    writeToFolder: async (file) =>
      files.fault === "cancel" ? null : write(file),
    share: async (uri) => {
      if (files.fault === "share") throw new Error("No app can share this");
      files.shared.push(uri);
    },
    pick: async () => files.toPick,
    clearCache: async () => files.written.clear(),
  };
  return files;
};
