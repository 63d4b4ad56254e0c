import { formatAmountInput, parseAmount, parsePrice } from "./amountInput";

function typeKeys(keys, language) {
  return [...keys].reduce(
    (text, key) => formatAmountInput(text, key === "⌫" ? text.slice(0, -1) : text + key, language),
    "",
  );
}

test.each([
  ["12,5", "tr", "12.50"],
  ["12,5", "en", "12.50"],
  ["1.250,75 TL", "tr", "1250.75"],
  ["₺1.250,75", "tr", "1250.75"],
  ["1,250.75", "tr", "1250.75"],
  ["1.000", "tr", "1000.00"],
  ["1,000", "en", "1000.00"],
  ["1 250", "tr", "1250.00"],
  [",5", "tr", "0.50"],
])("pasted %s in %s is %s", (text, language, expected) => {
  expect(parseAmount(text, language)).toBe(expected);
});

test.each(["990,098", "0.005", "1e3", "-5", "12.34.56", "١٢", ",", "1".repeat(16)])(
  "%s is refused",
  (text) => {
    expect(parseAmount(text, "tr")).toBeNull();
  },
);

test.each([
  ["1250,75", "tr", "1250.75"],
  ["1250.75", "tr", "1250.75"],
  ["1250,75", "en", "1250.75"],
  ["1.000", "tr", "1000.00"],
  ["1.000.000", "tr", "1000000.00"],
  ["1250⌫", "tr", "125.00"],
])("keys %s in %s give %s", (keys, language, expected) => {
  expect(parseAmount(typeKeys(keys, language), language)).toBe(expected);
});

test("digits are grouped as they are typed", () => {
  expect(typeKeys("1234567", "tr")).toBe("1.234.567");
});

test("a second backspace that arrives before the regrouped value still removes one digit", () => {
  const afterFirst = formatAmountInput("25.000", "25.00", "tr");

  expect(formatAmountInput(afterFirst, "25.0", "tr", "25.00")).toBe("250");
});

test.each([
  ["48.4050", "48.4050"],
  ["48,4050", "48.4050"],
  ["48,405", "48.405"],
  ["6.000", "6000.00"],
  ["6.011,4025", "6011.4025"],
  ["48,40501", null],
])("the price %s in Turkish is %s", (text, expected) => {
  expect(parsePrice(text, "tr")).toBe(expected);
});
