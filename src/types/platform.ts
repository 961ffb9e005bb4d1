import type { ComponentType, ReactNode } from "react";
import type { Day } from "./fields";
import type { Language } from "./settings";

export type SqlValue = string | number | null;

/** The part of an expo-sqlite database that the app calls. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<T>(sql: string, params: SqlValue[]): Promise<T[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<SqlConnection>;
  /** Deletes the file. Its connection must be closed. */
  remove(): Promise<void>;
  /** The file as it is, for when SQLite cannot read it. */
  raw(): Promise<ReadableFile>;
}

export interface ReadableFile {
  name: string;
  uri: string;
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface NewFile {
  name: string;
  mimeType: string;
  parts: Uint8Array[];
}

export interface Files {
  /** Writes a file of the app's own, which lasts until the cache is cleared. */
  writeToCache(file: NewFile): Promise<ReadableFile>;
  /** Asks for a folder and writes there. Null when the user cancels. */
  writeToFolder(file: NewFile): Promise<ReadableFile | null>;
  /** Opens the save/share sheet. Cancelling looks the same as sharing. */
  share(uri: string, mimeType: string): Promise<void>;
  /** Null when the user cancels. */
  pick(): Promise<ReadableFile | null>;
  clearCache(): Promise<void>;
}

/** The two font files of a printed page, in base64. */
export interface PrintFonts {
  regular: string;
  bold: string;
}

export interface Printer {
  fonts(): Promise<PrintFonts>;
  print(html: string): Promise<void>;
  sharePdf(html: string, name: string): Promise<void>;
}

export interface Locale {
  /** The device's language codes, preferred first. */
  deviceLanguages(): string[];
  /** Lays the app out in this direction, calling `beforeReload` if that takes a restart. */
  applyDirection(
    rtl: boolean,
    beforeReload: () => Promise<void>,
  ): Promise<void>;
  Root: ComponentType<{ language: Language; children: ReactNode }>;
}

export interface PreferenceCache {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface DayPickerProps {
  value: Day;
  language: Language;
  dark: boolean;
  onPick(day: Day): void;
  onDismiss(): void;
}

export interface DayPicker {
  /** A dialog shows itself; an inline calendar is put in a sheet. */
  presentation: "dialog" | "inline";
  View: ComponentType<DayPickerProps>;
}

/** What services need from the machine they run on. */
export interface Host {
  database: DatabaseFile;
  files: Files;
  printer: Printer;
  appVersion: string;
  newId: () => string;
  now: () => Date;
}

/** Everything that an entry point hands to the app. */
export interface AppPlatform extends Host {
  locale: Locale;
  preferences: PreferenceCache;
  haptics: { confirm(): void; remove(): void };
  dayPicker: DayPicker;
  hideSplash(): void;
}
