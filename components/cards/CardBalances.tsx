import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { MoneyButton } from "@/components/MoneyButton";
import { ProgressBar } from "@/components/ProgressBar";
import { Row, Stack } from "@/components/Stack";
import { SummaryLine } from "@/components/SummaryLine";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { BankCard } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCapability } from "@/lib/policies/capabilities";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { size, space } from "@/styles/tokens";
import { Decimal } from "@/utils/money";

/** A longer `available` text can wrap the reward points below it, so they are left-aligned. */
const MAX_INLINE_AMOUNT_LENGTH = 14;

export function CardBalances({ card }: { card: BankCard }) {
  const { t } = useTranslation();
  const { formatBalance, formatNumber } = useFormat();
  const canPay = useCapability("pay");
  const navigation = useNavigation();
  const isCompact = useCompactLayout();
  const { limit, debt, dueDebt, virtual } = card;
  const creditBalance = card.billing?.creditBalance ?? "0";
  const available = formatBalance(card.available, "TRY");
  const isStacked = isCompact || available.length > MAX_INLINE_AMOUNT_LENGTH;
  const params = { cardId: card.id };
  const upcomingDebt = Decimal.sub(debt ?? 0, dueDebt ?? 0);
  return (
    <ListCard>
      <Row spread style={styles.row}>
        <Figure
          label={t(virtual ? "cards.virtual.available" : `cards.available.${card.kind}`)}
          value={available}
        />
        {card.billing && (
          <Figure
            align={isStacked ? undefined : "right"}
            label={t("cards.rewardPoints")}
            value={formatNumber(card.rewardPoints)}
          />
        )}
      </Row>
      {limit !== null && debt !== null && (
        <Row spread style={styles.row}>
          <Stack accessible style={styles.figure}>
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
              onPress={() => navigation.navigate("CardPayment", params)}
              style={styles.button}
            />
          )}
        </Row>
      )}
      {!new Decimal(creditBalance).isZero() && (
        <ListRow
          title={t("cards.creditBalance.title")}
          subtitle={card.canManage ? t("cards.creditBalance.hint") : undefined}
          value={formatBalance(creditBalance, "TRY")}
          valueColor="positive"
          trailing={card.canManage && <Icon name="chevron-forward" size={14} color="textMuted" />}
          onPress={
            card.canManage ? () => navigation.navigate("CardCreditBalance", params) : undefined
          }
        />
      )}
      {virtual && <MonthlyUsage {...virtual} />}
      {upcomingDebt.greaterThan(0) && (
        <Touchable
          style={styles.row}
          onPress={() => navigation.navigate("CardInstallments", params)}
        >
          <Row>
            <Stack fill>
              <SummaryLine
                label={t("cards.installments.title")}
                value={formatBalance(upcomingDebt.toFixed(2), "TRY")}
              />
            </Stack>
            <Icon name="chevron-forward" size={14} color="textMuted" />
          </Row>
        </Touchable>
      )}
    </ListCard>
  );
}

function MonthlyUsage({ monthlySpending, monthlyLimit }: NonNullable<BankCard["virtual"]>) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  const label = t("cards.virtual.usage", {
    spent: formatBalance(monthlySpending, "TRY"),
    limit: formatBalance(monthlyLimit, "TRY"),
  });
  return (
    <Stack gap="sm" style={styles.row}>
      <Text variant="caption" color="textMuted" tabular>
        {label}
      </Text>
      <ProgressBar label={label} ratio={Decimal.div(monthlySpending, monthlyLimit).toNumber()} />
    </Stack>
  );
}

function Figure({ label, value, align }: { label: string; value: string; align?: "right" }) {
  return (
    <Stack accessible style={styles.figure}>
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
  figure: { flexShrink: 1 },
  button: { minHeight: size.touchTarget, paddingHorizontal: space.md },
});
