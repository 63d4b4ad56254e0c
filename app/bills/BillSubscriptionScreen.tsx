import { useRef, useState } from "react";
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
  const [isEditing, setIsEditing] = useState(false);
  // Incrementing `sheetKey` after the closing animation remounts the sheet and resets its form.
  const [sheetKey, setSheetKey] = useState(0);
  const isDeleted = useRef(false);

  function openForm(billNumber?: string) {
    if (!subscription) return;
    const { billerId, subscriberNumber } = subscription;
    navigation.navigate("BillForm", { billerId, subscriberNumber, billNumber });
  }

  async function deleteSubscription() {
    await api.DELETE("/bill-subscriptions/{id}", { params });
    isDeleted.current = true;
  }

  function handleSheetDismissal() {
    if (isDeleted.current) navigation.goBack();
    else setSheetKey(sheetKey + 1);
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
                    onPress={() => setIsEditing(true)}
                  />
                )}
              </ListCard>
            )}
            <RecentBillPayments subscriptionId={subscriptionId} />
          </>
        )}
      </QueryView>
      {subscription && (
        <EditItemSheet
          key={sheetKey}
          kind="bills.subscription"
          title={t("bills.subscription.title")}
          name={subscription.name}
          saveName={(name) => api.PATCH("/bill-subscriptions/{id}", { params, body: { name } })}
          deleteItem={deleteSubscription}
          isOpen={isEditing}
          onClose={() => setIsEditing(false)}
          onDismissed={handleSheetDismissal}
        />
      )}
    </Screen>
  );
}
