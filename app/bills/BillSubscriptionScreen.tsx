import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { AutomaticPaymentProblem } from "@/components/bills/AutomaticPaymentProblem";
import { BillerHeader } from "@/components/bills/BillerHeader";
import { OpenBills } from "@/components/bills/OpenBills";
import { RecentBillPayments } from "@/components/bills/RecentBillPayments";
import { EditItemSheet } from "@/components/saved/EditItemSheet";
import { useAfterDismissal } from "@/components/useAfterDismissal";
import { useItemSheet } from "@/components/useItemSheet";
import { type BillSubscription, useBillSubscription } from "@/lib/bills/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCapability } from "@/lib/policies/capabilities";
import { useApi } from "@/lib/services";

export function BillSubscriptionScreen({ navigation, route }: ScreenProps<"BillSubscription">) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const api = useApi();
  const canPay = useCapability("pay");
  const { subscriptionId } = route.params;
  const params = { path: { id: subscriptionId } };
  const query = useBillSubscription(subscriptionId);
  const subscription = query.data;
  const editor = useItemSheet<BillSubscription>();
  const { deferCallback, runDeferred } = useAfterDismissal();

  function openForm(billNumber?: string) {
    if (!subscription) return;
    const { billerId, subscriberNumber } = subscription;
    navigation.navigate("BillForm", { billerId, subscriberNumber, billNumber });
  }

  async function deleteSubscription() {
    await api.DELETE("/bill-subscriptions/{id}", { params });
    deferCallback(() => navigation.goBack());
  }

  function getAutomaticSummary({ automaticPayment, canManage }: BillSubscription): string {
    if (!automaticPayment) return t(`bills.automatic.${canManage ? "off" : "unavailable"}`);
    return t("bills.automatic.summary", { cap: formatMoney(automaticPayment.cap, "TRY") });
  }

  const isPayable =
    subscription?.kind === "top_up" || subscription?.bills.some((bill) => !bill.paymentId);
  const footer = canPay && subscription && isPayable && (
    <MoneyButton label={t(`bills.actions.${subscription.kind}`)} onPress={() => openForm()} />
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>
        {(loaded) => (
          <>
            <BillerHeader
              category={loaded.category}
              title={loaded.name}
              captions={[loaded.billerName, loaded.maskedHolderName, loaded.subscriberNumber]}
            />
            <AutomaticPaymentProblem subscription={loaded} />
            {loaded.kind === "bill" && (
              <OpenBills bills={loaded.bills} onSelect={canPay ? openForm : undefined} />
            )}
            {(loaded.kind === "bill" || loaded.canManage) && (
              <ListCard>
                {loaded.kind === "bill" && (
                  <ListRow
                    icon="repeat-outline"
                    title={t("bills.automatic.title")}
                    subtitle={getAutomaticSummary(loaded)}
                    onPress={
                      loaded.canManage
                        ? () => navigation.navigate("BillInstruction", { subscriptionId })
                        : undefined
                    }
                  />
                )}
                {loaded.canManage && (
                  <ListRow
                    icon="create-outline"
                    tone="info"
                    title={t("bills.subscription.edit")}
                    onPress={() => editor.openItem(loaded)}
                  />
                )}
              </ListCard>
            )}
            <RecentBillPayments subscriptionId={subscriptionId} />
          </>
        )}
      </QueryView>
      {editor.item && (
        <EditItemSheet
          key={editor.key}
          {...editor.props}
          kind="bills.subscription"
          title={t("bills.subscription.title")}
          name={editor.item.name}
          saveName={(name) => api.PATCH("/bill-subscriptions/{id}", { params, body: { name } })}
          deleteItem={deleteSubscription}
          onDismissed={runDeferred}
        />
      )}
    </Screen>
  );
}
