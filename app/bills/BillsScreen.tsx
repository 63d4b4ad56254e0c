import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ActionTiles } from "@/components/ActionTiles";
import { ListCard } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { RecentBillPayments } from "@/components/bills/RecentBillPayments";
import { SubscriptionRow } from "@/components/bills/SubscriptionRow";
import { type BillSubscription, useBillSubscriptions } from "@/lib/bills/queries";
import { useIsOffline } from "@/lib/network";
import { useCapability } from "@/lib/policies/capabilities";

const ACTIONS = [
  { kind: "bill", icon: "receipt-outline" },
  { kind: "top_up", icon: "phone-portrait-outline" },
  { kind: "donation", icon: "heart-outline" },
] as const;

/** Returns the earliest due date as a sort key. A subscription without an open bill sorts last. */
function getDueTime({ bills: [firstBill] }: BillSubscription): number {
  return firstBill ? Date.parse(firstBill.dueDate) : Number.MAX_SAFE_INTEGER;
}

export function BillsScreen({ navigation }: ScreenProps<"Bills">) {
  const { t } = useTranslation();
  const query = useBillSubscriptions();
  const canPay = useCapability("pay");
  const isOffline = useIsOffline();
  return (
    <Screen queries={[query]}>
      <ActionTiles
        actions={ACTIONS.map(
          ({ kind, icon }) =>
            canPay && {
              icon,
              label: t(`bills.actions.${kind}`),
              disabled: isOffline,
              onPress: () => navigation.navigate("Billers", { kind }),
            },
        )}
      />
      <QueryView query={query}>
        {(subscriptions) => (
          <>
            {subscriptions.length === 0 ? (
              <EmptyState
                icon="receipt-outline"
                title={t("bills.hub.emptyTitle")}
                message={canPay ? t("bills.hub.emptyMessage") : undefined}
              />
            ) : (
              <ListCard title={t("bills.hub.saved")}>
                {[...subscriptions]
                  .sort((first, second) => getDueTime(first) - getDueTime(second))
                  .map((subscription) => (
                    <SubscriptionRow key={subscription.id} subscription={subscription} />
                  ))}
              </ListCard>
            )}
            <RecentBillPayments />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
