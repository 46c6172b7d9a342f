import { colors, gradients, moodColors, spherePalettes } from "@/design-system/tokens";
import { sumNumbers } from "@/lib/math/sum-numbers";

const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255);
}

function blendColor(hexColor: string, opacity: number, background: number[]): number[] {
  return parseChannels(hexColor).map(
    (channel, index) => channel * opacity + Number(background[index]) * (1 - opacity),
  );
}

/** The relative luminance that WCAG 2 defines. */
function calculateLuminance(channels: number[]): number {
  const linearChannels = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return sumNumbers(
    linearChannels.map((channel, index) => channel * Number(LUMINANCE_WEIGHTS[index])),
  );
}

function calculateContrastRatio(lighter: number[], darker: number[]): number {
  return (calculateLuminance(lighter) + 0.05) / (calculateLuminance(darker) + 0.05);
}

const brightestCanvas = blendColor(colors.violetGlow, 0.27, parseChannels(colors.canvas));
const DARK_SURFACES = [
  brightestCanvas,
  blendColor(colors.accent, 0.1, brightestCanvas),
  blendColor(colors.accent, 0.15, parseChannels(colors.card)),
  ...[colors.card, colors.crisisCard, colors.canvasDim, ...gradients.violetCard].map(parseChannels),
];

it.each(["strong", "regular", "muted", "accent", "cyan", "premium", "destructive"] as const)(
  "gives %s text 4.5:1 on every dark surface",
  (colorName) => {
    const ratios = DARK_SURFACES.map((surface) =>
      calculateContrastRatio(parseChannels(colors[colorName]), surface),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);

it.each([...gradients.blueCard, ...gradients.plumCard])(
  "gives regular text 4.5:1 on the anchor tile color %s",
  (tileColor) => {
    expect(
      calculateContrastRatio(parseChannels(colors.regular), parseChannels(tileColor)),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);

it.each([
  colors.accent,
  colors.strong,
  ...gradients.primary,
  ...gradients.sos,
  spherePalettes.violet.middle,
  spherePalettes.sos.middle,
  ...Object.values(moodColors),
])("gives inverse text 4.5:1 on the light fill %s", (fillColor) => {
  expect(
    calculateContrastRatio(parseChannels(fillColor), parseChannels(colors.inverse)),
  ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
