import { findActions, findRecipients } from "./matching";

const INDIVIDUAL = {
  kind: "individual",
  capabilities: ["view", "pay", "manage_accounts", "apply_for_financing"],
};
const VIEWER = { kind: "corporate", capabilities: ["view"] };
const LANDLORD = {
  name: "Mehmet Işık",
  label: "Ev sahibi",
  iban: "TR330006100519786457841326",
  easyAddress: "5321234567",
};

test.each([
  ["iban", "iban"],
  ["IBAN", "iban"],
  ["İBAN", "iban"],
  ["şifre", "password"],
  ["SIFREMI unuttum", "password"],
  ["password", "password"],
  ["fatura", "bills"],
  ["elektrik faturası", "bills"],
  ["havale", "send"],
  ["dolar bozdur", "trade"],
  ["zekat", "zakat"],
  ["konut kredisi", "financing"],
])("%s finds %s first", (text, expectedId) => {
  expect(findActions(text, INDIVIDUAL)[0]).toBe(expectedId);
});

test("payment actions are excluded for a viewer", () => {
  expect(findActions("havale", VIEWER)).toEqual([]);
});

test("company actions are excluded for an individual", () => {
  expect(findActions("bordro", INDIVIDUAL)).toEqual([]);
});

test("punctuation alone finds no action", () => {
  expect(findActions("%", INDIVIDUAL)).toEqual([]);
});

test.each(["isik mehmet", "ev sah", "TR33 0006 1005", "0532 123 45 67"])(
  "%s finds the recipient",
  (text) => {
    expect(findRecipients(text, [LANDLORD])).toEqual([LANDLORD]);
  },
);

test("an amount does not match the digits of an IBAN", () => {
  expect(findRecipients("1005", [LANDLORD])).toEqual([]);
});
