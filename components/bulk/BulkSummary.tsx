import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { LargeAmount } from "@/components/LargeAmount";
import { ProgressBar } from "@/components/ProgressBar";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { BulkPayment } from "@/lib/bulk/queries";
import { useFormat } from "@/lib/i18n/useFormat";

import { BulkStatusBadge } from "./BulkStatusBadge";
import { BulkTotals } from "./BulkTotals";

export function BulkSummary({ bulkPayment }: { bulkPayment: BulkPayment }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { status, currency, invalidCount, repeatedCount, unpaidCount, shortfall, rejectReason } =
    bulkPayment;
  const isDraft = status === "draft";
  const isValid = invalidCount === 0;
  const progress = t("bulk.progress", {
    done: bulkPayment.processedCount,
    total: bulkPayment.paymentCount,
  });

  return (
    <>
      <Stack gap="xs">
        <Row spread>
          <Text variant="rowTitle" color="textMuted">
            {bulkPayment.fileName}
          </Text>
          <BulkStatusBadge status={status} />
        </Row>
        <LargeAmount amount={bulkPayment.amount} currency={currency} />
      </Stack>
      {status === "processing" && (
        <Stack gap="sm">
          <ProgressBar
            ratio={bulkPayment.processedCount / bulkPayment.paymentCount}
            label={progress}
          />
          <Text variant="caption" color="textMuted" tabular>
            {progress}
          </Text>
        </Stack>
      )}
      {!isValid && (
        <Banner tone="negative" message={t("bulk.invalidRows", { count: invalidCount })} />
      )}
      {shortfall && (
        <Banner
          tone="negative"
          message={t("bulk.shortfall", { amount: formatMoney(shortfall, currency) })}
        />
      )}
      {isDraft && isValid && repeatedCount > 0 && (
        <Banner tone="warning" message={t("bulk.repeatedRows", { count: repeatedCount })} />
      )}
      {isValid && !shortfall && bulkPayment.willNeedApproval && (
        <Banner tone="warning" message={t("bulk.needsApproval")} />
      )}
      {!isDraft && unpaidCount > 0 && (
        <Banner tone="warning" message={t("bulk.unpaidRows", { count: unpaidCount })} />
      )}
      {rejectReason && (
        <Banner tone="negative" message={t("bulk.rejectReason", { reason: rejectReason })} />
      )}
      {isValid && <BulkTotals bulkPayment={bulkPayment} />}
    </>
  );
}
