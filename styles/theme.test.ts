import { lightPalette } from "./palette";
import { getTileTint, getTint, themes, type Tone } from "./theme";

const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const TONES = [
  ...["primary", "positive", "negative", "warning", "info", "textMuted"],
  ...Object.keys(lightPalette),
] as Tone[];

/** Returns the channels of `#RRGGBB` or `#RRGGBBAA`, from 0 to 1. */
function parseColor(color: string): number[] {
  return color.match(/\w\w/g)!.map((channel) => parseInt(channel, 16) / 255);
}

function blendColors([red, green, blue, alpha]: number[], backdrop: number[]): number[] {
  return [red, green, blue].map((value, index) => value * alpha + backdrop[index] * (1 - alpha));
}

/** Returns the relative luminance that WCAG 2 defines. */
function getLuminance(channels: number[]): number {
  return channels
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);
}

function getContrastRatio(first: number[], second: number[]): number {
  const luminances = [first, second].map((channels) => getLuminance(channels) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.values(themes))("in the $scheme theme", ({ colors, scheme }) => {
  function findLowContrastTones(getBackdrop: (tone: Tone) => number[]): Tone[] {
    return TONES.filter(
      (tone) => getContrastRatio(parseColor(colors[tone]), getBackdrop(tone)) < MIN_CONTRAST_RATIO,
    );
  }

  test.each(["surface", "background"] as const)("each tone holds 4.5:1 on %s", (name) => {
    expect(findLowContrastTones(() => parseColor(colors[name]))).toEqual([]);
  });

  test.each(["surface", "background"] as const)(
    "each tone holds 4.5:1 on its own tint over %s",
    (name) => {
      const blendTint = (tone: Tone) =>
        blendColors(parseColor(getTint(colors[tone])), parseColor(colors[name]));

      expect(findLowContrastTones(blendTint)).toEqual([]);
    },
  );

  test("each tone holds 4.5:1 on its icon tile", () => {
    const blendTile = (tone: Tone) =>
      blendColors(parseColor(getTileTint(tone, scheme)), parseColor(colors.surface));

    expect(findLowContrastTones(blendTile)).toEqual([]);
  });
});
