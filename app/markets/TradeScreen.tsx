import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { Banner } from "@/components/Banner";
import { DiscardGuard } from "@/components/DiscardGuard";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Stack } from "@/components/Stack";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { MissingAccount } from "@/components/markets/MissingAccount";
import { StaleRatesBanner } from "@/components/markets/StaleRatesBanner";
import { TradeAmountCard } from "@/components/markets/TradeAmountCard";
import { TradeFooter } from "@/components/markets/TradeFooter";
import { TradePairCard } from "@/components/markets/TradePairCard";
import { useAccounts } from "@/lib/accounts/useAccounts";
import type { Account } from "@/lib/api/types";
import type { Query } from "@/lib/api/useApiQuery";
import {
  buildTradePair,
  getTradedAsset,
  getTradeMode,
  hasUnknownAccount,
  type TradeMode,
  type TradePreset,
} from "@/lib/markets/tradeSelection";
import { useRates } from "@/lib/markets/useRates";
import { useTradeConfirmation } from "@/lib/markets/useTradeConfirmation";
import { useTradeForm } from "@/lib/markets/useTradeForm";
import { isOutcomeUnknown } from "@/lib/moneyActions/useMoneyAction";

const MODES: TradeMode[] = ["buy", "sell", "arbitrage"];

export function TradeScreen({ route: { params = {} } }: ScreenProps<"Trade">) {
  const query = useAccounts();
  // The form reads its preset once, and needs the accounts to do so.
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
  const form = useTradeForm(preset, accounts);
  const { pair, source, target, quoting } = form;
  const confirmation = useTradeConfirmation(quoting.quote);
  const [presetInput] = useState(form.input);
  const hasTypedAmount = form.input !== presetInput && form.input.text !== "";
  const mode = getTradeMode(pair);

  function changeMode(nextMode: TradeMode) {
    if (nextMode !== mode) form.changePair(buildTradePair(nextMode, getTradedAsset(pair)));
  }

  if (isOutcomeUnknown(confirmation.action)) return <UnknownOutcome action={confirmation.action} />;
  return (
    <Screen
      queries={[query, rates]}
      footer={source && target && <TradeFooter form={form} confirmation={confirmation} />}
    >
      <StaleRatesBanner rates={rates.data} />
      {hasUnknownAccount(preset, accounts) && (
        <Banner tone="warning" message={t("markets.trade.accountGone")} />
      )}
      <Stack gap="md" style={{ pointerEvents: confirmation.isSubmitting ? "none" : "auto" }}>
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`markets.modes.${value}`) }))}
          value={mode}
          onChange={changeMode}
        />
        <TradePairCard
          pair={pair}
          rates={rates.data}
          quote={quoting.quote}
          onChange={form.changePair}
        />
        {!source ? (
          <EmptyState
            icon="wallet-outline"
            title={t("markets.trade.noSourceTitle")}
            message={t("markets.trade.noSourceMessage", {
              name: t(`common.currencyNames.${pair.from}`),
            })}
          />
        ) : !target ? (
          <MissingAccount key={pair.to} currency={pair.to} />
        ) : (
          <>
            <TradeAmountCard
              form={form}
              source={source}
              target={target}
              isLocked={confirmation.isSubmitting}
            />
            {form.sources.length > 1 && (
              <AccountPicker
                label={t("markets.trade.source")}
                accounts={form.sources}
                accountId={source.id}
                onChange={form.setSourceId}
              />
            )}
            {form.targets.length > 1 && (
              <AccountPicker
                label={t("markets.trade.target")}
                accounts={form.targets}
                accountId={target.id}
                onChange={form.setTargetId}
              />
            )}
          </>
        )}
      </Stack>
      <DiscardGuard hasInput={hasTypedAmount && !confirmation.isSubmitting} />
    </Screen>
  );
}
