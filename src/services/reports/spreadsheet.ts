import writeXlsxFile, {
  type Cell,
} from "write-excel-file/universal-single-thread";
import type { Wording } from "../../i18n/wording";
import type { Day } from "../../types/fields";
import type { Host } from "../../types/platform";
import { refusingAs } from "../../utils/refusals";
import { deliverFile, newFileName } from "../files";

const XLSX =
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
const DATE_FORMATS = {
  iso: "yyyy-mm-dd",
  ymd: "yyyy/mm/dd",
  dmy: "dd/mm/yyyy",
  long: "yyyy/mm/dd",
};

export interface Worksheet {
  name: string;
  columns: { heading: string; width: number }[];
  /** A string is always written as text, never as a formula. */
  rows: Cell[][];
}

/** The writer counts days in UTC, which is how `Date` reads a bare day. */
export const dateCell = (day: Day | null) => (day ? new Date(day) : null);

/** Formatted as text, so that a spreadsheet keeps its leading zeros when it is typed or edited. */
export const employeeNumberCell = (number: string | null): Cell => ({
  type: String,
  value: number ?? undefined,
  format: "@",
  align: "center",
});

export const shareWorkbook = (
  host: Host,
  { rtl, dateFormat }: Wording,
  subject: string,
  sheets: Worksheet[],
) =>
  refusingAs("exportFailed", async () => {
    const workbook = writeXlsxFile(
      sheets.map(({ name, columns, rows }) => ({
        sheet: name,
        data: [
          columns.map(({ heading }): Cell => ({
            value: heading,
            fontWeight: "bold",
          })),
          ...rows,
        ],
        columns: columns.map(({ width }) => ({ width })),
        rightToLeft: rtl,
        stickyRowsCount: 1,
        dateFormat: DATE_FORMATS[dateFormat],
      })),
    );
    const parts = [new Uint8Array(await workbook.toArrayBuffer())];
    await deliverFile(host, {
      name: newFileName(host, subject, "xlsx"),
      mimeType: XLSX,
      parts,
    });
  });
