import type { Account } from "@/lib/api/types";
import { type Currency, Decimal } from "@/utils/money";

export type TradeMode = "buy" | "sell" | "arbitrage";
export type TradeLeg = "fromAmount" | "toAmount";

/** What another screen can open the trade form with. */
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

/** The currency or metal that the trade is about: what is bought, unless that is TRY. */
export function getTradedAsset({ from, to }: TradePair): Currency {
  return to === "TRY" ? from : to;
}

export function buildTradePair(mode: TradeMode, asset: Currency): TradePair {
  if (mode === "buy") return { from: "TRY", to: asset };
  if (mode === "sell") return { from: asset, to: "TRY" };
  return { from: asset === "USD" ? "EUR" : "USD", to: asset };
}

/** Completes a preset that names one side, or none, with TRY or gold. */
export function resolvePresetPair(preset: TradePreset, accounts: Account[]): TradePair {
  const from = findAccount(accounts, preset.fromAccountId)?.currency ?? preset.fromCurrency;
  const to = findAccount(accounts, preset.toAccountId)?.currency ?? preset.toCurrency;
  const getOpposite = (currency: Currency) => (currency === "TRY" ? DEFAULT_ASSET : "TRY");
  if (from) return { from, to: to && to !== from ? to : getOpposite(from) };
  return to ? { from: getOpposite(to), to } : buildTradePair("buy", DEFAULT_ASSET);
}

/** True when a saved trade names an account that is gone, so its amount has lost its currency. */
export function hasUnknownAccount(preset: TradePreset, accounts: Account[]): boolean {
  return [preset.fromAccountId, preset.toAccountId].some((id) => id && !findAccount(accounts, id));
}

/** The accounts that hold some currency or metal. */
export function listHoldings(accounts: Account[]): Account[] {
  return accounts.filter(
    ({ currency, balance }) => currency !== "TRY" && !new Decimal(balance).isZero(),
  );
}

/** Returns `preferred` if there is some of it to sell, or else the first asset that has. */
export function pickSellableAsset(accounts: Account[], preferred: Currency): Currency {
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

/** Returns the chosen account, or else the first that has money in it, or else the first. */
export function pickAccount(accounts: Account[], chosenId: string | undefined) {
  return (
    findAccount(accounts, chosenId) ??
    accounts.find((account) => new Decimal(account.available).greaterThan(0)) ??
    accounts[0]
  );
}

function findAccount(accounts: Account[], accountId: string | undefined): Account | undefined {
  return accounts.find((account) => account.id === accountId);
}
