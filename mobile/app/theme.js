export const colors = {
  background: "#000000",
  card: "#111111",
  border: "#252525",
  pressed: "#1a1a1a",
  control: "#222222",
  controlPressed: "#303030",
  scrim: "rgba(0, 0, 0, 0.72)",

  accent: "#ffaa00",
  accentPressed: "#d99100",
  accentTint: "rgba(255, 170, 0, 0.1)",
  accentBorder: "rgba(255, 170, 0, 0.35)",
  onAccent: "#171000",

  text: "#f4f4f4",
  textSecondary: "#858585",
  // For secondary text on `control`, where textSecondary has a contrast under 4.5.
  textMuted: "#aaaaaa",

  error: "#ff8585",
  errorTint: "rgba(255, 133, 133, 0.12)",
  success: "#7ed9a0",
  successTint: "rgba(126, 217, 160, 0.12)",

  hintBackground: "rgba(20, 15, 2, 0.84)",
  hintText: "#ffd36a",
  noticeBackground: "#140f02",

  paper: "#ffffff",
  paperText: "#1a1a1a",
  paperTextSecondary: "#5f5f5f",
  paperHeader: "#f1f1ef",
  paperRule: "#dcdcd8",
  paperFlag: "#ffe9b8",
};

export const spacing = { xs: 4, sm: 8, md: 12, screen: 18, lg: 24 };

export const radii = { sm: 6, md: 11, card: 14, dialog: 20, pill: 999 };

export const typography = {
  display: { color: colors.text, fontSize: 24, fontWeight: "700", letterSpacing: -0.3 },
  title: { color: colors.text, fontSize: 18, fontWeight: "700" },
  label: { color: colors.text, fontSize: 15, fontWeight: "600" },
  body: { color: colors.text, fontSize: 15, lineHeight: 21 },
  secondary: { color: colors.textSecondary, fontSize: 14, lineHeight: 20 },
  caption: { color: colors.textSecondary, fontSize: 12, lineHeight: 17 },
  sectionTitle: {
    color: colors.textMuted,
    fontSize: 12,
    fontWeight: "700",
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
};

export const cardStyle = {
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderRadius: radii.card,
  borderWidth: 1,
};

export const TOUCH_TARGET_SIZE = 44;

export const FADE_DURATION_MS = 180;

/** Limit on the system's text scale in fixed bars, so that content keeps most of the screen. */
export const MAX_BAR_FONT_SCALE = 1.4;
