import type { Wording } from "../../i18n/wording";
import { PALETTES } from "../../theme/tokens";
import type { Host, PrintFonts } from "../../types/platform";
import { refusingAs } from "../../utils/refusals";
import { newFileName } from "../files";
import { type Html, markup } from "./html";

export interface Report {
  /** The ASCII word in the name of its PDF. */
  subject: string;
  title: string;
  body: Html;
}

export type PrintTarget = "printer" | "pdf";

const { ink, inkOnInset, inset, outline } = PALETTES.light;

/** A self-contained A4 page: its fonts are inside it, and it may load nothing else. */
const pageOf = (
  { title, body }: Report,
  { language, rtl }: Wording,
  fonts: PrintFonts,
) =>
  markup`<!DOCTYPE html>
<html lang="${language}" dir="${rtl ? "rtl" : "ltr"}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<title>${title}</title>
<style>
  @font-face { font-family: Plex; src: url(data:font/ttf;base64,${fonts.regular}); }
  @font-face { font-family: Plex; font-weight: bold; src: url(data:font/ttf;base64,${fonts.bold}); }
  @page { size: A4; margin: 14mm; }
  body { margin: 0 1px; font: 10pt/1.6 Plex, sans-serif; color: ${ink}; }
  h1 { margin: 0; font-size: 17pt; text-align: center; }
  h2 { margin: 14pt 0 4pt; font-size: 12pt; break-after: avoid; }
  p { margin: 4pt 0; white-space: pre-line; }
  table { width: 100%; margin-top: 6pt; border-collapse: collapse; font-size: 9pt; }
  thead { display: table-header-group; }
  tr { break-inside: avoid; }
  th, td { padding: 2pt 4pt; border: 0.5pt solid ${outline}; text-align: start; overflow-wrap: break-word; }
  th { background: ${inset}; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  .unbroken { white-space: nowrap; }
  .centred { text-align: center; }
  .aside { color: ${inkOnInset}; font-size: 9pt; }
  .facts { display: grid; grid-template-columns: 1fr 1fr; column-gap: 16pt; margin-top: 8pt; }
  .signatures { display: flex; gap: 28pt; margin-top: 56pt; break-inside: avoid; }
  .signatures div { flex: 1; border-top: 0.5pt solid ${ink}; text-align: center; }
</style>
</head>
<body><h1>${title}</h1>${body}</body>
</html>`.text;

export const printReport = (
  host: Host,
  wording: Wording,
  report: Report,
  target: PrintTarget,
) =>
  refusingAs("printFailed", async () => {
    const page = pageOf(report, wording, await host.printer.fonts());
    if (target === "printer") await host.printer.print(page);
    else
      await host.printer.sharePdf(
        page,
        newFileName(host, report.subject, "pdf"),
      );
  });
