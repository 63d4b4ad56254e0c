import { formatDate, getIstanbulDay } from "./dates";
import { normalizeIban, validateIban } from "./iban";
import { formatMoney, formatPercent } from "./money";
import { validateNationalId } from "./nationalId";
import { convertToUpperCase, foldForSearch } from "./text";

const IBAN = "TR330006100519786457841326";

test("an amount beyond float precision keeps every digit", () => {
  expect(formatMoney("9007199254740993.01", "TRY", "tr")).toBe("₺9.007.199.254.740.993,01");
});

test("a debit has a minus before the symbol", () => {
  expect(formatMoney("-2400", "USD", "en")).toBe("−$2,400.00");
});

test("Turkish writes the percent sign first", () => {
  expect(formatPercent("0.025", "tr")).toBe("%2,5");
});

test.each([
  IBAN.toLowerCase(),
  "TR33\u00a00006 1005 1978 6457 8413 26",
  `IBAN: ${IBAN}`,
  IBAN.slice(2),
])("pasted IBAN %s is accepted whole", (text) => {
  expect([normalizeIban(text), validateIban(text)]).toEqual([IBAN, true]);
});

test("an IBAN with wrong check digits is invalid", () => {
  expect(validateIban("TR340006100519786457841326")).toBe(false);
});

test.each([
  ["19090909018", true],
  ["11111111110", true],
  ["12345678940", false],
  ["01234567840", false],
  ["1000000014６", false],
])("national ID %s has validity %s", (text, expected) => {
  expect(validateNationalId(text)).toBe(expected);
});

test("upper case follows the app's language", () => {
  expect(convertToUpperCase("Tarih seç", "tr")).toBe("TARİH SEÇ");
});

test("search ignores Turkish case and diacritics", () => {
  expect(foldForSearch("İstanbul Iğdır")).toBe("istanbul igdir");
});

test("the day changes at Istanbul midnight", () => {
  expect(["2027-01-31T20:59:59Z", "2027-01-31T21:00:00Z"].map(getIstanbulDay)).toEqual([
    "2027-01-31",
    "2027-02-01",
  ]);
});

test("a time is shown in Istanbul time", () => {
  expect(formatDate("2027-01-10T06:32:00Z", "tr", "dateTime")).toBe("10 Oca 2027 09:32");
});
