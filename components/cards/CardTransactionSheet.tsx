import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { DetailList } from "@/components/DetailList";
import { LargeAmount } from "@/components/LargeAmount";
import { useFormat } from "@/lib/i18n/useFormat";
import { Decimal } from "@/utils/money";

import {
  APPEARANCES,
  type CardTransaction,
  getSignedAmount,
  getTitle,
} from "./transactionAppearance";

interface CardTransactionSheetProps {
  item: CardTransaction;
  /** Runs once the sheet has faded out. */
  onDismissed: () => void;
}

/** Opens when it is mounted. */
export function CardTransactionSheet({ item, onDismissed }: CardTransactionSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber } = useFormat();
  const [isOpen, setIsOpen] = useState(true);
  const isRefund = item.kind === "refund";
  return (
    <BottomSheet
      title={getTitle(item, t)}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onDismissed={onDismissed}
    >
      <LargeAmount currency="TRY" color={APPEARANCES[item.kind].color} {...getSignedAmount(item)} />
      {item.declineReason && (
        <Banner tone="warning" message={t(`cards.declineReasons.${item.declineReason}`)} />
      )}
      <DetailList
        details={[
          {
            label: t("cards.transactions.kind"),
            value: t(`cards.transactions.kinds.${item.kind}`),
          },
          { label: t("common.date"), value: formatDate(item.createdAt, "dateTime") },
          {
            label: t("cards.transactions.category"),
            value: item.category && t(`cards.categories.${item.category}`),
          },
          {
            label: t("cards.transactions.channel"),
            value: item.channel && t(`cards.channels.${item.channel}`),
          },
          {
            label: t("cards.transactions.installmentCount"),
            value: item.installmentCount > 1 && String(item.installmentCount),
          },
          {
            label: t(
              isRefund ? "cards.transactions.pointsReturned" : "cards.transactions.pointsEarned",
            ),
            value: !new Decimal(item.rewardPoints).isZero() && formatNumber(item.rewardPoints),
          },
          {
            label: t("cards.transactions.refunded"),
            value:
              !new Decimal(item.refundedAmount).isZero() && formatMoney(item.refundedAmount, "TRY"),
          },
        ]}
      />
    </BottomSheet>
  );
}
