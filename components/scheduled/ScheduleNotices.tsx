import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useConfiguration } from "@/lib/api/useConfiguration";
import { useFormat } from "@/lib/i18n/useFormat";
import type { ScheduleDetail } from "@/lib/scheduled/useSchedules";

/** Explains why the next run will wait or fail. */
export function ScheduleNotices({ schedule }: { schedule: ScheduleDetail }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const fastLimit = formatMoney(useConfiguration().fastLimit, "TRY");
  if (schedule.nextDate === null) return null;
  return (
    <>
      {schedule.addressProblem && <AddressProblemBanner schedule={schedule} />}
      {schedule.willNeedApproval && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          message={t("scheduled.review.needsApproval")}
        />
      )}
      {schedule.waitsForBusinessDay && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={t("scheduled.review.waitsForBusinessDay", { fastLimit })}
        />
      )}
    </>
  );
}

function AddressProblemBanner({ schedule }: { schedule: ScheduleDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: scheduledTransferId, newHolderIban, newHolderName } = schedule;
  if (!newHolderIban) return <Banner tone="negative" message={t("scheduled.address.removed")} />;

  const action = {
    label: t("scheduled.address.accept"),
    onPress: () =>
      navigation.navigate("ScheduleChangeCode", { scheduledTransferId, change: { newHolderIban } }),
  };
  return (
    <Banner
      tone="negative"
      message={t("scheduled.address.holderChanged", { name: newHolderName })}
      action={schedule.canChange ? action : undefined}
    />
  );
}
