import { duesInOrder } from "../../engine/projection";
import type { Wording } from "../../i18n/wording";
import type { Career } from "../../types/career";
import type { Host } from "../../types/platform";
import { tidyText } from "../../utils/arabic";
import { daysBetween, shift } from "../../utils/days";
import { refusingAs } from "../../utils/refusals";
import { deliverFile, newFileName } from "../files";

/** Nominations go out two months ahead. */
const REMINDER_MONTHS = 2;
const MAX_LINE_BYTES = 75;

const escapeText = (text: string) => tidyText(text).replace(/[\\;,]/g, "\\$&");

const compact = (instant: string) => instant.replace(/[-:]|\.\d+/g, "");

/** RFC 5545 limits a line's bytes, and a fold may not split a character. */
const fold = (line: string) => {
  const encoder = new TextEncoder();
  let folded = "";
  let bytes = 0;
  for (const character of line) {
    const size = encoder.encode(character).length;
    if (bytes + size > MAX_LINE_BYTES) {
      folded += "\r\n ";
      bytes = 1;
    }
    folded += character;
    bytes += size;
  }
  return `${folded}\r\n`;
};

const calendarOf = ({ t }: Wording, career: Career, now: Date) => {
  const events = duesInOrder(career).flatMap(({ kind, date }) => {
    const summary = escapeText(`${t(`next.${kind}`)}: ${career.profile.name}`);
    return [
      "BEGIN:VEVENT",
      // The same for each export, so that a calendar moves the event and does not repeat it.
      `UID:sullam-${kind}-${escapeText(career.profile.id)}`,
      `DTSTAMP:${compact(now.toISOString())}`,
      `DTSTART;VALUE=DATE:${compact(date)}`,
      `DTEND;VALUE=DATE:${compact(shift(date, 0, 1))}`,
      `SUMMARY:${summary}`,
      `DESCRIPTION:${escapeText(t("dashboard.dueMeans"))}`,
      "TRANSP:TRANSPARENT",
      "BEGIN:VALARM",
      "ACTION:DISPLAY",
      `DESCRIPTION:${summary}`,
      `TRIGGER:-P${daysBetween(shift(date, -REMINDER_MONTHS), date)}D`,
      "END:VALARM",
      "END:VEVENT",
    ];
  });
  return [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Sullam//Due dates//EN",
    ...events,
    "END:VCALENDAR",
  ]
    .map(fold)
    .join("");
};

export const shareCalendar = (host: Host, wording: Wording, career: Career) =>
  refusingAs("exportFailed", async () => {
    const parts = [
      new TextEncoder().encode(calendarOf(wording, career, host.now())),
    ];
    await deliverFile(host, {
      name: newFileName(host, "dates", "ics"),
      mimeType: "text/calendar",
      parts,
    });
  });
