import { useNavigation } from "@react-navigation/native";
import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormAmountField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { AmountCardSkeleton } from "@/components/accounts/AmountCardSkeleton";
import { Recalculating } from "@/components/calculators/Recalculating";
import { ZakatBreakdown } from "@/components/zakat/ZakatBreakdown";
import { ZakatSummary } from "@/components/zakat/ZakatSummary";
import { useFormat } from "@/lib/i18n/useFormat";
import { useDebouncedValues, useHasPendingAmount } from "@/lib/useDebouncedValues";
import { OUTSIDE_FIELDS, type OutsideTexts, useZakat } from "@/lib/zakat/useZakat";

const EMPTY_TEXTS: OutsideTexts = {
  outsideMoney: "",
  outsideGoldGrams: "",
  outsideTradeAssets: "",
  outsideDebts: "",
};

const SKELETON = (
  <>
    <AmountCardSkeleton />
    <SkeletonList rowCount={4} />
  </>
);

export function ZakatScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const form = useForm({ mode: "onTouched", defaultValues: EMPTY_TEXTS });
  const { control } = form;
  const texts = useDebouncedValues(form);
  const { query, isCurrent, isLoading } = useZakat(texts);

  const footer = query.data?.meetsNisab && (
    <SendButton
      control={control}
      texts={texts}
      amount={isCurrent ? query.data.amount : undefined}
    />
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <FormDiscardGuard control={control} />
      <QueryView query={query} skeleton={SKELETON}>
        {(zakat) => (
          <>
            <Recalculating isActive={isLoading}>
              <ZakatSummary zakat={zakat} />
              <ZakatBreakdown zakat={zakat} />
            </Recalculating>
            <Card>
              <Text variant="section" role="heading">
                {t("zakat.outsideTitle")}
              </Text>
              {OUTSIDE_FIELDS.map((name) => (
                <FormAmountField
                  key={name}
                  control={control}
                  name={name}
                  label={t(`zakat.fields.${name}`)}
                  currency={name === "outsideGoldGrams" ? "XAU" : "TRY"}
                  allowsZero
                  isOptional
                />
              ))}
            </Card>
            <Banner
              message={t("zakat.disclaimer", { time: formatDate(zakat.ratesAt, "dateTime") })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

interface SendButtonProps {
  control: Control<OutsideTexts>;
  texts: OutsideTexts;
  /** The zakat amount for `texts`, or undefined until the server has calculated it. */
  amount: string | undefined;
}

function SendButton({ control, texts, amount }: SendButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPendingAmount = useHasPendingAmount(control, texts);
  return (
    <MoneyButton
      label={t("zakat.send")}
      disabled={amount === undefined || hasPendingAmount}
      onPress={() => navigation.navigate("Billers", { kind: "donation", zakatAmount: amount })}
    />
  );
}
