import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { FONT_FILES } from "../theme/fontFiles";
import { FONT } from "../theme/tokens";
import type { Printer } from "../types/platform";
import { nullIfCancelled, phoneFiles } from "./files";

/** In points. iOS ignores the page's own CSS margins and takes these. */
const A4 = {
  width: 595,
  height: 842,
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
};

const readFont = async (asset: number) => {
  // For a bundled asset this is a local copy, not a download.
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri ?? uri).base64();
};

const renderPdf = async (html: string) =>
  new File((await printToFileAsync({ html, ...A4 })).uri);

export const phonePrinter: Printer = {
  fonts: async () => ({
    regular: await readFont(FONT_FILES[FONT.regular]),
    bold: await readFont(FONT_FILES[FONT.bold]),
  }),
  // Through a PDF, because Android ignores the paper size when it prints HTML directly.
  print: async (html) => {
    await printAsync({ uri: (await renderPdf(html)).uri }).catch(
      nullIfCancelled("ERR_PRINT_INCOMPLETE"),
    );
  },
  sharePdf: async (html, name) => {
    const pdf = await renderPdf(html);
    pdf.rename(name);
    await phoneFiles.share(pdf.uri, "application/pdf");
  },
};
