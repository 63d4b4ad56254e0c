import type { ComponentProps } from "react";

import { LargeAmount } from "@/components/LargeAmount";
import { Overline } from "@/components/Overline";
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
