import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { LoadError } from "@/components/accounts/LoadError";
import { useFormat } from "@/lib/i18n/useFormat";
import { getPaymentKey, useUpcomingPayments } from "@/lib/upcoming/queries";

import { UpcomingRow } from "./UpcomingRow";

const MAX_ROW_COUNT = 3;

/** Shows the next upcoming payments on Home, or their load error. Renders nothing without any. */
export function NextPayments() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const query = useUpcomingPayments();
  const payments = query.data?.items ?? [];
  if (payments.length === 0) return <LoadError query={query} title={t("upcoming.title")} />;
  return (
    <ListCard title={t("upcoming.title")} onSeeAll={() => navigation.navigate("UpcomingPayments")}>
      {payments.slice(0, MAX_ROW_COUNT).map((payment) => (
        <UpcomingRow
          key={getPaymentKey(payment, payments)}
          payment={payment}
          detail={formatDate(payment.dueDate, "dayMonth")}
        />
      ))}
    </ListCard>
  );
}
