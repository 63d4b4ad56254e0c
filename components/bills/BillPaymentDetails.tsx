import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import { useAccountLabel } from "@/lib/accounts/useAccountLabel";
import type { BillPayment } from "@/lib/bills/queries";
import { getCardName } from "@/lib/cards/names";
import { useCards } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";

interface BillPaymentDetailsProps {
  payment: BillPayment;
  /** Shows only the biller, the subscriber number and the amount, for the code screen. */
  isBrief?: boolean;
}

export function BillPaymentDetails({ payment, isBrief }: BillPaymentDetailsProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const accountLabel = useAccountLabel(payment.accountId);
  const card = useCards().data?.find(({ id }) => id === payment.cardId);
  const isSubmitted = payment.status !== "draft";
  const biller = { label: t("bills.details.biller"), value: payment.billerName };
  const number = { label: t("bills.details.subscriberNumber"), value: payment.subscriberNumber };

  if (isBrief) {
    const amount = { label: t("common.amount"), value: formatMoney(payment.amount, "TRY") };
    return <DetailList details={[biller, number, amount]} />;
  }
  return (
    <DetailList
      details={[
        biller,
        { label: t("bills.details.holder"), value: payment.maskedHolderName },
        number,
        { label: t("bills.details.billNumber"), value: payment.billNumber },
        {
          label: t("bills.details.dueDate"),
          value: payment.dueDate && formatDate(payment.dueDate),
        },
        { label: t("bills.form.source"), value: card ? getCardName(card, t) : accountLabel },
        {
          label: t("common.date"),
          value: isSubmitted && formatDate(payment.debitedAt ?? payment.createdAt, "dateTime"),
        },
        { label: t("common.reference"), value: isSubmitted && payment.reference },
      ]}
    />
  );
}
