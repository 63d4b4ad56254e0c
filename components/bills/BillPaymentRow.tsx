import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import type { BillPayment } from "@/lib/bills/queries";
import { useFormat } from "@/lib/i18n/useFormat";

import { CATEGORY_APPEARANCES, STATUS_APPEARANCES } from "./appearances";

export function BillPaymentRow({ payment }: { payment: BillPayment }) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const navigation = useNavigation();
  const { id, status, isAutomatic, isZakat, kind } = payment;
  const kindLabel = t(
    isAutomatic ? "bills.bill.automatic" : `bills.kinds.${isZakat ? "zakat" : kind}`,
  );
  return (
    <ListRow
      {...CATEGORY_APPEARANCES[payment.category]}
      title={payment.billerName}
      subtitle={`${formatDate(payment.createdAt, "dayMonth")} · ${kindLabel}`}
      value={formatBalance(payment.amount, "TRY")}
      valueCaption={
        <Text
          variant="caption"
          color={status === "paid" ? "textMuted" : STATUS_APPEARANCES[status].tone}
        >
          {t(`bills.statuses.${status}`)}
        </Text>
      }
      onPress={() => navigation.navigate("BillReceipt", { paymentId: id })}
    />
  );
}
