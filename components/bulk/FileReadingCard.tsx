import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { ListCard } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import type { Schemas } from "@/lib/api/types";
import { getColumnName } from "@/lib/bulk/columns";
import type { BulkPayment } from "@/lib/bulk/queries";
import { getUploadTarget, useFileUpload } from "@/lib/bulk/useFileUpload";

interface FileReadingCardProps {
  bulkPayment: BulkPayment;
  reading: Schemas["FileReading"];
}

/** Shows which sheet and columns were read, and which rows were skipped. */
export function FileReadingCard({ bulkPayment, reading }: FileReadingCardProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const upload = useFileUpload("replace");
  const { skippedRows, skippedRowCount } = reading;
  const isDraft = bulkPayment.status === "draft";
  // Collapses to one line if there are invalid rows, so that they appear higher on the screen.
  const isExpanded = bulkPayment.invalidCount === 0;
  const headings = reading.columns.map((column) => column.heading || getColumnName(column));
  const summary = [reading.sheetName, ...headings].filter(Boolean);

  return (
    <>
      {isExpanded && (
        <DetailList
          title={t("bulk.reading.title")}
          details={[
            { label: t("bulk.reading.sheet"), value: reading.sheetName },
            ...reading.columns.map((column) => ({
              label: t(`bulk.fields.${column.field}`),
              value: getColumnName(column),
            })),
            { label: t("bulk.reading.unreadColumns"), value: reading.unreadHeadings.join(", ") },
            { label: t("bulk.reading.unreadSheets"), value: reading.unreadSheetNames.join(", ") },
          ]}
        />
      )}
      {(skippedRowCount > 0 || isDraft) && (
        <ListCard>
          {skippedRowCount > 0 && (
            <ListRow
              icon="eye-off-outline"
              tone="warning"
              title={t("bulk.reading.skipped", { count: skippedRowCount })}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
          {isDraft && (
            <ListRow
              icon="grid-outline"
              title={t("bulk.reading.change")}
              subtitle={isExpanded ? t("bulk.reading.changeHint") : summary.join(", ")}
              disabled={upload.isRunning}
              onPress={() => upload.run(getUploadTarget(bulkPayment), { forceColumnPicker: true })}
            />
          )}
        </ListCard>
      )}
      <ErrorBanner error={upload.error} />
      <BottomSheet
        title={t("bulk.reading.skippedTitle")}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <ListCard>
          {skippedRows.map(({ number, reason, text }) => (
            <ListRow
              key={number}
              title={`${t("bulk.rowNumber", { number })} · ${t(`bulk.skipReasons.${reason}`)}`}
              subtitle={text}
            />
          ))}
        </ListCard>
        {skippedRowCount > skippedRows.length && (
          <Text variant="caption" color="textMuted">
            {t("bulk.reading.moreSkipped", { number: skippedRowCount - skippedRows.length })}
          </Text>
        )}
      </BottomSheet>
    </>
  );
}
