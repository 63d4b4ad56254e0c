import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { DiscardGuard } from "@/components/DiscardGuard";
import { FormAmountField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { ZakatSummary } from "@/components/zakat/ZakatSummary";
import { ZakatWorking } from "@/components/zakat/ZakatWorking";
import { OUTSIDE_FIELDS, type OutsideTexts, useZakat } from "@/lib/zakat/useZakat";

const EMPTY_TEXTS: OutsideTexts = {
  outsideMoney: "",
  outsideGoldGrams: "",
  outsideTradeAssets: "",
  outsideDebts: "",
};

export function ZakatScreen({ navigation }: ScreenProps<"Zakat">) {
  const { t } = useTranslation();
  const { control, formState } = useForm({ mode: "onTouched", defaultValues: EMPTY_TEXTS });
  const { query, isCurrent } = useZakat({ ...EMPTY_TEXTS, ...useWatch({ control }) });

  const transfer = {
    amount: query.data?.amount,
    purpose: "donation",
    description: t("zakat.transferDescription"),
  } as const;
  const footer = query.data?.meetsNisab && (
    <MoneyButton
      label={t("zakat.send")}
      disabled={!isCurrent}
      onPress={() => navigation.navigate("TransferForm", transfer)}
    />
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <DiscardGuard hasInput={formState.isDirty} />
      <QueryView query={query}>
        {(zakat) => (
          <>
            <ZakatSummary zakat={zakat} />
            <ZakatWorking zakat={zakat} />
            <Banner message={t("zakat.disclaimer")} />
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
          </>
        )}
      </QueryView>
    </Screen>
  );
}
