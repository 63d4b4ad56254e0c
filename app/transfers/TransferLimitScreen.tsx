import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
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
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";
import { parseAmount } from "@/utils/amountInput";

export function TransferLimitScreen({ navigation }: ScreenProps<"TransferLimit">) {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();
  const api = useApi();
  const query = useApiQuery("/transfer-limit", {});
  const currentLimit = query.data?.limit;
  const { control, handleSubmit } = useForm({
    values: { limit: currentLimit ? formatNumber(currentLimit) : "" },
  });

  const change = useAction(async (limit: string | null) => {
    try {
      await api.PUT("/transfer-limit", { body: { limit } });
      showToast(t("transfers.limit.changed"));
    } catch (error) {
      if (!hasErrorCode(error, "limit_code_required")) throw error;
      navigation.navigate("TransferLimitCode", { limit });
    }
  });

  const footer = query.data && (
    <>
      <ErrorBanner error={change.error} />
      <MoneyButton
        label={t("transfers.limit.save")}
        isLoading={change.isRunning}
        onPress={handleSubmit(({ limit }) => change.run(parseAmount(limit, language)))}
      />
      {currentLimit && (
        <MoneyButton
          variant="text"
          label={t("transfers.limit.remove")}
          onPress={() => change.run(null)}
        />
      )}
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query} skeleton={<AmountCardSkeleton />}>
        {(usage) => (
          <>
            <LimitUsageCard {...usage} />
            <Card>
              <FormAmountField
                control={control}
                name="limit"
                label={t("transfers.limit.field")}
                hint={t("transfers.limit.hint")}
                currency="TRY"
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
