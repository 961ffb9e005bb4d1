import { MAX_PROFILES } from "../types/profile";
import { Refusal, type RefusalReason } from "../types/refusal";

/** Names the cause of any error. expo-sqlite gives SQLite's message, but not its code. */
export const toRefusal = (error: unknown, fallback: RefusalReason) => {
  if (error instanceof Refusal) return error;
  const message = String(error);
  if (/database or disk is full/.test(message))
    return new Refusal("diskFull", {}, error);
  if (/image is malformed|malformed database|not a database/.test(message))
    return new Refusal("corruptDatabase", {}, error);
  return new Refusal(fallback, {}, error);
};

/** Runs `job`, and gives any failure that is not yet a refusal this reason. */
export const refusingAs = async <T>(
  reason: RefusalReason,
  job: () => T | Promise<T>,
) => {
  try {
    return await job();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(reason, {}, error);
  }
};

export const refuseTooManyProfiles = (count: number) => {
  if (count > MAX_PROFILES)
    throw new Refusal("tooManyProfiles", { limit: MAX_PROFILES });
};
