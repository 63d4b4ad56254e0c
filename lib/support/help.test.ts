import { en } from "@/lib/i18n/en";

import { HELP_ERROR_CODES } from "./help";

const BANK_REFERRAL = /contact us|call us|your branch/i;

test("every error whose text refers the customer to the bank links to Help", () => {
  const referringCodes = Object.values(en)
    .flatMap(({ errors }) => Object.entries<string>(errors))
    .filter(([, text]) => BANK_REFERRAL.test(text))
    .map(([code]) => code);

  expect(HELP_ERROR_CODES).toEqual(expect.arrayContaining(referringCodes));
});
