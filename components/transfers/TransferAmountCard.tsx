import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { FormAmountField, FormTextField } from "@/components/FormFields";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Account } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { useTransferPreview } from "@/lib/transfers/useTransferPreview";
import { parseAmount } from "@/utils/amountInput";
import { validateIban } from "@/utils/iban";
import { Decimal } from "@/utils/money";

export interface TransferFormValues {
  toIban: string;
  toName: string;
  amount: string;
  description: string;
}

export function TransferAmountCard({
  control,
  source,
}: {
  control: Control<TransferFormValues>;
  source: Account;
}) {
  const { t } = useTranslation();
  const { language, formatMoney } = useFormat();
  const [toIban, amountText] = useWatch({ control, name: ["toIban", "amount"] });
  const amount = parseAmount(amountText, language);
  const isComplete = amount !== null && new Decimal(amount).greaterThan(0) && validateIban(toIban);
  const { preview } = useTransferPreview(
    isComplete ? { fromAccountId: source.id, toIban, amount } : null,
  );
  const shortfall = preview?.shortfall && formatMoney(preview.shortfall, source.currency);

  return (
    <Card>
      <FormAmountField
        control={control}
        name="amount"
        label={t("common.amount")}
        currency={source.currency}
        error={shortfall ? t("transfers.form.shortfall", { amount: shortfall }) : undefined}
      />
      {preview && (
        <Stack>
          <Row>
            <Text variant="rowTitle">{t(`transfers.types.${preview.type}`)}</Text>
            <Badge tone="positive" label={t("transfers.form.suggested")} />
          </Row>
          <Text variant="caption" color="textMuted">
            {t(`transfers.typeHints.${preview.type}`)}
          </Text>
        </Stack>
      )}
      <FormTextField
        control={control}
        name="description"
        label={t("transfers.form.description")}
        maxLength={200}
        isOptional
      />
    </Card>
  );
}
