import { useTranslation } from "react-i18next";

import { type Detail, DetailList } from "@/components/DetailList";
import { getAccountLabel } from "@/lib/accounts/names";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { getCardName } from "@/lib/cards/names";
import { useCards } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";

interface PaymentDetailsProps {
  /** The merchant or the ATM. */
  counterparty?: Detail;
  cardId?: string | null;
  accountId?: string | null;
  /** `completedAt` and `reference` are set only for a receipt. */
  completedAt?: string | null;
  reference?: string;
}

/** Lists the details on the review step or receipt of a card debt payment or a QR payment. */
export function PaymentDetails({
  counterparty,
  cardId,
  accountId,
  completedAt,
  reference,
}: PaymentDetailsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const card = useCards().data?.find((item) => item.id === cardId);
  const account = useAccounts().data?.find((item) => item.id === accountId);
  return (
    <DetailList
      details={[
        ...(counterparty ? [counterparty] : []),
        { label: t("cards.card"), value: card && getCardName(card, t) },
        {
          label: t("common.account"),
          value: account && getAccountLabel(account, t),
        },
        { label: t("common.date"), value: completedAt && formatDate(completedAt, "dateTime") },
        { label: t("common.reference"), value: reference },
      ]}
    />
  );
}
