import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { ListRow, type ListRowProps } from "@/components/ListRow";
import type { Bill } from "@/lib/bills/queries";
import { useFormat } from "@/lib/i18n/useFormat";

import { BillStatus } from "./BillStatus";

interface OpenBillsProps {
  bills: Bill[];
  /** If set, the rows are radio buttons and this bill is the selected one. */
  selectedNumber?: string;
  onSelect?: (billNumber: string) => void;
}

/** Lists open bills. Pressing a bill that has a `paymentId` opens that payment's receipt. */
export function OpenBills({ bills, selectedNumber, onSelect }: OpenBillsProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const navigation = useNavigation();

  function getRowAction({ paymentId, billNumber }: Bill): Partial<ListRowProps> {
    if (paymentId) return { onPress: () => navigation.navigate("BillReceipt", { paymentId }) };
    const onPress = onSelect && (() => onSelect(billNumber));
    if (selectedNumber === undefined) return { onPress };
    const isSelected = billNumber === selectedNumber;
    const icon = isSelected ? "radio-button-on" : "radio-button-off";
    const leading = <Icon name={icon} size={22} color={isSelected ? "primary" : "textMuted"} />;
    return { onPress, leading, role: "radio", "aria-checked": isSelected };
  }

  if (bills.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t("bills.bill.noneTitle")}
        message={t("bills.bill.noneMessage")}
      />
    );
  }
  return (
    <ListCard title={t("bills.bill.open")}>
      {bills.map((bill) => (
        <ListRow
          key={bill.billNumber}
          title={t("bills.bill.dueOn", { date: formatDate(bill.dueDate, "dayMonth") })}
          subtitle={t("bills.bill.number", { number: bill.billNumber })}
          value={formatMoney(bill.amount, "TRY")}
          valueCaption={<BillStatus bill={bill} />}
          {...getRowAction(bill)}
        />
      ))}
    </ListCard>
  );
}
