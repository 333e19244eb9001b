// The design tokens: colours, spacing, sizes, type and timing.

/** Those with `room` in their name are for the dark camera and player screens. */
export const colors = {
  page: "#ECFEFF",
  card: "#FFFFFF",
  outline: "#A5F3FC",
  field: "#E8F1F6",
  scrim: "rgba(10, 32, 41, 0.55)",
  clear: "transparent",

  text: "#164E63",
  secondText: "#35606F",
  quietText: "#46707F",

  accent: "#0891B2",
  tint: "#D7F5FA",
  bright: "#22D3EE",
  /** Filled buttons and links: white on `accent` is only 3.7:1. */
  action: "#0E7490",
  onAction: "#FFFFFF",

  good: "#047857",
  caution: "#B45309",
  danger: "#DC2626",

  /** The chart's second line, and its dots when they are crowded. */
  splitLine: "#D97706",
  splitFaint: "#FBBF24",

  room: "#0A2029",
  viewfinder: "#081820",
  onRoom: "#FFFFFF",
  onRoomQuiet: "#B4C8CF",
  roomControl: "rgba(255, 255, 255, 0.12)",
  roomDanger: "#F87171",
  /** Dark enough for AA text over a white wall. */
  pill: "rgba(0, 0, 0, 0.82)",

  legLine: "#22D3EE",
  lineEdge: "rgba(8, 24, 32, 0.85)",
  arc: "#FDE047",
  arcFill: "rgba(253, 224, 71, 0.25)",
  greyLine: "#A3ADB2",
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 } as const;

export const radii = { field: 12, button: 14, card: 16, round: 999 } as const;

export const sizes = {
  touch: 44,
  button: 52,
  tabBar: 68,
  shutter: 76,
  icon: 22,
  /** Keeps lines and cards readable on tablets and in landscape. */
  column: 640,
} as const;

/** Each family is a file in `assets/fonts`, named by its PostScript name. */
export const fonts = {
  display: "Lexend-SemiBold",
  regular: "SourceSans3-Regular",
  semibold: "SourceSans3-SemiBold",
  /** Its digits are all one width, so a live reading does not wobble. */
  bold: "SourceSans3-Bold",
} as const;

export const typeScale = {
  title: { face: "display", fontSize: 26, lineHeight: 34 },
  heading: { face: "display", fontSize: 18, lineHeight: 24 },
  button: { face: "display", fontSize: 15, lineHeight: 20 },
  figure: { face: "bold", fontSize: 56, lineHeight: 64 },
  strong: { face: "semibold", fontSize: 16, lineHeight: 22 },
  body: { face: "regular", fontSize: 16, lineHeight: 22 },
  label: { face: "semibold", fontSize: 14, lineHeight: 18 },
  caption: { face: "regular", fontSize: 14, lineHeight: 18 },
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const timing = {
  /** The longest gap between the two taps of a double tap. */
  doubleTapMs: 500,
  /** Nobody sees a new control and aims at it sooner than this. */
  reactionMs: 250,
} as const;
