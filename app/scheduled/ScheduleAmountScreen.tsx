import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormAmountField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScheduleDetails } from "@/components/scheduled/ScheduleDetails";
import { useIsPhoneActive } from "@/lib/auth/activations";
import { useFormat } from "@/lib/i18n/useFormat";
import { useSchedule } from "@/lib/scheduled/useSchedules";
import { parseAmount } from "@/utils/amountInput";
import { Decimal } from "@/utils/money";

export function ScheduleAmountScreen({ navigation, route }: ScreenProps<"ScheduleAmount">) {
  const { t } = useTranslation();
  const isPhoneActive = useIsPhoneActive();
  const { language, formatDate } = useFormat();
  const { scheduledTransferId } = route.params;
  const query = useSchedule(scheduledTransferId);
  const { control, handleSubmit } = useForm({ mode: "onTouched", defaultValues: { amount: "" } });

  const openCodeStep = handleSubmit((values) => {
    const change = { amount: parseAmount(values.amount, language) };
    navigation.navigate("ScheduleChangeCode", { scheduledTransferId, change });
  });

  const footer = query.data && (
    <MoneyButton
      label={t(isPhoneActive ? "common.continue" : "transfers.review.confirm")}
      onPress={openCodeStep}
    />
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <FormDiscardGuard control={control} />
      <QueryView query={query}>
        {(schedule) => (
          <>
            <Card>
              <FormAmountField
                control={control}
                name="amount"
                label={t("scheduled.change.newAmount")}
                currency={schedule.currency}
                validate={(amount) =>
                  new Decimal(amount).eq(schedule.amount) ? t("scheduled.change.same") : undefined
                }
              />
            </Card>
            {schedule.nextDate && (
              <Banner
                message={t("scheduled.change.effect", {
                  date: formatDate(schedule.nextDate, "longDate"),
                })}
              />
            )}
            <ScheduleDetails schedule={schedule} isBrief />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
