import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { SkeletonList } from "@/components/Skeleton";
import { useApiQuery } from "@/lib/api/useApiQuery";

import { BillPaymentRow } from "./BillPaymentRow";

const RECENT_COUNT = 4;

/** The latest payments of one subscription, or of all. Renders nothing while there are none. */
export function RecentBillPayments({ subscriptionId }: { subscriptionId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery("/bill-payments", { query: { subscriptionId, limit: RECENT_COUNT } });
  return (
    <QueryView isInline query={query} skeleton={<SkeletonList rowCount={2} />}>
      {({ items }) =>
        items.length > 0 && (
          <ListCard
            title={t(subscriptionId ? "bills.subscription.payments" : "bills.hub.recent")}
            onSeeAll={() => navigation.navigate("BillHistory", { subscriptionId })}
          >
            {items.map((payment) => (
              <BillPaymentRow key={payment.id} payment={payment} />
            ))}
          </ListCard>
        )
      }
    </QueryView>
  );
}
