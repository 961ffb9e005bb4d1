import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { Refusal } from "../../types/refusal";
import type { Cell, Sheet } from "../../types/roster";
import { MEGABYTE } from "../files";

const MAX_UNZIPPED_MEGABYTES = 200;

/** Cells past column ZZ. The reader pads every row to the widest, so one stray cell there can cost a gigabyte. */
const FAR_CELLS = /<c r="[A-Z]{3}\d+"[^>]*?(?:\/>|>.*?<\/c>)/gs;

/** The parts that the reader needs. Sizes are added up before anything is inflated. */
export const unzipWorkbook = (bytes: Uint8Array) => {
  let size = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      size += originalSize;
      return false;
    },
  });
  if (size > MAX_UNZIPPED_MEGABYTES * MEGABYTE)
    throw new Refusal("unzippedTooLarge", { limit: MAX_UNZIPPED_MEGABYTES });
  return unzipSync(bytes, {
    filter: ({ name }) => /^xl\/.*\.(xml|rels)$/.test(name),
  });
};

const attribute = (tag: string, name: string) =>
  new RegExp(`\\b${name}="([^"]*)"`).exec(tag)?.[1];

/** For each cell style, the digits that a format such as 000000 pads a number to, or 0. */
const paddedWidths = (styles: string) => {
  const codes = new Map(
    styles
      .match(/<numFmt [^>]*>/g)
      ?.map((tag) => [
        attribute(tag, "numFmtId"),
        attribute(tag, "formatCode"),
      ]),
  );
  const cellStyles =
    /<cellXfs.*?<\/cellXfs>/s.exec(styles)?.[0].match(/<xf\b[^>]*>/g) ?? [];
  return cellStyles.map(
    (tag) =>
      /^00+$/.exec(codes.get(attribute(tag, "numFmtId")) ?? "")?.[0].length ??
      0,
  );
};

/**
 * The reader drops two things that the clerk sees: the zeros that a format puts
 * before an employee number, and errors such as #REF!, which it reads as empty.
 * Both are turned into text first.
 */
const keepWhatShows = (xml: string, widths: number[]) => {
  const withErrors = xml.replace(/ t="e"(?=[^<>]*>)/g, ' t="str"');
  if (!widths.some(Boolean)) return withErrors;
  return withErrors.replace(
    /<c (r="\w+") s="(\d+)"(?: t="n")?><v>(\d+)<\/v>/g,
    (cell, address, style, digits: string) => {
      const width = widths[Number(style)];
      return width
        ? `<c ${address} t="str"><v>${digits.padStart(width, "0")}</v>`
        : cell;
    },
  );
};

const firstRows = (xml: string, maxRows: number) => {
  let end = 0;
  for (let rows = 0; rows < maxRows; rows++) {
    const filledCell = xml.indexOf("</c>", end);
    if (filledCell < 0) return xml;
    end = xml.indexOf("</row>", filledCell) + "</row>".length;
  }
  return `${xml.slice(0, end)}</sheetData></worksheet>`;
};

/** Reads each sheet as far as its first `maxRows` filled rows. */
export const readWorkbook = async (
  parts: Unzipped,
  maxRows: number,
): Promise<(Sheet & { cut: boolean })[]> => {
  const widths = paddedWidths(
    strFromU8(parts["xl/styles.xml"] ?? new Uint8Array()),
  );
  const prepared = { ...parts };
  let cut = false;
  for (const [name, bytes] of Object.entries(parts)) {
    if (!/^xl\/worksheets\/[^/]+$/.test(name)) continue;
    const xml = strFromU8(bytes);
    const head = firstRows(xml, maxRows);
    const changed = keepWhatShows(head.replace(FAR_CELLS, ""), widths);
    cut ||= head !== xml;
    if (changed !== xml) prepared[name] = strToU8(changed);
  }
  // Stored without compression, because the reader inflates a large sheet in a Worker, which a phone lacks.
  const sheets = await readXlsxFile(zipSync(prepared, { level: 0 }));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data as Cell[][],
    cut,
  }));
};
