import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { DetailList } from "@/components/DetailList";
import type { IconName } from "@/components/Icon";
import { LargeAmount } from "@/components/LargeAmount";
import { ListRow } from "@/components/ListRow";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import type { ColorName } from "@/styles/theme";
import { Decimal } from "@/utils/money";

import { CATEGORY_ICONS } from "./categories";

export type CardTransaction = Schemas["CardTransactionResponse"];

const APPEARANCES: Record<CardTransaction["kind"], { icon?: IconName; color: ColorName }> = {
  purchase: { color: "text" },
  declined: { icon: "close-circle-outline", color: "textMuted" },
  refund: { icon: "arrow-undo-outline", color: "positive" },
  debt_payment: { icon: "checkmark-done-outline", color: "positive" },
};

function getTitle(item: CardTransaction, t: TFunction): string {
  return item.merchantName || t(`cards.transactions.kinds.${item.kind}`);
}

function getSummary(item: CardTransaction, t: TFunction): string | false {
  if (item.kind === "debt_payment") return false;
  if (item.kind !== "purchase") return t(`cards.transactions.kinds.${item.kind}`);
  return item.installmentCount > 1
    ? t("cards.installments.count", { installmentCount: item.installmentCount })
    : t(`cards.categories.${item.category ?? "other"}`);
}

function getSignedAmount({ kind, amount }: CardTransaction) {
  return { amount: kind === "purchase" ? `-${amount}` : amount, signed: kind !== "declined" };
}

interface CardTransactionRowProps {
  item: CardTransaction;
  /** `time` is for a list that is grouped by day. */
  dateStyle: "time" | "dayMonth";
  onPress: () => void;
}

export function CardTransactionRow({ item, dateStyle, onPress }: CardTransactionRowProps) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const { icon, color } = APPEARANCES[item.kind];
  const { amount, signed } = getSignedAmount(item);
  return (
    <ListRow
      icon={icon ?? CATEGORY_ICONS[item.category ?? "other"]}
      title={getTitle(item, t)}
      subtitle={[getSummary(item, t), formatDate(item.createdAt, dateStyle)]
        .filter(Boolean)
        .join(" · ")}
      value={formatBalance(amount, "TRY", { signed })}
      valueColor={color}
      onPress={onPress}
    />
  );
}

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
