import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import { useFormat } from "@/lib/i18n/useFormat";
import { formatEasyAddress } from "@/lib/transfers/easyAddress";
import type { Transfer, TransferDetail } from "@/lib/transfers/useTransfer";
import { formatIban } from "@/utils/iban";

interface TransferDetailsProps {
  transfer: Transfer & Partial<TransferDetail>;
  /** Shows only the recipient and the amounts, which fit above the keyboard. */
  isBrief?: boolean;
}

/** The rows of a review step or a receipt. */
export function TransferDetails({ transfer, isBrief }: TransferDetailsProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const { status, currency } = transfer;
  const isSubmitted = status !== "draft";
  const hasValueDate = isSubmitted
    ? status === "queued" || transfer.sentAt !== null
    : !transfer.willNeedApproval;
  const recipient = { label: t("transfers.details.recipient"), value: transfer.toName };
  const amounts = [
    { label: t("common.amount"), value: formatMoney(transfer.amount, currency) },
    { label: t("common.fee"), value: formatMoney(transfer.fee, currency) },
    { label: t("common.total"), value: formatMoney(transfer.total, currency) },
  ];
  if (isBrief) return <DetailList details={[recipient, ...amounts]} />;

  return (
    <DetailList
      details={[
        recipient,
        {
          label: t("transfers.recipient.modes.easyAddress"),
          value: transfer.easyAddress && formatEasyAddress(transfer.easyAddress),
        },
        { label: t("transfers.details.iban"), value: formatIban(transfer.toIban) },
        { label: t("transfers.details.bank"), value: transfer.toBankName },
        ...amounts,
        { label: t("transfers.details.description"), value: transfer.description },
        { label: t("transfers.details.saleReference"), value: transfer.saleReference },
        { label: t("transfers.details.invoiceReference"), value: transfer.invoiceReference },
        {
          label: t("transfers.details.purpose"),
          value: t(`transfers.purposes.${transfer.purpose}`),
        },
        { label: t("transfers.details.sender"), value: transfer.fromName },
        { label: t("transfers.details.senderIban"), value: formatIban(transfer.fromIban) },
        { label: t("transfers.details.maker"), value: isSubmitted && transfer.makerName },
        {
          label: t(`transfers.details.${status === "rejected" ? "rejectedBy" : "approvedBy"}`),
          value: transfer.approverName,
        },
        {
          label: t("common.date"),
          value: isSubmitted && formatDate(transfer.sentAt ?? transfer.createdAt, "dateTime"),
        },
        {
          label: t("transfers.details.valueDate"),
          value: hasValueDate && formatDate(transfer.executionDate),
        },
        {
          label: t("transfers.details.reversedAt"),
          value: transfer.correctedAt && formatDate(transfer.correctedAt, "dateTime"),
        },
        { label: t("common.reference"), value: isSubmitted && transfer.reference },
      ]}
    />
  );
}
