import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AccountPicker } from "@/components/AccountPicker";
import { Banner } from "@/components/Banner";
import { QueryView } from "@/components/QueryView";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SkeletonList } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { CardPicker } from "@/components/cards/CardPicker";
import { StaleRatesBanner } from "@/components/markets/StaleRatesBanner";
import type { GoldPayment } from "@/lib/gold/useGoldPayment";
import { useFormat } from "@/lib/i18n/useFormat";
import { useRates } from "@/lib/markets/useRates";
import { Decimal } from "@/utils/money";

const SOURCES = ["account", "card"] as const;

interface PaymentFieldsProps {
  payment: GoldPayment;
  grams: number;
  /** Called when the payment source changes, and when the user leaves the form to add gold. */
  onChange: () => void;
}

export function PaymentFields({ payment, grams, onChange }: PaymentFieldsProps) {
  const { t } = useTranslation();
  const isCard = payment.source === "card";
  const Source = isCard ? CardSource : AccountSource;
  return (
    <>
      <SegmentedControl
        options={SOURCES.map((value) => ({ value, label: t(`gold.sources.${value}`) }))}
        value={payment.source}
        onChange={(source) => {
          payment.setSource(source);
          onChange();
        }}
      />
      <QueryView<unknown>
        isInline
        query={isCard ? payment.cardsQuery : payment.accountsQuery}
        skeleton={<SkeletonList rowCount={1} />}
      >
        {() => (
          <Source
            payment={payment}
            grams={grams}
            onChange={onChange}
            onSelect={(id) => {
              payment.setChosenId(id);
              onChange();
            }}
          />
        )}
      </QueryView>
    </>
  );
}

interface SourceProps extends PaymentFieldsProps {
  onSelect: (id: string) => void;
}

function AccountSource({ payment: { accounts, account }, grams, onSelect, onChange }: SourceProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const missingGrams = Decimal.sub(grams, account?.available ?? 0);
  const toAmount = missingGrams.toFixed(2);

  function openTrade() {
    onChange();
    navigation.navigate("Trade", { toCurrency: "XAU", toAccountId: account?.id, toAmount });
  }

  return (
    <>
      {account && (
        <AccountPicker
          label={t("gold.sources.account")}
          accounts={accounts}
          accountId={account.id}
          onChange={onSelect}
        />
      )}
      {missingGrams.greaterThan(0) && (
        <Banner
          tone="warning"
          message={
            account
              ? t("gold.form.missingGold", { amount: formatMoney(toAmount, "XAU") })
              : t("gold.form.noAccount")
          }
          action={{
            label: t("gold.form.buyGold"),
            onPress: openTrade,
          }}
        />
      )}
    </>
  );
}

function CardSource({ payment: { cards, sourceId }, grams, onSelect }: SourceProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const rate = useRates().data?.find(({ currency }) => currency === "XAU");
  if (!sourceId) return <Banner tone="warning" message={t("gold.form.noCard")} />;
  return (
    <>
      <CardPicker
        label={t("gold.sources.card")}
        cards={cards}
        cardId={sourceId}
        onChange={onSelect}
      />
      <StaleRatesBanner rates={rate && [rate]} />
      {rate && (
        <Text variant="caption" color="textMuted">
          {t("gold.form.estimate", {
            amount: formatMoney(Decimal.mul(grams, rate.sell).toFixed(), "TRY"),
          })}
        </Text>
      )}
    </>
  );
}
