import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { type BulkPayment, isDatedAhead } from "@/lib/bulk/queries";
import { useFormat } from "@/lib/i18n/useFormat";

/** Shows a bulk payment's errors, then its warnings. */
export function BulkNotices({ bulkPayment }: { bulkPayment: BulkPayment }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { status, currency, invalidCount, repeatedCount, unpaidCount, shortfall, reading } =
    bulkPayment;
  const isDraft = status === "draft";
  const isUndecided = isDraft || status === "pending_approval";
  const isValid = invalidCount === 0;
  const { hiddenRowCount = 0, statedTotal } = reading ?? {};
  const shortfallText = shortfall && { amount: formatMoney(shortfall, currency) };

  const errors = [
    !isValid && t("bulk.invalidRows", { count: invalidCount }),
    bulkPayment.lacksApprovers && t("bulk.lacksApprovers"),
    shortfallText &&
      !isDatedAhead(bulkPayment) &&
      t(bulkPayment.isAwaitingFunds ? "bulk.awaitingFunds" : "bulk.shortfall", shortfallText),
    status === "failed" && t("bulk.failed"),
    bulkPayment.rejectReason && t("bulk.rejectReason", { reason: bulkPayment.rejectReason }),
  ];
  const warnings = [
    shortfallText && isDatedAhead(bulkPayment) && t("bulk.shortfallByDate", shortfallText),
    isUndecided && hiddenRowCount > 0 && t("bulk.hiddenRows", { count: hiddenRowCount }),
    isUndecided &&
      isValid &&
      statedTotal &&
      statedTotal !== bulkPayment.amount &&
      t("bulk.totalDiffers", { amount: formatMoney(statedTotal, currency) }),
    isUndecided && isValid && repeatedCount > 0 && t("bulk.repeatedRows", { count: repeatedCount }),
    bulkPayment.willNeedApproval && !errors.some(Boolean) && t("bulk.needsApproval"),
    !isDraft && unpaidCount > 0 && t("bulk.unpaidRows", { count: unpaidCount }),
  ];
  return (
    <>
      {errors.map(
        (message) => message && <Banner key={message} tone="negative" message={message} />,
      )}
      <DuplicateNotice bulkPayment={bulkPayment} />
      {warnings.map(
        (message) => message && <Banner key={message} tone="warning" message={message} />,
      )}
    </>
  );
}

export function DuplicateNotice({ bulkPayment: { duplicateOf } }: { bulkPayment: BulkPayment }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  if (!duplicateOf) return null;
  const { id: bulkPaymentId, fileName, createdAt } = duplicateOf;
  return (
    <Banner
      tone="warning"
      icon="copy-outline"
      message={t("bulk.duplicate", { fileName, date: formatDate(createdAt, "dayMonth") })}
      action={{
        label: t("bulk.openDuplicate"),
        onPress: () =>
          navigation.dispatch(StackActions.push("BulkPaymentDetail", { bulkPaymentId })),
      }}
    />
  );
}
