import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Stack } from "@/components/Stack";
import { MissingAccount } from "@/components/markets/MissingAccount";
import { StaleRatesBanner } from "@/components/markets/StaleRatesBanner";
import { TradeAmountCard } from "@/components/markets/TradeAmountCard";
import { TradeFooter } from "@/components/markets/TradeFooter";
import { TradePairCard } from "@/components/markets/TradePairCard";
import { TradeProvider } from "@/components/markets/TradeProvider";
import { useAccounts } from "@/lib/accounts/useAccounts";
import type { Account } from "@/lib/api/types";
import type { Query } from "@/lib/api/useApiQuery";
import {
  buildTradePair,
  getTradedAsset,
  getTradeMode,
  hasUnknownAccount,
  getDefaultSellAsset,
  type TradeMode,
  type TradePreset,
} from "@/lib/markets/tradeSelection";
import { useRates } from "@/lib/markets/useRates";
import { type TradeAccounts, useTradeAccounts } from "@/lib/markets/useTradeAccounts";
import { Decimal } from "@/utils/money";

const MODES: TradeMode[] = ["buy", "sell", "arbitrage"];

export function TradeScreen({ route: { params = {} } }: ScreenProps<"Trade">) {
  const query = useAccounts();
  // `LoadedTrade` resolves `preset` against the accounts on mount, so they must be loaded first.
  return query.data ? (
    <LoadedTrade key={JSON.stringify(params)} preset={params} accounts={query.data} query={query} />
  ) : (
    <Screen queries={[query]}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

interface LoadedTradeProps {
  preset: TradePreset;
  accounts: Account[];
  query: Query<Account[]>;
}

function LoadedTrade({ preset, accounts, query }: LoadedTradeProps) {
  const { t } = useTranslation();
  const rates = useRates();
  const tradeAccounts = useTradeAccounts(preset, accounts);
  const { pair, changePair, source, target } = tradeAccounts;
  const isPresetOutdated = hasUnknownAccount(preset, accounts);
  const mode = getTradeMode(pair);

  function changeMode(nextMode: TradeMode) {
    if (nextMode === mode) return;
    const asset = getTradedAsset(pair);
    changePair(
      buildTradePair(nextMode, nextMode === "sell" ? getDefaultSellAsset(accounts, asset) : asset),
    );
  }

  return (
    <TradeProvider accounts={tradeAccounts} preset={isPresetOutdated ? {} : preset}>
      <Screen queries={[query, rates]} footer={source && target && <TradeFooter />}>
        <StaleRatesBanner rates={rates.data} />
        {isPresetOutdated && (
          <Banner tone="warning" message={t("markets.trade.accountUnavailable")} />
        )}
        <Stack gap="md">
          <SegmentedControl
            options={MODES.map((value) => ({ value, label: t(`markets.modes.${value}`) }))}
            value={mode}
            onChange={changeMode}
          />
          <TradePairCard pair={pair} rates={rates.data} onChange={changePair} />
          <TradeFields accounts={tradeAccounts} />
        </Stack>
      </Screen>
    </TradeProvider>
  );
}

function TradeFields({ accounts }: { accounts: TradeAccounts }) {
  const { t } = useTranslation();
  const { pair, changePair, sources, source, targets, target } = accounts;
  if (!source) {
    return (
      <EmptyState
        icon="wallet-outline"
        title={t("markets.trade.noSourceTitle")}
        message={t("markets.trade.noSourceMessage")}
      />
    );
  }
  if (!target) return <MissingAccount key={pair.to} currency={pair.to} />;
  const hasNothingToSell = getTradeMode(pair) === "sell" && new Decimal(source.available).isZero();
  return (
    <>
      {hasNothingToSell && (
        <Banner
          message={t("markets.trade.nothingToSell")}
          action={{
            label: t("markets.trade.buyInstead"),
            onPress: () => changePair(buildTradePair("buy", pair.from)),
          }}
        />
      )}
      <TradeAmountCard source={source} target={target} />
      {sources.length > 1 && (
        <AccountPicker
          label={t("markets.trade.source")}
          accounts={sources}
          accountId={source.id}
          onChange={accounts.setSourceId}
        />
      )}
      {targets.length > 1 && (
        <AccountPicker
          label={t("markets.trade.target")}
          accounts={targets}
          accountId={target.id}
          onChange={accounts.setTargetId}
        />
      )}
    </>
  );
}
