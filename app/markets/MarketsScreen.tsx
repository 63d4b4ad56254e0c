import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { ActionTiles, type TileAction } from "@/components/ActionTiles";
import { ListCard } from "@/components/Card";
import { LargeTitle } from "@/components/LargeTitle";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { CalculatorsRow } from "@/components/markets/CalculatorsRow";
import { HoldingList } from "@/components/markets/HoldingList";
import { RateAlertList } from "@/components/markets/RateAlertList";
import { RateList } from "@/components/markets/RateList";
import { StaleRatesBanner } from "@/components/markets/StaleRatesBanner";
import { useAccounts } from "@/lib/accounts/useAccounts";
import {
  buildTradePair,
  DEFAULT_ASSET,
  listHoldings,
  getDefaultSellAsset,
  type TradeMode,
} from "@/lib/markets/tradeSelection";
import { useRateAlerts } from "@/lib/markets/useRateAlerts";
import { useRates } from "@/lib/markets/useRates";
import { useIsOffline } from "@/lib/network";
import { useCapability } from "@/lib/policies/capabilities";
import { FEATURE_TILES, KIND_TILES } from "@/lib/tiles";
import type { Currency } from "@/utils/money";

export function MarketsScreen() {
  const { t } = useTranslation();
  const rates = useRates();
  const accounts = useAccounts();
  const alerts = useRateAlerts();
  const holdings = listHoldings(accounts.data ?? []);
  const canPay = useCapability("pay");

  return (
    <Screen
      queries={[rates, accounts, alerts]}
      header={<LargeTitle title={t("common.tabs.markets")} />}
    >
      <StaleRatesBanner rates={rates.data} />
      <RateList query={rates} />
      {canPay && <TradeActions heldCurrency={getDefaultSellAsset(holdings, DEFAULT_ASSET)} />}
      <HoldingList holdings={holdings} rates={rates.data} />
      <RateAlertList alerts={alerts.data} />
      <RelatedLinks />
    </Screen>
  );
}

/** Sell preselects `heldCurrency`, so that the form opens on an account with a balance. */
const TradeActions = memo(function TradeActions({ heldCurrency }: { heldCurrency?: Currency }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  function buildTradeAction(
    mode: TradeMode,
    icon: TileAction["icon"],
    asset: Currency = DEFAULT_ASSET,
  ): TileAction {
    const { from, to } = buildTradePair(mode, asset);
    return {
      icon,
      label: t(`markets.modes.${mode}`),
      disabled: isOffline,
      onPress: () => navigation.navigate("Trade", { fromCurrency: from, toCurrency: to }),
    };
  }

  return (
    <ActionTiles
      actions={[
        buildTradeAction("buy", "add-circle-outline"),
        buildTradeAction("sell", "remove-circle-outline", heldCurrency),
        buildTradeAction("arbitrage", "repeat-outline"),
      ]}
    />
  );
});

const RelatedLinks = memo(function RelatedLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        {...FEATURE_TILES.saving_order}
        title={t("saving.title")}
        subtitle={t("saving.hint")}
        onPress={() => navigation.navigate("SavingOrders")}
      />
      <ListRow
        {...KIND_TILES.gold_order}
        title={t("common.menu.gold")}
        subtitle={t("markets.goldHint")}
        onPress={() => navigation.navigate("GoldOrders")}
      />
      <CalculatorsRow />
    </ListCard>
  );
});
