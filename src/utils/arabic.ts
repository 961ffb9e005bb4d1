const EASTERN_DIGITS = /[٠-٩۰-۹]/g;
// Control characters and direction marks. Joiners stay: they are part of words and emoji.
const INVISIBLE =
  /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// After NFKD a hamza or madda on a letter is one of these marks too.
const MARKS = /[\u0300-\u036f\u064b-\u065f\u0670]|[\u0640\u200c]|\u200d/g;
const VARIANTS: Record<string, string> = {
  ٱ: "ا",
  ة: "ه",
  ى: "ي",
  ی: "ي",
  ک: "ك",
  ء: "",
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(VARIANTS).join("")}]`, "g");

/** Both Eastern digit ranges start at a multiple of 16. */
export const westernDigits = (text: string) =>
  text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));

/** Drops direction marks and spare white space. */
export const tidyText = (text: string) =>
  text.replace(INVISIBLE, "").replace(/\s+/g, " ").trim();

/**
 * One spelling for all the ways in which people type the same words.
 * Profiles store this for search, so changing it needs a migration.
 */
export const foldText = (text: string) =>
  westernDigits(tidyText(text.normalize("NFKD").replace(MARKS, "")))
    .toLowerCase()
    .replace(VARIANT_LETTERS, (letter) => VARIANTS[letter] ?? letter);

/** As `foldText`, with compound names such as عبد الله and نور الدين as one word. */
export const foldName = (name: string) =>
  foldText(name).replace(/(عبد|ابو) | (الدين|الله)/g, "$1$2");

/** A whole number in either digit style ("7", "٠٧", "7.0", "170,000"), else NaN. */
export const parseWholeNumber = (text: string) => {
  const match = /^(-?\d+|\d{1,3}(?:[,٬، ]\d{3})+)(?:[.,٫]00?)?$/.exec(
    westernDigits(tidyText(text)),
  );
  return match?.[1] ? Number(match[1].replace(/[^\d-]/g, "")) : NaN;
};

/** Keeps a date or a signed number in order inside Arabic text. */
export const leftToRight = (text: string) => `\u2066${text}\u2069`;

/** Lets a user's text keep its own direction inside a sentence. */
export const isolated = (text: string) => `\u2068${text}\u2069`;

export const initialsOf = (name: string) =>
  tidyText(name)
    .split(" ", 2)
    .map((word) => Array.from(word)[0])
    // The non-joiner stops two Arabic initials from reading as a word.
    .join("\u200c")
    .toUpperCase();
