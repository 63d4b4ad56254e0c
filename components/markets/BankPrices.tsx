import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import { getPriceFormat, type Rate } from "@/lib/markets/useRates";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { space } from "@/styles/tokens";

interface BankPricesProps {
  currency: Rate["currency"];
  prices: Pick<Rate, "buy" | "sell"> | undefined;
}

export function BankPrices({ currency, prices }: BankPricesProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const sellAlign = useCompactLayout() ? undefined : ("right" as const);
  const columns = [
    { label: t("markets.bankBuys"), price: prices?.buy, align: undefined },
    { label: t("markets.bankSells"), price: prices?.sell, align: sellAlign },
  ];
  return (
    <Row spread style={styles.prices}>
      {columns.map(({ label, price, align }) => (
        <Stack key={label} accessible>
          <Text variant="caption" color="textMuted" align={align}>
            {label}
          </Text>
          <Text variant="rowTitle" align={align} tabular>
            {price ? formatMoney(price, "TRY", getPriceFormat(currency)) : "–"}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  prices: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
