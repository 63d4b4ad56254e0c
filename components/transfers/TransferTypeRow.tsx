import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { OptionSheet } from "@/components/OptionSheet";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useConfiguration } from "@/lib/api/useConfiguration";
import { useFormat } from "@/lib/i18n/useFormat";
import type { TransferType } from "@/lib/transfers/formValues";
import type { TransferPreview } from "@/lib/transfers/useTransferPreview";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { type Currency, Decimal } from "@/utils/money";

interface TransferTypeRowProps {
  preview: TransferPreview;
  currency: Currency;
  onChange: (type: TransferType) => void;
}

export function TransferTypeRow({ preview, currency, onChange }: TransferTypeRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isCompact = useCompactLayout();
  const fastLimit = formatMoney(useConfiguration().fastLimit, "TRY");
  const [isOpen, setIsOpen] = useState(false);
  const { type, availableTypes, fee } = preview;
  const feeText = new Decimal(fee).isZero()
    ? t("transfers.form.free")
    : t("transfers.form.fee", { amount: formatMoney(fee, currency) });

  return (
    <Row spread>
      <Stack style={isCompact ? styles.fullWidth : styles.summary}>
        <Row style={styles.title}>
          <Text variant="rowTitle">{t(`transfers.types.${type}`)}</Text>
          {type === availableTypes[0] && (
            <Badge tone="positive" label={t("transfers.form.suggested")} />
          )}
        </Row>
        <Text variant="caption" color="textMuted">
          {t(`transfers.typeHints.${type}`, { fastLimit })}
        </Text>
        <Text variant="caption" color="textMuted">
          {feeText}
        </Text>
      </Stack>
      {availableTypes.length > 1 && (
        <Button variant="text" label={t("common.change")} onPress={() => setIsOpen(true)} />
      )}
      <OptionSheet
        title={t("transfers.details.type")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={availableTypes.map((value) => ({
          value,
          title: t(`transfers.types.${value}`),
          subtitle: t(`transfers.typeHints.${value}`, { fastLimit }),
          icon: value === "eft" ? "time-outline" : "flash-outline",
        }))}
        value={type}
        onChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  fullWidth: { flexBasis: "100%" },
  title: { flexWrap: "wrap", rowGap: 0 },
});
