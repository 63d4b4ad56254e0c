import { assignColumn, getColumnName } from "./columns";

test.each([
  [0, "Tutar", "A · Tutar"],
  [26, "", "AA"],
])("column %i is named as in a spreadsheet", (index, heading, expected) => {
  expect(getColumnName({ index, heading })).toBe(expected);
});

test("assigning a column unassigns it from its previous field", () => {
  expect(assignColumn({ name: 0, description: 2 }, "amount", 2)).toEqual({ name: 0, amount: 2 });
});
