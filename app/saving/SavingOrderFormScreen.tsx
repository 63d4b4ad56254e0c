import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { ErrorBanner } from "@/components/Banner";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { EmptyState } from "@/components/EmptyState";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { MissingAccount } from "@/components/markets/MissingAccount";
import {
  getEarliestStartDate,
  type SavingTiming,
  SavingTimingCard,
} from "@/components/saving/SavingTimingCard";
import { GoalFields, PurchaseFields } from "@/components/saving/TermsFields";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { getData } from "@/lib/api/client";
import { DEFAULT_ASSET } from "@/lib/markets/tradeSelection";
import { useTradeAccounts } from "@/lib/markets/useTradeAccounts";
import { useTermsForm } from "@/lib/saving/useTermsForm";
import { useApi } from "@/lib/services";

const ASSETS = ["XAU", "XAG", "USD", "EUR"] as const;

export function SavingOrderFormScreen({ navigation, route }: ScreenProps<"SavingOrderForm">) {
  const { t } = useTranslation();
  const api = useApi();
  const query = useAccounts();
  const preset = {
    fromCurrency: "TRY",
    toCurrency: route.params?.currency ?? DEFAULT_ASSET,
  } as const;
  const accounts = useTradeAccounts(preset, query.data ?? []);
  const { source, target } = accounts;
  const currency = accounts.pair.to;
  const [timing, setTiming] = useState<SavingTiming>(() => ({
    frequency: "monthly",
    startDate: getEarliestStartDate(),
  }));

  const { control, action, resetAssetFields, submit } = useTermsForm(async (terms) => {
    if (!source || !target) return;
    const request = { ...terms, ...timing, fromAccountId: source.id, toAccountId: target.id };
    const plan = await getData(api.POST("/saving-orders/preview", { body: request }));
    navigation.navigate("SavingOrderReview", { request, currency, plan });
  });

  function changeAsset(to: typeof currency) {
    if (to === currency) return;
    resetAssetFields();
    accounts.changePair({ from: "TRY", to });
  }

  function renderForm() {
    if (!source)
      return (
        <EmptyState
          icon="lock-closed-outline"
          title={t("saving.form.noSourceTitle")}
          message={t("saving.form.noSourceMessage")}
        />
      );
    return (
      <>
        <SegmentedControl
          options={ASSETS.map((value) => ({ value, label: t(`saving.assets.${value}`) }))}
          value={currency}
          onChange={changeAsset}
        />
        {target ? (
          <>
            <PurchaseFields control={control} currency={currency} />
            <SavingTimingCard timing={timing} onChange={setTiming} />
            <GoalFields control={control} currency={currency} />
            <AccountPicker
              label={t("saving.terms.source")}
              accounts={accounts.sources}
              accountId={source.id}
              onChange={accounts.setSourceId}
            />
            <AccountPicker
              label={t("saving.terms.target")}
              accounts={accounts.targets}
              accountId={target.id}
              onChange={accounts.setTargetId}
            />
          </>
        ) : (
          <MissingAccount key={currency} currency={currency} />
        )}
      </>
    );
  }

  const footer = source && target && (
    <>
      <ErrorBanner error={action.error} />
      <MoneyButton label={t("common.continue")} isLoading={action.isRunning} onPress={submit} />
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <FormDiscardGuard control={control} />
      <QueryView query={query}>{renderForm}</QueryView>
    </Screen>
  );
}
