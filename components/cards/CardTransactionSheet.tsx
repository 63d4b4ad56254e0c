import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { DetailList } from "@/components/DetailList";
import { IconTile } from "@/components/IconTile";
import { LargeAmount } from "@/components/LargeAmount";
import { Row } from "@/components/Stack";
import { useAfterDismissal } from "@/components/useAfterDismissal";
import type { ItemSheetProps } from "@/components/useItemSheet";
import { formatOriginalAmount, getTransactionTitle } from "@/lib/cards/names";
import { useFormat } from "@/lib/i18n/useFormat";
import { Decimal } from "@/utils/money";

import {
  APPEARANCES,
  type CardTransaction,
  getSignedAmount,
  getTransactionTile,
} from "./transactionAppearance";

/** The decline reasons that the holder can resolve on the card controls screen. */
const CONTROLLED_REASONS: CardTransaction["declineReason"][] = [
  "card_frozen",
  "online_disabled",
  "abroad_disabled",
  "contactless_disabled",
];

interface CardTransactionSheetProps extends ItemSheetProps {
  cardId: string;
  item: CardTransaction;
}

export function CardTransactionSheet({ cardId, item, isOpen, onClose }: CardTransactionSheetProps) {
  const { t } = useTranslation();
  const { language, formatDate, formatMoney, formatNumber } = useFormat();
  const navigation = useNavigation();
  const { deferCallback, runDeferred } = useAfterDismissal();
  const { disputeCaseId: caseId, disputeStatus, holdExpiresAt } = item;
  const isRefund = item.kind === "refund";
  const controlsAction = buildAction(t("cards.controls.title"), () =>
    navigation.navigate("CardControls", { cardId }),
  );

  function buildAction(label: string, navigate: () => void) {
    function closeAndNavigate() {
      deferCallback(navigate);
      onClose();
    }
    return { label, onPress: closeAndNavigate };
  }

  return (
    <BottomSheet
      title={getTransactionTitle(item, t)}
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={runDeferred}
    >
      <Row>
        <IconTile {...getTransactionTile(item)} />
        <LargeAmount
          currency="TRY"
          color={APPEARANCES[item.kind].color}
          {...getSignedAmount(item)}
        />
      </Row>
      {item.declineReason && (
        <Banner
          tone="warning"
          message={t(`cards.declineReasons.${item.declineReason}`)}
          action={CONTROLLED_REASONS.includes(item.declineReason) ? controlsAction : undefined}
        />
      )}
      {holdExpiresAt && (
        <Banner
          icon="time-outline"
          message={t("cards.transactions.pendingNote", {
            date: formatDate(holdExpiresAt, "longDate"),
          })}
        />
      )}
      {!new Decimal(item.uncollectedAmount).isZero() && (
        <Banner
          tone="warning"
          message={t("cards.transactions.uncollectedNote", {
            amount: formatMoney(item.uncollectedAmount, "TRY"),
          })}
        />
      )}
      {disputeStatus && (
        <Banner
          message={t(`cards.dispute.statuses.${disputeStatus}`)}
          action={
            caseId
              ? buildAction(t("cards.dispute.view"), () =>
                  navigation.navigate("SupportCase", { caseId }),
                )
              : undefined
          }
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
            label: t("cards.statements.originalAmount"),
            value: formatOriginalAmount(item, language),
          },
          {
            label: t("cards.transactions.authorizedAmount"),
            value:
              item.authorizedAmount &&
              item.authorizedAmount !== item.amount &&
              formatMoney(item.authorizedAmount, "TRY"),
          },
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
      {item.canDispute && (
        <Button
          variant="secondary"
          {...buildAction(t("cards.dispute.action"), () =>
            navigation.navigate("CardDispute", { transactionId: item.id }),
          )}
        />
      )}
    </BottomSheet>
  );
}
