import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/BottomSheet";
import { Card } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { ListRow } from "@/components/ListRow";
import { Stack } from "@/components/Stack";
import { SummaryLine } from "@/components/SummaryLine";
import { Text } from "@/components/Text";
import type { LegalDocument } from "@/lib/loans/queries";

export function LegalDocumentView({ document }: { document: LegalDocument }) {
  const { t } = useTranslation();
  const reference = { label: t("common.reference"), value: document.reference };
  return (
    <>
      <DetailList title={document.title} details={[reference, ...document.facts]} />
      <Card>
        {document.sections.map(({ heading, text }, index) => (
          <Stack key={index} gap="xs">
            <Text variant="rowTitle" role="heading">
              {heading}
            </Text>
            <Text variant="secondary" selectable>
              {text}
            </Text>
          </Stack>
        ))}
      </Card>
      {document.table && <TableSheet table={document.table} />}
    </>
  );
}

/** Shows each row of the schedule as a card, because its columns do not fit a phone's width. */
function TableSheet({ table }: { table: NonNullable<LegalDocument["table"]> }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card flush>
      <ListRow icon="calendar-outline" title={table.heading} onPress={() => setIsOpen(true)} />
      <BottomSheet title={table.heading} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {table.rows.map(([number, ...cells]) => (
          <Card key={number}>
            <Stack gap="xs">
              <Text variant="section" role="heading">
                {t("loans.installmentNumber", { number })}
              </Text>
              {table.columns.slice(1).map((label, index) => (
                <SummaryLine key={label} label={label} value={cells[index] ?? ""} />
              ))}
            </Stack>
          </Card>
        ))}
      </BottomSheet>
    </Card>
  );
}
