/** The icon and tint of each track, wherever it appears. */
export const TRACK_LOOKS = {
  increment: { icon: "trending-up-outline", tone: "info" },
  promotion: { icon: "ribbon-outline", tone: "accent" },
} as const;
