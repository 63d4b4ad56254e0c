import { Badge } from "@/components/Badge";
import { LargeAmount } from "@/components/LargeAmount";
import { Row } from "@/components/Stack";
import type { Currency } from "@/utils/money";

interface ReviewAmountProps {
  amount: string;
  currency: Currency;
  badgeLabel: string;
}

/** The headline of a review step. */
export function ReviewAmount({ amount, currency, badgeLabel }: ReviewAmountProps) {
  return (
    <Row spread>
      <LargeAmount amount={amount} currency={currency} />
      <Badge tone="info" label={badgeLabel} />
    </Row>
  );
}
