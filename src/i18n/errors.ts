import type { List } from "../types/career";
import type { FaultCode } from "../types/fields";
import type { Refusal } from "../types/refusal";
import type { RosterField } from "../types/roster";
import { MESSAGES } from "./translator";
import type { Wording } from "./wording";

const isFaultCode = (code: string): code is FaultCode =>
  code in MESSAGES.en.faults;

/** Translates a validation message. Any of zod's own reads as "not allowed". */
export const describeFault = ({ t }: Wording, message: string): string => {
  const [code = "", first, second] = message.split(" ");
  return t(`faults.${isFaultCode(code) ? code : "invalid"}`, { first, second });
};

export const describeRefusal = (
  wording: Wording,
  { reason, details }: Refusal,
): string => {
  const { t, own } = wording;
  const { list, label, field, fault, fields } = details;
  return t(`refusals.${reason}`, {
    replace: {
      ...details,
      list: list && t(`lists.${list as List}`),
      label: label && own(String(label)),
      field: own(String(field || "—")),
      fault: fault && describeFault(wording, String(fault)),
      fields:
        fields &&
        wording.list(
          String(fields)
            .split(" ")
            .map((name) => t(`columns.${name as RosterField}`)),
        ),
    },
  });
};
