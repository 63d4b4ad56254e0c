import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ErrorBanner } from "@/components/Banner";
import { ListCard } from "@/components/Card";
import { DateField } from "@/components/DateField";
import { Stack } from "@/components/Stack";
import { SwitchRow } from "@/components/SwitchRow";
import { getToday } from "@/lib/accounts/statementFilter";
import type { BulkPayment, OptionsAction } from "@/lib/bulk/queries";
import { space } from "@/styles/tokens";

const MAX_LEAD_DAY_COUNT = 60;

function getDayAfterToday(dayCount: number): string {
  return formatISO(addDays(parseISO(getToday()), dayCount), { representation: "date" });
}

export function BulkOptions({ draft, action }: { draft: BulkPayment; action: OptionsAction }) {
  const { t } = useTranslation();
  const { isPayroll, paymentDate } = draft;
  return (
    <>
      <ListCard>
        <SwitchRow
          icon="lock-closed-outline"
          title={t("bulk.options.payroll")}
          subtitle={t("bulk.options.payrollHint")}
          isOn={isPayroll}
          disabled={action.isRunning}
          onChange={(isOn) => action.run({ isPayroll: isOn, paymentDate })}
        />
        <Stack>
          <SwitchRow
            icon="calendar-outline"
            title={t("bulk.options.later")}
            isOn={paymentDate !== null}
            disabled={action.isRunning}
            onChange={(isOn) =>
              action.run({ isPayroll, paymentDate: isOn ? getDayAfterToday(1) : null })
            }
          />
          {paymentDate !== null && (
            <Stack style={styles.date}>
              <DateField
                label={t("bulk.paymentDate")}
                hint={t("bulk.options.dateHint")}
                value={paymentDate}
                minimumDate={getDayAfterToday(1)}
                maximumDate={getDayAfterToday(MAX_LEAD_DAY_COUNT)}
                onChange={(day) => action.run({ isPayroll, paymentDate: day })}
              />
            </Stack>
          )}
        </Stack>
      </ListCard>
      <ErrorBanner error={action.error} />
    </>
  );
}

const styles = StyleSheet.create({ date: { padding: space.lg, paddingTop: space.xs } });
