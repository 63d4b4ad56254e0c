import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { LargeAmount } from "@/components/LargeAmount";
import { Overline } from "@/components/Overline";
import { Skeleton } from "@/components/Skeleton";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";

interface AmountHeadlineProps extends ComponentProps<typeof LargeAmount> {
  label: string;
  caption?: string;
}

/** The main figure of a card, with its label above and a caption below. */
export function AmountHeadline({ label, caption, ...amountProps }: AmountHeadlineProps) {
  return (
    <Stack accessible>
      <Overline>{label}</Overline>
      <LargeAmount {...amountProps} />
      {caption !== undefined && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </Stack>
  );
}

export function HeadlineSkeleton() {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t("common.loading")}>
      <Stack gap="sm">
        <Skeleton width="35%" height={12} />
        <Skeleton width="65%" height={38} />
        <Skeleton width="45%" height={12} />
      </Stack>
    </Card>
  );
}
