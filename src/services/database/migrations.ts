export interface Migration {
  sql: string;
  /** Makes the same change to a backup file of the version before, in place. */
  upgradeBackup?: (file: Record<string, unknown>) => void;
}

// Tables and columns carry the names of a backup's lists and fields. A column's
// declared type says how it is encoded: see tables.ts.
const VERSION_1 = `
CREATE TABLE ruleSets (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  builtIn BOOLEAN NOT NULL,
  incrementMonths INTEGER NOT NULL CHECK (incrementMonths >= 1),
  gradeYears JSON_TEXT NOT NULL,
  maxStep JSON_TEXT NOT NULL,
  ratingDelayMonths JSON_TEXT NOT NULL,
  capMode TEXT NOT NULL CHECK (capMode IN ('none', 'fixedDate', 'monthsAfterBaseline')),
  capDate TEXT CHECK (capMode <> 'fixedDate' OR capDate IS NOT NULL),
  capMonths INTEGER CHECK (capMode <> 'monthsAfterBaseline' OR capMonths IS NOT NULL),
  promotionRestartsIncrement BOOLEAN NOT NULL,
  laterEventsWait BOOLEAN NOT NULL,
  retirementAge INTEGER NOT NULL,
  salaries JSON_TEXT NOT NULL,
  instructions TEXT NOT NULL
);

CREATE TABLE profiles (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  jobTitle TEXT NOT NULL,
  employer TEXT,
  employeeNumber TEXT,
  birthDate TEXT,
  appointmentDate TEXT NOT NULL,
  startGrade INTEGER NOT NULL CHECK (startGrade BETWEEN 1 AND 10),
  startStep INTEGER NOT NULL CHECK (startStep BETWEEN 1 AND 11),
  currentGrade INTEGER NOT NULL CHECK (currentGrade BETWEEN 1 AND 10),
  currentStep INTEGER NOT NULL CHECK (currentStep >= 1),
  lastIncrementDate TEXT,
  lastPromotionDate TEXT,
  gradeYearsOverride INTEGER CHECK (gradeYearsOverride >= 1),
  ruleSetId TEXT NOT NULL REFERENCES ruleSets (id),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  searchKey DERIVED_TEXT NOT NULL
);
CREATE INDEX profilesByName ON profiles (searchKey, id);
CREATE INDEX profilesByRuleSet ON profiles (ruleSetId);

CREATE TABLE servicePeriods (
  id TEXT PRIMARY KEY NOT NULL,
  profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  type TEXT NOT NULL,
  startDate TEXT,
  endDate TEXT CHECK (endDate >= startDate),
  years INTEGER NOT NULL CHECK (years >= 0),
  months INTEGER NOT NULL CHECK (months >= 0),
  days INTEGER NOT NULL CHECK (days >= 0),
  appliesTo TEXT NOT NULL CHECK (appliesTo = 'increment' OR appliesTo = 'promotion' OR appliesTo = 'both'),
  effect TEXT NOT NULL CHECK (effect = 'add' OR effect = 'subtract' OR effect = 'none'),
  countsFrom TEXT,
  usedForIncrementOn TEXT,
  usedForPromotionOn TEXT,
  legalRef TEXT,
  note TEXT,
  CHECK ((startDate IS NULL) = (endDate IS NULL)),
  CHECK (startDate IS NULL OR years + months + days = 0)
);
CREATE INDEX servicePeriodsByProfile ON servicePeriods (profileId);

CREATE TABLE ratings (
  id TEXT PRIMARY KEY NOT NULL,
  profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  year INTEGER NOT NULL,
  value TEXT NOT NULL,
  usedForIncrementOn TEXT,
  note TEXT,
  UNIQUE (profileId, year)
);

CREATE TABLE promotions (
  id TEXT PRIMARY KEY NOT NULL,
  profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('increment', 'promotion')),
  fromGrade INTEGER NOT NULL,
  fromStep INTEGER NOT NULL,
  toGrade INTEGER NOT NULL,
  toStep INTEGER NOT NULL,
  orderRef TEXT,
  orderDate TEXT,
  note TEXT,
  undo JSON_TEXT,
  CHECK (toGrade < fromGrade OR (toGrade = fromGrade AND toStep > fromStep))
);
CREATE INDEX promotionsByProfile ON promotions (profileId);

CREATE TABLE letters (
  id TEXT PRIMARY KEY NOT NULL,
  profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  kind TEXT NOT NULL,
  months INTEGER NOT NULL CHECK (months >= 0),
  annulled BOOLEAN NOT NULL,
  orderRef TEXT,
  note TEXT
);
CREATE INDEX lettersByProfile ON letters (profileId);

CREATE TABLE settings (
  language TEXT NOT NULL DEFAULT 'device',
  dateFormat TEXT NOT NULL DEFAULT 'iso',
  theme TEXT NOT NULL DEFAULT 'system',
  activeProfileId TEXT REFERENCES profiles (id) ON DELETE SET NULL,
  lastBackupAt TEXT,
  orderOpening TEXT,
  schemaVersion INTEGER NOT NULL DEFAULT 1
);
INSERT INTO settings DEFAULT VALUES;
`;

/** Append only: a released entry never changes. Entry n makes version n + 1. */
export const MIGRATIONS: Migration[] = [{ sql: VERSION_1 }];
