import type { Account } from "@/lib/api/types";
import { type Currency, Decimal } from "@/utils/money";

export type TradeMode = "buy" | "sell" | "arbitrage";
export type TradeLeg = "fromAmount" | "toAmount";

/** The route parameters that prefill the trade form. */
export interface TradePreset {
  fromAccountId?: string;
  toAccountId?: string;
  fromCurrency?: Currency;
  toCurrency?: Currency;
  fromAmount?: string | null;
  toAmount?: string | null;
}

export interface TradePair {
  from: Currency;
  to: Currency;
}

export const DEFAULT_ASSET = "XAU";

export function getTradeMode({ from, to }: TradePair): TradeMode {
  if (from === "TRY") return "buy";
  return to === "TRY" ? "sell" : "arbitrage";
}

/** Returns the currency or metal that is bought, or the one that is sold for TRY. */
export function getTradedAsset({ from, to }: TradePair): Currency {
  return to === "TRY" ? from : to;
}

export function buildTradePair(mode: TradeMode, asset: Currency): TradePair {
  if (mode === "buy") return { from: "TRY", to: asset };
  if (mode === "sell") return { from: asset, to: "TRY" };
  return { from: asset === "USD" ? "EUR" : "USD", to: asset };
}

/** Returns the preset's pair. A missing side defaults to TRY, or to gold opposite TRY. */
export function resolvePresetPair(preset: TradePreset, accounts: Account[]): TradePair {
  const from = findAccount(accounts, preset.fromAccountId)?.currency ?? preset.fromCurrency;
  const to = findAccount(accounts, preset.toAccountId)?.currency ?? preset.toCurrency;
  const getOpposite = (currency: Currency) => (currency === "TRY" ? DEFAULT_ASSET : "TRY");
  if (from) return { from, to: to && to !== from ? to : getOpposite(from) };
  return to ? { from: getOpposite(to), to } : buildTradePair("buy", DEFAULT_ASSET);
}

/** Returns whether `preset` names an account not in `accounts`, whose currency is unknown. */
export function hasUnknownAccount(preset: TradePreset, accounts: Account[]): boolean {
  return [preset.fromAccountId, preset.toAccountId].some((id) => id && !findAccount(accounts, id));
}

/** Returns the non-TRY accounts with a non-zero balance. */
export function listHoldings(accounts: Account[]): Account[] {
  return accounts.filter(
    ({ currency, balance }) => currency !== "TRY" && !new Decimal(balance).isZero(),
  );
}

/** Returns `preferred` if it has a sellable balance, or else the first asset that has one. */
export function getDefaultSellAsset(accounts: Account[], preferred: Currency): Currency {
  const currencies = listHoldings(accounts)
    .filter((account) => account.canInitiate && account.type !== "participation")
    .map((account) => account.currency);
  return currencies.includes(preferred) ? preferred : (currencies[0] ?? preferred);
}

export function listSourceAccounts(accounts: Account[], currency: Currency): Account[] {
  return accounts.filter((account) => account.currency === currency && account.canInitiate);
}

export function listTargetAccounts(accounts: Account[], currency: Currency): Account[] {
  return accounts.filter(
    ({ type, currency: accountCurrency }) =>
      accountCurrency === currency && type !== "participation",
  );
}

/** Returns the account `chosenId`, or else the first with available funds, or else the first. */
export function getSelectedAccount(accounts: Account[], chosenId: string | undefined) {
  return (
    findAccount(accounts, chosenId) ??
    accounts.find((account) => new Decimal(account.available).greaterThan(0)) ??
    accounts[0]
  );
}

function findAccount(accounts: Account[], accountId: string | undefined): Account | undefined {
  return accounts.find((account) => account.id === accountId);
}
