export type Tone =
  "accent" | "good" | "info" | "caution" | "danger" | "neutral";

export interface Palette {
  dark: boolean;
  page: string;
  card: string;
  inset: string;
  hairline: string;
  /** The edge of a control, which has to stand out more than a hairline. */
  outline: string;
  ink: string;
  inkSoft: string;
  inkOnInset: string;
  accent: string;
  /** The accent where text stands on it. */
  accentFill: string;
  onAccent: string;
  scrim: string;
  shade: string;
  tones: Record<Tone, { wash: string; ink: string }>;
}

export const PALETTES: Record<"light" | "dark", Palette> = {
  light: {
    dark: false,
    page: "#fafafa",
    card: "#ffffff",
    inset: "#f4f4f5",
    hairline: "#ececec",
    outline: "#8b95a7",
    ink: "#0f172a",
    inkSoft: "#64748b",
    inkOnInset: "#475569",
    accent: "#6366f1",
    accentFill: "#4f46e5",
    onAccent: "#ffffff",
    scrim: "rgba(15, 23, 42, 0.4)",
    shade: "rgba(15, 23, 42, 0.08)",
    tones: {
      accent: { wash: "#eef0ff", ink: "#4f46e5" },
      good: { wash: "#ecfdf5", ink: "#047857" },
      info: { wash: "#eff6ff", ink: "#1d4ed8" },
      caution: { wash: "#fffbeb", ink: "#b45309" },
      danger: { wash: "#fef2f2", ink: "#b91c1c" },
      neutral: { wash: "#f4f4f5", ink: "#475569" },
    },
  },
  dark: {
    dark: true,
    page: "#0b0d12",
    card: "#15171f",
    inset: "#1c1f29",
    hairline: "#23262f",
    outline: "#5d6880",
    ink: "#f1f5f9",
    inkSoft: "#94a3b8",
    inkOnInset: "#94a3b8",
    accent: "#818cf8",
    accentFill: "#818cf8",
    onAccent: "#0b0d12",
    scrim: "rgba(0, 0, 0, 0.6)",
    shade: "rgba(0, 0, 0, 0.4)",
    tones: {
      accent: { wash: "#1e1f3a", ink: "#a5b4fc" },
      good: { wash: "rgba(16, 185, 129, 0.12)", ink: "#6ee7b7" },
      info: { wash: "rgba(59, 130, 246, 0.14)", ink: "#93c5fd" },
      caution: { wash: "rgba(245, 158, 11, 0.14)", ink: "#fcd34d" },
      danger: { wash: "rgba(220, 38, 38, 0.14)", ink: "#fca5a5" },
      neutral: { wash: "#1c1f29", ink: "#94a3b8" },
    },
  },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export const RADIUS = {
  sm: 8,
  md: 12,
  lg: 16,
  tile: 18,
  card: 20,
  pill: 999,
} as const;
export const TOUCH_TARGET = 44;
/** Keeps lines readable on a tablet. */
export const COLUMN = {
  width: "100%",
  maxWidth: 680,
  alignSelf: "center",
} as const;

/** Arabic needs a family for each weight. */
export const FONT = {
  regular: "IBMPlexSansArabic_400Regular",
  bold: "IBMPlexSansArabic_600SemiBold",
} as const;

const face = (fontSize: number, fontFamily: string) => ({
  fontSize,
  fontFamily,
  lineHeight: Math.ceil(fontSize * 1.6),
});

export const TYPE = {
  display: face(28, FONT.bold),
  title: face(26, FONT.bold),
  figure: face(22, FONT.bold),
  heading: face(18, FONT.bold),
  strong: face(16, FONT.bold),
  lead: face(16, FONT.regular),
  label: face(14, FONT.bold),
  body: face(14, FONT.regular),
  tag: face(13, FONT.bold),
  small: face(13, FONT.regular),
  caption: face(11, FONT.bold),
};
