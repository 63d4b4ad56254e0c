import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Transfer } from "@/lib/transfers/useTransfer";
import { formatIban } from "@/utils/iban";

/** The rows of a review step or a receipt. `isBrief` keeps what fits above a keyboard. */
export function TransferDetails({ transfer, isBrief }: { transfer: Transfer; isBrief?: boolean }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const isSubmitted = transfer.status !== "draft";
  const recipient = { label: t("transfers.details.recipient"), value: transfer.toName };
  const amounts = [
    { label: t("common.amount"), value: formatMoney(transfer.amount, transfer.currency) },
    { label: t("common.fee"), value: formatMoney(transfer.fee, transfer.currency) },
    { label: t("common.total"), value: formatMoney(transfer.total, transfer.currency) },
  ];
  if (isBrief) return <DetailList details={[recipient, ...amounts]} />;

  return (
    <DetailList
      details={[
        recipient,
        { label: t("transfers.details.iban"), value: formatIban(transfer.toIban) },
        { label: t("transfers.details.bank"), value: transfer.toBankName },
        ...amounts,
        { label: t("transfers.details.description"), value: transfer.description },
        { label: t("transfers.details.sender"), value: transfer.fromName },
        { label: t("transfers.details.senderIban"), value: formatIban(transfer.fromIban) },
        {
          label: t("common.date"),
          value: isSubmitted && formatDate(transfer.sentAt ?? transfer.createdAt, "dateTime"),
        },
        { label: t("transfers.details.valueDate"), value: formatDate(transfer.executionDate) },
        { label: t("common.reference"), value: isSubmitted && transfer.reference },
      ]}
    />
  );
}
