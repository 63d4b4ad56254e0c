import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { useFormat } from "@/lib/i18n/useFormat";
import { getPaymentKey, type UpcomingPayment } from "@/lib/upcoming/queries";

import { UpcomingRow } from "./UpcomingRow";

const MAX_ROW_COUNT = 3;

/** Home's card. It is absent while nothing is coming. */
export function NextPayments({ payments }: { payments: UpcomingPayment[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  if (payments.length === 0) return null;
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
