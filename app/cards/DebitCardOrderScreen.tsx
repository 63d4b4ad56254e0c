import { useTranslation } from "react-i18next";

import { AccountPicker } from "@/components/AccountPicker";
import { Banner } from "@/components/Banner";
import { QueryView } from "@/components/QueryView";
import { FieldFrame } from "@/components/TextField";
import { CardActionScreen } from "@/components/cards/CardActionScreen";
import { NoLiraAccount } from "@/components/cards/NoLiraAccount";
import { useLiraAccountSelection } from "@/lib/accounts/useLiraAccounts";
import { getData } from "@/lib/api/client";
import { useCardAction } from "@/lib/cards/useCardAction";
import { useApi } from "@/lib/services";

export function DebitCardOrderScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const { accounts, account, setAccountId } = useLiraAccountSelection();
  const action = useCardAction(undefined, t("cards.order.done"), (header, accountId: string) =>
    getData(api.POST("/card-orders", { params: { header }, body: { accountId } })),
  );

  const button = {
    label: t("cards.order.confirm"),
    disabled: !account,
    onPress: () => account && action.submit(account.id),
  };
  return (
    <CardActionScreen action={action} button={button} queries={[accounts]}>
      <QueryView query={accounts}>
        {(items) =>
          account ? (
            <>
              <FieldFrame label={t("cards.order.account")}>
                <AccountPicker
                  label={t("cards.order.account")}
                  accounts={items}
                  accountId={account.id}
                  onChange={setAccountId}
                />
              </FieldFrame>
              <Banner icon="mail-outline" message={t("cards.order.note")} />
            </>
          ) : (
            <NoLiraAccount />
          )
        }
      </QueryView>
    </CardActionScreen>
  );
}
