import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner, ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormAmountField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { AmountCardSkeleton } from "@/components/accounts/AmountCardSkeleton";
import { LimitUsageCard } from "@/components/transfers/LimitUsageCard";
import { hasErrorCode } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useConfiguration } from "@/lib/api/useConfiguration";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";
import { parseAmount } from "@/utils/amountInput";
import { Decimal } from "@/utils/money";

export function TransferLimitScreen({ navigation }: ScreenProps<"TransferLimit">) {
  const { t } = useTranslation();
  const { language, formatDate, formatMoney, formatNumber } = useFormat();
  const api = useApi();
  const query = useApiQuery("/transfer-limit", {});
  const maximum = useConfiguration().maxDailyTransferLimit;
  const currentLimit = query.data?.pendingRise?.limit ?? query.data?.limit;
  const { control, handleSubmit } = useForm({
    values: { limit: currentLimit ? formatNumber(currentLimit) : "" },
  });

  const change = useAction(async (limit: string | null) => {
    if (limit === null) return;
    try {
      await api.PUT("/transfer-limit", { body: { limit } });
      showToast(t("transfers.limit.changed"));
    } catch (error) {
      if (!hasErrorCode(error, "limit_code_required")) throw error;
      navigation.navigate("TransferLimitCode", { limit });
    }
  });

  function validateLimit(limit: string) {
    if (new Decimal(limit).lte(Decimal.max(maximum, currentLimit ?? 0))) return;
    return t("auth.errors.limit_above_maximum", { maximum: formatMoney(maximum, "TRY") });
  }

  const footer = query.data && (
    <>
      <ErrorBanner error={change.error} />
      <MoneyButton
        label={t("transfers.limit.save")}
        isLoading={change.isRunning}
        onPress={handleSubmit(({ limit }) => change.run(parseAmount(limit, language)))}
      />
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query} skeleton={<AmountCardSkeleton />}>
        {(usage) => (
          <>
            <LimitUsageCard {...usage} />
            {usage.pendingRise && (
              <Banner
                icon="time-outline"
                message={t("transfers.limit.pendingRise", {
                  amount: formatMoney(usage.pendingRise.limit, "TRY"),
                  time: formatDate(usage.pendingRise.effectiveAt, "dateTime"),
                })}
              />
            )}
            <Card>
              <FormAmountField
                control={control}
                name="limit"
                label={t("transfers.limit.field")}
                hint={t("transfers.limit.hint")}
                currency="TRY"
                validate={validateLimit}
              />
            </Card>
            <Text variant="caption" color="textMuted">
              {t("transfers.limit.scope")}
            </Text>
          </>
        )}
      </QueryView>
      <FormDiscardGuard control={control} />
    </Screen>
  );
}
