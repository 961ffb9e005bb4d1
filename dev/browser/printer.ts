import { Asset } from "expo-asset";
import { FONT_FILES } from "../../src/theme/fontFiles";
import { FONT } from "../../src/theme/tokens";
import type { Printer } from "../../src/types/platform";

const readFont = async (asset: number) => {
  const bytes = new Uint8Array(
    await (await fetch(Asset.fromModule(asset).uri)).arrayBuffer(),
  );
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
};

/** The browser's print dialog, which can also save a PDF. The frame stays until the next print. */
const print = async (html: string) => {
  document.getElementById("printed")?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: "printed",
    srcdoc: html,
  });
  frame.style.cssText = "position: fixed; visibility: hidden";
  await new Promise(
    (resolve) => (document.body.appendChild(frame).onload = resolve),
  );
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
};

export const browserPrinter: Printer = {
  fonts: async () => ({
    regular: await readFont(FONT_FILES[FONT.regular]),
    bold: await readFont(FONT_FILES[FONT.bold]),
  }),
  print,
  sharePdf: print,
};
