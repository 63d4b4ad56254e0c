import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
import { DetailList } from "@/components/DetailList";
import { MoneyButton } from "@/components/MoneyButton";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { getAccountName, useHolderName } from "@/lib/accounts/names";
import { useBranches } from "@/lib/accounts/useBranches";
import { getData } from "@/lib/api/client";
import { isOutcomeUnknown, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { showResult } from "@/lib/navigation";
import { useApi } from "@/lib/services";
import { useUser } from "@/lib/session/store";
import type { Currency } from "@/utils/money";

/** Returns the account type that `POST /accounts` will assign. */
function getOpenedType(currency: Currency, isCorporate: boolean) {
  if (currency === "XAU" || currency === "XAG") return "metal";
  return isCorporate ? "commercial" : "current";
}

export function OpenAccountReviewScreen({ route }: ScreenProps<"OpenAccountReview">) {
  const { t } = useTranslation();
  const api = useApi();
  const holderName = useHolderName();
  const { currency, branchId } = route.params;
  const type = getOpenedType(currency, useUser()?.kind === "corporate");
  const branch = useBranches().data?.find((item) => item.id === branchId);

  const action = useMoneyAction({
    subject: { resultScreen: { name: "AccountOpened", idParameter: "accountId" } },
    send: (header) =>
      getData(api.POST("/accounts", { params: { header }, body: { currency, branchId } })),
    onSuccess: (account) =>
      showResult({ name: "AccountOpened", params: { accountId: account.id } }),
  });
  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;

  const footer = (
    <>
      <ErrorBanner error={action.error} />
      <MoneyButton
        label={t("accounts.open.confirm")}
        isLoading={action.status === "submitting"}
        onPress={action.submit}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ResultHeader
        icon="wallet-outline"
        tone="primary"
        title={getAccountName({ name: null, type, currency }, t)}
        message={t("accounts.open.currentDescription")}
      />
      <DetailList
        details={[
          { label: t("accounts.open.type"), value: t(`accounts.open.openedTypes.${type}`) },
          { label: t("accounts.detail.currency"), value: t(`common.currencyNames.${currency}`) },
          { label: t("accounts.detail.branch"), value: branch?.name },
          { label: t("accounts.detail.holder"), value: holderName },
          { label: t("common.fee"), value: t("accounts.open.free") },
        ]}
      />
    </Screen>
  );
}
