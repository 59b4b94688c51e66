import { COLORS } from "./colors";

const MIN_TEXT_CONTRAST = 4.5;

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const [lower, higher] = [firstColor, secondColor].map(computeLuminance).sort((a, b) => a - b);
  return (higher + 0.05) / (lower + 0.05);
}

const SURFACES = ["background", "backgroundBar", "backgroundOverlay", "backgroundElevated"];
const BACKGROUNDS_BY_TEXT_TOKEN = {
  foregroundHigh: [...SURFACES, "backgroundControl"],
  foregroundMedium: [...SURFACES, "backgroundControl"],
  foregroundLow: [...SURFACES, "backgroundControl"],
  primary: ["background", "backgroundBar"],
  background: ["primary"],
  success: [...SURFACES, "successBackground"],
  warning: [...SURFACES, "warningBackground"],
  error: [...SURFACES, "errorBackground"],
};

describe.each(["dark", "light"])("%s scheme", (scheme) => {
  test.each(Object.entries(BACKGROUNDS_BY_TEXT_TOKEN))("%s text has WCAG AA contrast", (textToken, backgrounds) => {
    const colors = COLORS[scheme];
    const failures = backgrounds.filter(
      (token) => computeContrast(colors[textToken], colors[token]) < MIN_TEXT_CONTRAST,
    );
    expect(failures).toEqual([]);
  });
});
