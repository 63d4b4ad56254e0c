import { buildStatementLine } from "@/dev/api/accounts";
import { themes } from "@/styles/theme";

import { CATEGORY_TILES, getLineTile, KIND_TILES } from "./tiles";

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe.each(Object.values(themes))("in the $scheme theme", ({ colors }) => {
  test("each kind has its own tint", () => {
    const tints = Object.values(KIND_TILES).map(({ tone }) => colors[tone]);

    expect(findDuplicates(tints)).toEqual([]);
  });

  test("each spending category has its own tint", () => {
    const tints = Object.values(CATEGORY_TILES).map(({ tone }) => colors[tone]);

    expect(findDuplicates(tints)).toEqual([]);
  });
});

test("no kind has both the icon and the tint of a category", () => {
  const tiles = [...Object.values(KIND_TILES), ...Object.values(CATEGORY_TILES)];

  expect(findDuplicates(tiles.map(({ icon, tone }) => `${icon} ${tone}`))).toEqual([]);
});

test.each([
  [{ kind: "havale", amount: "-1.00" }, KIND_TILES.transfer_out],
  [{ kind: "eft", amount: "-1.00" }, KIND_TILES.transfer_out],
  [{ kind: "fast", amount: "1.00" }, KIND_TILES.transfer_in],
  [{ kind: "card_purchase", category: "dining" }, CATEGORY_TILES.dining],
  [{ kind: "card_purchase", category: "other" }, CATEGORY_TILES.other],
  [{ kind: "card_purchase", category: null }, KIND_TILES.card_purchase],
  [{ kind: "qr_payment", category: "groceries" }, CATEGORY_TILES.groceries],
  [{ kind: "card_refund", category: "dining" }, KIND_TILES.card_refund],
  [{ kind: "donation", category: "other" }, KIND_TILES.donation],
] as const)("the line %j has the tile %j", (line, expectedTile) => {
  expect(getLineTile(buildStatementLine(line))).toBe(expectedTile);
});
