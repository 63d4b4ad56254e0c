import { CATEGORY_TILES } from "./categories";

test("each spending category has its own tint", () => {
  const tones = Object.values(CATEGORY_TILES).map(({ tone }) => tone);

  expect(tones).toEqual([...new Set(tones)]);
});
