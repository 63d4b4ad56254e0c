import type { ComponentProps } from "react";

import { LargeAmount } from "./LargeAmount";
import { Overline } from "./Overline";
import { Stack } from "./Stack";
import { Text } from "./Text";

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
