const REGULAR = "Figtree-Regular";
const SEMI_BOLD = "Figtree-SemiBold";
const BOLD = "Figtree-Bold";
const SERIF = "Fraunces-SemiBold";

export const MAX_FONT_SCALE = 2;

export const typography = {
  hero: { fontFamily: SERIF, fontSize: 84, lineHeight: 92, letterSpacing: -2 },
  display: { fontFamily: SERIF, fontSize: 38, lineHeight: 46 },
  figure: { fontFamily: SERIF, fontSize: 26, lineHeight: 34 },
  quote: { fontFamily: SERIF, fontSize: 20, lineHeight: 28 },
  title: { fontFamily: BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  dialogTitle: { fontFamily: BOLD, fontSize: 21, lineHeight: 27 },
  counter: { fontFamily: BOLD, fontSize: 20, lineHeight: 26, fontVariant: ["tabular-nums"] },
  section: { fontFamily: BOLD, fontSize: 17, lineHeight: 23 },
  cardTitle: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  field: { fontFamily: SEMI_BOLD, fontSize: 16 },
  note: { fontFamily: REGULAR, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMI_BOLD, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 17 },
  eyebrow: {
    fontFamily: BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
  tab: { fontFamily: SEMI_BOLD, fontSize: 11, lineHeight: 14 },
};
