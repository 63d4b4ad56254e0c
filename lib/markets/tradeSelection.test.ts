import { buildAccount, createBankState } from "@/dev/api/state";

import { getDefaultSellAsset, getSelectedAccount, resolvePresetPair } from "./tradeSelection";

test.each([
  [{}, { from: "TRY", to: "XAU" }],
  [{ fromAccountId: "usd-account" }, { from: "USD", to: "TRY" }],
  [{ toAccountId: "usd-account" }, { from: "TRY", to: "USD" }],
  [{ toAccountId: "try-account" }, { from: "XAU", to: "TRY" }],
  [
    { fromCurrency: "USD", toCurrency: "XAG" },
    { from: "USD", to: "XAG" },
  ],
  [
    { fromCurrency: "USD", toCurrency: "USD" },
    { from: "USD", to: "TRY" },
  ],
])("preset %j opens the pair %j", (preset, expectedPair) => {
  expect(resolvePresetPair(preset, createBankState().accounts)).toEqual(expectedPair);
});

test("the default account is the first with available funds", () => {
  const accounts = [
    buildAccount({ id: "empty", available: "0.00" }),
    buildAccount({ id: "funded" }),
  ];

  expect(getSelectedAccount(accounts, undefined).id).toBe("funded");
});

test("selling opens on an asset that can be sold", () => {
  const accounts = [
    { currency: "XAU", type: "metal", balance: "0.00", canInitiate: true },
    { currency: "EUR", type: "participation", balance: "900.00", canInitiate: true },
    { currency: "USD", type: "current", balance: "5.00", canInitiate: true },
  ];

  expect(getDefaultSellAsset(accounts, "XAU")).toBe("USD");
});
