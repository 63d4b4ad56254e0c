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
import type { TradeLeg } from "@/lib/markets/tradeSelection";
import { space } from "@/styles/tokens";
import { type Currency, Decimal } from "@/utils/money";

import { useTrade } from "./TradeProvider";

/** Renders both amount fields. The user types in either one, and the quote fills the other. */
export function TradeAmountCard({ source, target }: { source: Account; target: Account }) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  const isBuying = source.currency === "TRY";
  const fromField = (
    <LegField
      key="from"
      leg="fromAmount"
      currency={source.currency}
      label={t(isBuying ? "markets.trade.pay" : "markets.trade.give")}
    />
  );
  const toField = (
    <LegField
      key="to"
      leg="toAmount"
      currency={target.currency}
      label={t("markets.trade.receive")}
    />
  );

  return (
    <Card style={styles.card}>
      {isBuying ? [toField, fromField] : [fromField, toField]}
      <Row spread style={styles.balance}>
        <Stack style={styles.accounts}>
          <Text variant="caption" color="textMuted">
            {`${getAccountName(source, t)} → ${getAccountName(target, t)}`}
          </Text>
          <Text variant="caption" color="textMuted">
            {t("common.available", { amount: formatBalance(source.available, source.currency) })}
          </Text>
        </Stack>
        <UseAllButton source={source} />
      </Row>
    </Card>
  );
}

interface LegFieldProps {
  leg: TradeLeg;
  currency: Currency;
  label: string;
}

function LegField({ leg, currency, label }: LegFieldProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const { field, text, amount, setInput, quoting, confirmation } = useTrade();
  const { quote } = quoting;
  const isTyped = leg === field;
  const quotedText = quote ? formatNumber(quote[leg]) : "";
  const isAdjusted = isTyped && quote && quote[leg] !== amount;

  function findError(): string | undefined {
    if (isTyped && text && amount === null) return t("common.validation.amountInvalid");
    if (getErrorField(quoting.error) === leg) return getErrorMessage(quoting.error);
    if (leg !== "fromAmount" || !quote) return undefined;
    const shortfall = quote.shortfall && formatMoney(quote.shortfall, currency);
    return shortfall ? t("common.errors.insufficient_funds", { shortfall }) : undefined;
  }

  return (
    <AmountField
      label={label}
      currency={currency}
      editable={!confirmation.isSubmitting}
      value={isTyped ? text : quotedText}
      onChangeText={(nextText) => setInput({ currency, text: nextText })}
      error={findError()}
      hint={
        isAdjusted
          ? t("markets.trade.adjusted", { amount: formatMoney(quote[leg], currency) })
          : undefined
      }
    />
  );
}

function UseAllButton({ source }: { source: Account }) {
  const { t } = useTranslation();
  const { setInput } = useTrade();
  return (
    <Button
      variant="text"
      label={t("markets.trade.useAll")}
      disabled={new Decimal(source.available).isZero()}
      onPress={() => setInput({ currency: source.currency, text: "", isUsingAll: true })}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingBottom: space.sm },
  balance: { rowGap: 0 },
  accounts: { flexShrink: 1 },
});
