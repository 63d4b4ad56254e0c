import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { LargeAmount } from "@/components/LargeAmount";
import { Overline } from "@/components/Overline";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { type Currency, Decimal } from "@/utils/money";

interface WithdrawalCostProps {
  quote: Schemas["WithdrawalQuoteResponse"];
  currency: Currency;
}

export function WithdrawalCost({ quote, currency }: WithdrawalCostProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const formatCost = (amount: string) =>
    !new Decimal(amount).isZero() && formatMoney(amount, currency);
  const forfeitedProfit = formatCost(quote.forfeitedProfit);
  const loss = formatCost(quote.loss);
  const warning = loss
    ? t("participation.withdrawal.lossWarning", { amount: loss })
    : forfeitedProfit && t("participation.withdrawal.forfeitWarning", { amount: forfeitedProfit });

  return (
    <>
      <Banner
        tone={warning ? "warning" : "info"}
        message={warning || t("participation.withdrawal.noCost")}
      />
      <Card>
        <Stack>
          <Overline>{t("participation.withdrawal.payout")}</Overline>
          <LargeAmount amount={quote.payoutAmount} currency={currency} />
          <Text variant="caption" color="textMuted">
            {t("participation.withdrawal.closingNotice")}
          </Text>
        </Stack>
      </Card>
      <DetailList
        details={[
          { label: t("participation.principal"), value: formatMoney(quote.principal, currency) },
          {
            label: t("participation.withdrawal.forfeitedProfit"),
            value: forfeitedProfit,
            color: "warning",
          },
          { label: t("participation.withdrawal.loss"), value: loss, color: "negative" },
        ]}
      />
    </>
  );
}
