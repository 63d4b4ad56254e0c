import { useNavigation } from "@react-navigation/native";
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

/** The declines that the holder can prevent in the card's controls. */
const CONTROLLED_REASONS: CardTransaction["declineReason"][] = [
  "card_frozen",
  "online_disabled",
  "abroad_disabled",
  "contactless_disabled",
];

interface CardTransactionSheetProps {
  cardId: string;
  item: CardTransaction;
  /** Runs once the sheet has faded out. */
  onDismissed: () => void;
}

/** Opens when it is mounted. */
export function CardTransactionSheet({ cardId, item, onDismissed }: CardTransactionSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber } = useFormat();
  const navigation = useNavigation();
  const [state, setState] = useState<"open" | "closed" | "openingControls">("open");
  const isRefund = item.kind === "refund";
  const controlsAction = {
    label: t("cards.controls.title"),
    onPress: () => setState("openingControls"),
  };

  function handleDismissal() {
    onDismissed();
    if (state === "openingControls") navigation.navigate("CardControls", { cardId });
  }

  return (
    <BottomSheet
      title={getTitle(item, t)}
      isOpen={state === "open"}
      onClose={() => setState("closed")}
      onDismissed={handleDismissal}
    >
      <LargeAmount currency="TRY" color={APPEARANCES[item.kind].color} {...getSignedAmount(item)} />
      {item.declineReason && (
        <Banner
          tone="warning"
          message={t(`cards.declineReasons.${item.declineReason}`)}
          action={CONTROLLED_REASONS.includes(item.declineReason) ? controlsAction : undefined}
        />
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
