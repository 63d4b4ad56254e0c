import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";

interface InstallmentStepperProps {
  count: number;
  maxCount: number;
  onChange: (count: number) => void;
}

export function InstallmentStepper({ count, maxCount, onChange }: InstallmentStepperProps) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="label">{t("loans.repayment.installmentCount")}</Text>
      <Row spread>
        <Row>
          <IconButton
            icon="remove-circle-outline"
            label={t("loans.repayment.fewer")}
            disabled={count <= 1}
            onPress={() => onChange(count - 1)}
          />
          <Text variant="figure" tabular aria-live="polite">
            {count}
          </Text>
          <IconButton
            icon="add-circle-outline"
            label={t("loans.repayment.more")}
            disabled={count >= maxCount}
            onPress={() => onChange(count + 1)}
          />
        </Row>
        <Chip
          label={`${t("loans.repayment.all")} (${maxCount})`}
          isSelected={count === maxCount}
          onPress={() => onChange(count === maxCount ? 1 : maxCount)}
        />
      </Row>
    </Stack>
  );
}
