import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { AmountHeadline } from "@/components/AmountHeadline";
import { Card } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { FieldFrame } from "@/components/TextField";
import { CardActionScreen } from "@/components/cards/CardActionScreen";
import { CardView } from "@/components/cards/CardView";
import { NoLiraAccount } from "@/components/cards/NoLiraAccount";
import { useLiraAccountSelection } from "@/lib/accounts/useLiraAccounts";
import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { getCardName } from "@/lib/cards/names";
import { useCardAction } from "@/lib/cards/useCardAction";
import { useCards } from "@/lib/cards/useCards";
import { useApi } from "@/lib/services";
import { Decimal } from "@/utils/money";

export function CardCreditBalanceScreen({ route }: ScreenProps<"CardCreditBalance">) {
  const { t } = useTranslation();
  const api = useApi();
  const { cardId } = route.params;
  const cards = useCards();
  const { accounts, account, setAccountId } = useLiraAccountSelection();
  const amount = cards.data?.find(({ id }) => id === cardId)?.billing?.creditBalance ?? "0";
  const action = useCardAction(
    cardId,
    t("cards.creditBalance.done"),
    (header, body: Schemas["BalanceTransferRequest"]) =>
      getData(
        api.POST("/cards/{id}/balance-transfers", {
          params: { header, path: { id: cardId } },
          body,
        }),
      ),
  );

  const button = {
    label: t("cards.creditBalance.confirm"),
    disabled: !account || new Decimal(amount).isZero(),
    onPress: () => account && action.submit({ toAccountId: account.id, amount }),
  };
  return (
    <CardActionScreen action={action} button={button} queries={[cards, accounts]}>
      <CardView cards={cards} cardId={cardId}>
        {(card) => (
          <Card>
            <AmountHeadline
              label={getCardName(card, t)}
              amount={amount}
              currency="TRY"
              caption={t("cards.creditBalance.explanation")}
            />
          </Card>
        )}
      </CardView>
      <QueryView query={accounts}>
        {(items) =>
          account ? (
            <FieldFrame label={t("cards.creditBalance.target")}>
              <AccountPicker
                label={t("cards.creditBalance.target")}
                accounts={items}
                accountId={account.id}
                onChange={setAccountId}
              />
            </FieldFrame>
          ) : (
            <NoLiraAccount />
          )
        }
      </QueryView>
    </CardActionScreen>
  );
}
