import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { getData } from "@/lib/api/client";
import { isOutcomeUnknown, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { useIsOffline } from "@/lib/network";
import { useCapability } from "@/lib/policies/capabilities";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";
import type { Currency } from "@/utils/money";

/** Offers to open the trade's missing target account without leaving the form. */
export function MissingAccount({ currency }: { currency: Currency }) {
  const { t } = useTranslation();
  const api = useApi();
  const isOffline = useIsOffline();
  const canOpen = useCapability("manage_accounts");
  const name = t(`common.accountNames.${currency}`);

  const opening = useMoneyAction({
    subject: { resultScreen: { name: "AccountOpened", idParameter: "accountId" } },
    send: (header) =>
      getData(api.POST("/accounts", { params: { header }, body: { type: "current", currency } })),
    onSuccess: () => showToast(t("markets.trade.accountOpened", { name })),
  });
  const action = isOutcomeUnknown(opening)
    ? { label: t("common.outcome.check"), onPress: opening.checkOutcome }
    : { label: t(`markets.trade.openAccount.${currency}`), onPress: () => opening.submit() };
  // Keeps loading after success, until the refreshed account list unmounts this component.
  const isLoading = opening.status !== "idle" && opening.status !== "unknown";

  return (
    <>
      <EmptyState
        icon="wallet-outline"
        title={t("markets.trade.noTargetTitle", { name })}
        message={t(canOpen ? "markets.trade.noTargetMessage" : "markets.trade.askAdmin")}
        action={
          canOpen ? { ...action, variant: "primary", isLoading, disabled: isOffline } : undefined
        }
      />
      <ErrorBanner error={opening.error} />
    </>
  );
}
