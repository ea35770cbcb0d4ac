import { fixedColors, palettes } from "../../design/palettes";

const TEXT_TOKENS = ["text", "textMuted", "accent", "success", "danger"];
const SURFACE_TOKENS = ["background", "card", "surfaceMuted", "accentSoft", "successSoft"];

/** Each pair is `[foreground, background]`. */
const TEXT_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => SURFACE_TOKENS.map((surface) => [text, surface])),
  ["text", "skyTop"],
  ["text", "skyBottom"],
  ["onAccent", "accent"],
  ["onAccent", "danger"],
  ["background", "text"],
  ["onSun", "sunTop"],
  ["onSun", "sunBottom"],
];
const OUTLINE_PAIRS = [
  ["outline", "background"],
  ["outline", "card"],
];

/** The WCAG 2 relative luminance of a "#RRGGBB" colour. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("the contrast formula gives the WCAG reference values", () => {
  expect(calculateContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(calculateContrastRatio("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

describe.each(Object.keys(palettes))("in the %s palette", (paletteName) => {
  const colors = { ...palettes[paletteName], onSun: fixedColors.foreground };

  function listPairsBelowRatio(pairs, minimumRatio) {
    return pairs.filter(
      ([foreground, background]) =>
        calculateContrastRatio(colors[foreground], colors[background]) < minimumRatio,
    );
  }

  test("text reaches 4.5:1 on each of its surfaces", () => {
    expect(listPairsBelowRatio(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test("the outline of a control reaches 3:1", () => {
    expect(listPairsBelowRatio(OUTLINE_PAIRS, 3)).toEqual([]);
  });
});
