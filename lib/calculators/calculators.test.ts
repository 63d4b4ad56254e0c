import { convertAmount } from "./conversion";
import { parseMonthlyRate } from "./inputs";

const RATES = [
  { currency: "USD", buy: "32.10", sell: "32.45" },
  { currency: "EUR", buy: "35.00", sell: "35.40" },
];

test.each([
  ["100", "USD", "TRY", "3210.00"],
  ["1000", "TRY", "USD", "30.81"],
  ["100", "USD", "EUR", "90.67"],
  ["900719925474099.01", "USD", "TRY", "28913109607718578.22"],
])("%s %s in %s is %s", (amount, from, to, expected) => {
  expect(convertAmount(amount, from, to, RATES)).toBe(expected);
});

test("a currency without a rate is not converted", () => {
  expect(convertAmount("1", "XAU", "TRY", RATES)).toBeNull();
});

test.each([
  ["3,99", "0.0399"],
  ["3.99%", "0.0399"],
  ["% 2,5", "0.025"],
  ["1.955", "0.01955"],
  ["3,", "0.03"],
  ["0", "0"],
])("the rate %s is the ratio %s", (text, expected) => {
  expect(parseMonthlyRate(text)).toBe(expected);
});

test.each(["20,01", "-1", "1e1", "1,23456", ",", "1,2,3"])("the rate %s is invalid", (text) => {
  expect(parseMonthlyRate(text)).toBeNull();
});
