import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AmountField } from "@/components/AmountField";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { getAccountName } from "@/lib/accounts/names";
import { getErrorField } from "@/lib/api/errors";
import type { Account } from "@/lib/api/types";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useFormat } from "@/lib/i18n/useFormat";
import { getTradeMode, type TradeLeg } from "@/lib/markets/tradeSelection";
import type { TradeForm } from "@/lib/markets/useTradeForm";
import { space } from "@/styles/tokens";
import { Decimal } from "@/utils/money";

interface TradeAmountCardProps {
  form: TradeForm;
  source: Account;
  target: Account;
  isLocked: boolean;
}

/** Either leg takes the amount, and the quote fills in the other. */
export function TradeAmountCard({ form, source, target, isLocked }: TradeAmountCardProps) {
  const { t } = useTranslation();
  const { formatBalance, formatMoney, formatNumber } = useFormat();
  const { pair, input, amount, quoting } = form;
  const { quote } = quoting;
  const isBuying = getTradeMode(pair) === "buy";
  const legs: TradeLeg[] = isBuying ? ["toAmount", "fromAmount"] : ["fromAmount", "toAmount"];

  function findError(leg: TradeLeg): string | undefined {
    if (leg === input.field && input.text && amount === null) {
      return t("common.validation.amountInvalid");
    }
    if (getErrorField(quoting.error) === leg) return getErrorMessage(quoting.error);
    if (leg !== "fromAmount" || !quote) return undefined;
    if (quote.exceedsLimit) return t("common.errors.limit_exceeded");
    const shortfall = quote.shortfall && formatMoney(quote.shortfall, pair.from);
    return shortfall ? t("common.errors.insufficient_funds", { shortfall }) : undefined;
  }

  return (
    <Card style={styles.card}>
      {legs.map((leg) => {
        const currency = leg === "fromAmount" ? pair.from : pair.to;
        const isTyped = leg === input.field;
        const isAdjusted = isTyped && quote && quote[leg] !== amount;
        return (
          <AmountField
            key={leg}
            label={t(
              leg === "toAmount"
                ? "markets.trade.receive"
                : isBuying
                  ? "markets.trade.pay"
                  : "markets.trade.give",
            )}
            currency={currency}
            editable={!isLocked}
            value={isTyped ? input.text : quote ? formatNumber(quote[leg]) : ""}
            onChangeText={(text) => form.setInput({ field: leg, text })}
            error={findError(leg)}
            hint={
              isAdjusted
                ? t("markets.trade.adjusted", { amount: formatMoney(quote[leg], currency) })
                : undefined
            }
          />
        );
      })}
      <Stack>
        <Text variant="caption" color="textMuted">
          {`${getAccountName(source, t)} → ${getAccountName(target, t)}`}
        </Text>
        <Row spread style={styles.balance}>
          <Text variant="caption" color="textMuted">
            {t("common.available", { amount: formatBalance(source.available, pair.from) })}
          </Text>
          <Button
            variant="text"
            label={t("markets.trade.useAll")}
            disabled={new Decimal(source.available).isZero()}
            onPress={() => form.setInput({ field: "useAll", text: "" })}
          />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingBottom: space.xs },
  balance: { rowGap: 0 },
});
