import { z } from "zod";

export type FaultCode =
  | "required"
  | "date"
  | "range"
  | "tooLong"
  | "invalid"
  | "future"
  | "beforeAppointment"
  | "afterRecord"
  | "birthDate"
  | "endBeforeStart"
  | "datesOrDuration"
  | "emptyDuration"
  | "countsFrom"
  | "duplicateYear"
  | "notForward"
  | "incrementChangesGrade"
  | "beforeBaseline"
  | "notANumber"
  | "garbled"
  | "yearOnly"
  | "shortYear"
  | "ambiguousDate"
  | "letterKind"
  | "repeatedNumber"
  | "repeatedPerson"
  | "ambiguousPerson"
  | "otherPerson"
  | "otherNumber"
  | "unknownPerson";

/** A validation message: a code and its limits, which the screen translates. */
export const fault = (code: FaultCode, ...limits: number[]) =>
  [code, ...limits].join(" ");

/** Marks one field as wrong from inside a schema's refinement. */
export const flag = (
  context: z.RefinementCtx,
  field: string,
  code: FaultCode,
  ...limits: number[]
) =>
  context.addIssue({
    code: "custom",
    path: [field],
    message: fault(code, ...limits),
  });

const requiredOr = (message: string) => ({
  error: (issue: { input?: unknown }) =>
    issue.input == null ? fault("required") : message,
});

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2199;

export const daySchema = z.iso
  .date(requiredOr(fault("date")))
  .regex(/^(19|2[01])/, fault("date"))
  .brand<"Day">();

/** A calendar day as `YYYY-MM-DD`, so that days compare as strings. */
export type Day = z.infer<typeof daySchema>;

export type DateOrder = "dayFirst" | "monthFirst";

export const instantSchema = z.iso.datetime({
  offset: true,
  local: true,
  ...requiredOr(fault("date")),
});

export const idSchema = z.string(requiredOr(fault("invalid"))).min(1);

export const wholeNumber = (min: number, max: number) =>
  z
    .int(requiredOr(fault("range", min, max)))
    .min(min)
    .max(max);

export const text = (max: number) =>
  z.string(requiredOr(fault("invalid"))).max(max, fault("tooLong", max));

export const choice = <const T extends readonly string[]>(values: T) =>
  z.enum(values, requiredOr(fault("invalid")));

/** Absent and null both read as null. */
export const optional = <T extends z.ZodType>(schema: T) =>
  schema.nullable().default(null);

/** Absent and null both read as `fallback`. */
export const orElse = <T>(schema: z.ZodType<T>, fallback: NoInfer<T>) =>
  schema.nullish().transform((value) => value ?? fallback);

export const nameSchema = text(80).regex(/\S/, fault("required"));
export const freeText = text(500);
