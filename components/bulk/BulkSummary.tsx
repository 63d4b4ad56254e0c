import { useTranslation } from "react-i18next";

import { LargeAmount } from "@/components/LargeAmount";
import { ProgressBar } from "@/components/ProgressBar";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { BulkPayment } from "@/lib/bulk/queries";

import { BulkNotices } from "./BulkNotices";
import { BulkStatusBadge } from "./BulkStatusBadge";
import { BulkTotals } from "./BulkTotals";

export function BulkSummary({ bulkPayment }: { bulkPayment: BulkPayment }) {
  const { t } = useTranslation();
  const { status, currency } = bulkPayment;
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
      <BulkNotices bulkPayment={bulkPayment} />
      {bulkPayment.invalidCount === 0 && <BulkTotals bulkPayment={bulkPayment} />}
    </>
  );
}
