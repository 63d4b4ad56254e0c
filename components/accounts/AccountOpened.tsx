import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { HelpBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DetailList } from "@/components/DetailList";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { getAccountName } from "@/lib/accounts/names";
import { useAccount } from "@/lib/accounts/useAccount";
import { useFormat } from "@/lib/i18n/useFormat";
import { formatIban } from "@/utils/iban";
import { Decimal } from "@/utils/money";

/** Shows the result screen for a new current or participation account. */
export function AccountOpened({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const query = useAccount(accountId);
  const isParticipation = query.data?.type === "participation";
  const detailRoute = isParticipation ? "ParticipationDetail" : "AccountDetail";
  const limit = query.data?.perTxLimit;
  const hasZeroLimit = !isParticipation && limit && new Decimal(limit).isZero();

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t("accounts.open.goToAccount")}
        disabled={!query.data}
        onPress={() => navigation.dispatch(StackActions.replace(detailRoute, { accountId }))}
      />
      <Button label={t("common.done")} onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <ResultHeader title={t("accounts.open.openedTitle")} />
      {hasZeroLimit && <HelpBanner tone="warning" message={t("accounts.open.zeroLimit")} />}
      <QueryView query={query}>
        {(account) => (
          <DetailList
            details={[
              { label: t("common.account"), value: getAccountName(account, t) },
              { label: "IBAN", value: formatIban(account.iban) },
              { label: t("accounts.detail.branch"), value: account.branchName },
              {
                label: t("accounts.detail.balance"),
                value: formatMoney(account.balance, account.currency),
              },
            ]}
          />
        )}
      </QueryView>
    </Screen>
  );
}
