import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard } from "@/components/Card";
import { MoneyButton } from "@/components/MoneyButton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { BankCard } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCapability } from "@/lib/policies/capabilities";
import { size, space } from "@/styles/tokens";
import { Decimal } from "@/utils/money";

export function CardBalances({ card, onPayDebt }: { card: BankCard; onPayDebt: () => void }) {
  const { t } = useTranslation();
  const { formatBalance, formatNumber } = useFormat();
  const canPay = useCapability("pay");
  const { limit, debt } = card;
  return (
    <ListCard>
      <Row spread style={styles.row}>
        <Figure
          label={t(`cards.available.${card.kind}`)}
          value={formatBalance(card.available, "TRY")}
        />
        {card.kind === "credit" && (
          <Figure
            align="right"
            label={t("cards.rewardPoints")}
            value={formatNumber(new Decimal(card.rewardPoints).floor().toFixed(), 0)}
          />
        )}
      </Row>
      {limit !== null && debt !== null && (
        <Row spread style={styles.row}>
          <Stack accessible>
            <Text variant="rowTitle" tabular>
              {t("cards.debt", { amount: formatBalance(debt, "TRY") })}
            </Text>
            <Text variant="caption" color="textMuted" tabular>
              {t("cards.limit", { amount: formatBalance(limit, "TRY") })}
            </Text>
          </Stack>
          {canPay && !new Decimal(debt).isZero() && (
            <MoneyButton
              variant="secondary"
              label={t("cards.actions.payDebt")}
              onPress={onPayDebt}
              style={styles.button}
            />
          )}
        </Row>
      )}
    </ListCard>
  );
}

function Figure({ label, value, align }: { label: string; value: string; align?: "right" }) {
  return (
    <Stack accessible>
      <Text variant="caption" color="textMuted" align={align}>
        {label}
      </Text>
      <Text variant="figure" tabular align={align}>
        {value}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  button: { minHeight: size.touchTarget, paddingHorizontal: space.md },
});
