import { buildStatementLine } from "@/dev/api/accounts";

import { getLineTile } from "./StatementRow";

test.each([
  [{ kind: "fast", amount: "-1.00" }, "arrow-up-outline"],
  [{ kind: "fast", amount: "1.00" }, "arrow-down-outline"],
  [{ kind: "card_purchase", category: "dining" }, "restaurant-outline"],
  [{ kind: "card_purchase", category: "other" }, "cart-outline"],
  [{ kind: "card_refund", category: "dining" }, "arrow-undo-outline"],
])("the line %j has the icon %s", (line, expectedIcon) => {
  expect(getLineTile(buildStatementLine(line)).icon).toBe(expectedIcon);
});
