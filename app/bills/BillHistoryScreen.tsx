import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { BillPaymentRow } from "@/components/bills/BillPaymentRow";
import { useApiPages } from "@/lib/api/useApiPages";
import { useFormat } from "@/lib/i18n/useFormat";

export function BillHistoryScreen({ route }: ScreenProps<"BillHistory">) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const query = useApiPages("/bill-payments", {
    query: { subscriptionId: route.params?.subscriptionId },
  });
  return (
    <ListScreen
      query={query}
      getKey={(payment) => payment.id}
      getGroupTitle={(payment) => formatDate(payment.createdAt, "monthYear")}
      renderItem={(payment) => <BillPaymentRow payment={payment} />}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t("bills.history.emptyTitle")}
          message={t("bills.history.emptyMessage")}
        />
      }
    />
  );
}
