import openapi from "@/server/openapi.json";

import { en } from "./en";
import { findErrorDomain } from "./errorMessage";
import { tr } from "./tr";

function flattenMessages(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listVariables(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+}}/g))].sort(),
    ]),
  );
}

test("every error code of the API has a translation", () => {
  const codes = openapi.components.schemas.ErrorCode.enum;

  expect(codes.filter((code) => !findErrorDomain(code))).toEqual([]);
});

test("both languages have the same keys and variables", () => {
  expect(listVariables(en)).toEqual(listVariables(tr));
});

test("Turkish text never says faiz or kredi", () => {
  const forbiddenWords = /faiz(?!siz)|kredi(?! kart)/i;

  expect(flattenMessages(tr).filter(([, text]) => forbiddenWords.test(text))).toEqual([]);
});
