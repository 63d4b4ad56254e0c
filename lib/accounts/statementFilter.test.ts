import { buildStatementLine } from "@/dev/api/accounts";

import { findReceiptScreen } from "./receipts";
import { findRangeError, getDayRange } from "./statementFilter";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["2027-01-31T20:59:59Z", { from: "2026-12-31", to: "2027-01-31" }],
  ["2027-01-31T21:00:00Z", { from: "2027-01-01", to: "2027-02-01" }],
])("at %s the month period ends on the current Istanbul date", (time, expected) => {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse(time));

  expect(getDayRange({ period: "month" })).toEqual(expected);
});

test.each([
  ["2026-01-31", null],
  ["2026-01-30", "rangeTooLong"],
  ["2027-02-01", "rangeReversed"],
])("a range from %s to 31 January 2027 has the error %s", (from, expected) => {
  expect(findRangeError({ from, to: "2027-01-31" })).toBe(expected);
});

test.each([
  [{ subjectType: "transfer", amount: "-1.00" }, "TransferReceipt"],
  [{ subjectType: "transfer", amount: "1.00", kind: "reversal" }, "TransferReceipt"],
  [{ subjectType: "transfer", amount: "1.00", kind: "havale" }, undefined],
  [{ subjectType: "fx_trade" }, "TradeReceipt"],
  [{ subjectType: "gold_order" }, "GoldOrderDetail"],
  [{ subjectType: "incoming_payment" }, undefined],
])("the line %j links to %s", (line, expected) => {
  expect(findReceiptScreen(buildStatementLine(line))?.name).toBe(expected);
});
