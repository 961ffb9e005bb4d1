import { z } from "zod";
import {
  choice,
  idSchema,
  instantSchema,
  optional,
  orElse,
  text,
} from "./fields";

export const LANGUAGE_CHOICES = ["device", "ar", "en"] as const;
export const DATE_FORMATS = ["iso", "ymd", "dmy", "long"] as const;
export const THEME_CHOICES = ["system", "light", "dark"] as const;

export const MAX_OPENING_LENGTH = 2_000;

export type Language = "ar" | "en";
export type DateFormat = (typeof DATE_FORMATS)[number];

/** The settings that are needed before the database opens. */
export const preferencesSchema = z.object({
  language: orElse(choice(LANGUAGE_CHOICES), "device"),
  dateFormat: orElse(choice(DATE_FORMATS), "iso"),
});

export const settingsSchema = preferencesSchema.extend({
  theme: orElse(choice(THEME_CHOICES), "system"),
  activeProfileId: optional(idSchema),
  lastBackupAt: optional(instantSchema),
  orderOpening: optional(text(MAX_OPENING_LENGTH)),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});
