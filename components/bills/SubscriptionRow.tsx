import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import type { BillSubscription } from "@/lib/bills/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { Decimal } from "@/utils/money";

import { BillStatus } from "./BillStatus";
import { CATEGORY_APPEARANCES } from "./appearances";

/** Shows the total of the open bills, with the date and status of the earliest. */
export function SubscriptionRow({ subscription }: { subscription: BillSubscription }) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const navigation = useNavigation();
  const { id, name, category, billerName, kind, bills } = subscription;
  const [firstBill] = bills;
  const summary = firstBill
    ? {
        subtitle: t("bills.bill.dueOn", { date: formatDate(firstBill.dueDate, "dayMonth") }),
        value: formatBalance(Decimal.sum(...bills.map(({ amount }) => amount)).toFixed(2), "TRY"),
        valueCaption: <BillStatus bill={firstBill} />,
      }
    : { subtitle: kind === "bill" ? `${billerName} · ${t("bills.bill.none")}` : billerName };
  return (
    <ListRow
      title={name}
      {...CATEGORY_APPEARANCES[category]}
      {...summary}
      onPress={() => navigation.navigate("BillSubscription", { subscriptionId: id })}
    />
  );
}
