import { useTranslation } from "react-i18next";

import { Text } from "@/components/Text";
import { getServerTime } from "@/lib/api/serverClock";
import type { Bill } from "@/lib/bills/queries";
import type { Tone } from "@/styles/theme";
import { getIstanbulDay } from "@/utils/dates";

import { STATUS_APPEARANCES } from "./appearances";

/** The caption under an open bill's amount. */
export function BillStatus({ bill }: { bill: Bill }) {
  const { t } = useTranslation();

  function getStatus(): [label: string, tone: Tone] {
    const { paymentStatus } = bill;
    if (paymentStatus) {
      return [t(`bills.statuses.${paymentStatus}`), STATUS_APPEARANCES[paymentStatus].tone];
    }
    if (bill.dueDate < getIstanbulDay(getServerTime()))
      return [t("bills.bill.overdue"), "negative"];
    return bill.willBePaidAutomatically && !bill.errorCode
      ? [t("bills.bill.automatic"), "primary"]
      : [t("bills.bill.unpaid"), "warning"];
  }

  const [label, tone] = getStatus();
  return (
    <Text variant="caption" color={tone}>
      {label}
    </Text>
  );
}
