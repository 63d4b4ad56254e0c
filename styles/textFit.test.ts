import { getFittingFontScale } from "./textFit";

const FONT_SIZE = 15;
const LINE_WIDTH = 210;

test("short words allow the maximum font scale", () => {
  expect(getFittingFontScale("Para gönder ve al, her gün", FONT_SIZE, LINE_WIDTH)).toBe(2);
});

test("a twelve-digit amount grows only until it fills the line", () => {
  // In Inter SemiBold at 15 points, this amount is about 163 points wide.
  const scale = getFittingFontScale("₺999.999.999.999,99", FONT_SIZE, LINE_WIDTH);

  expect(scale).toBeGreaterThan(1.2);
  expect(scale * 163).toBeLessThanOrEqual(LINE_WIDTH);
});

test("a no-break space joins two words", () => {
  const separate = getFittingFontScale("999.999.999,99 gr", FONT_SIZE, LINE_WIDTH);

  expect(getFittingFontScale("999.999.999,99\u00a0gr", FONT_SIZE, LINE_WIDTH)).toBeLessThan(
    separate,
  );
});

test("a word wider than the line keeps its normal size", () => {
  expect(getFittingFontScale("W".repeat(40), FONT_SIZE, LINE_WIDTH)).toBe(1);
});

test("empty text allows the maximum font scale", () => {
  expect(getFittingFontScale("", FONT_SIZE, LINE_WIDTH)).toBe(2);
});
