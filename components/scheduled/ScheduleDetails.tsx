import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import { useAccountLabel } from "@/lib/accounts/useAccountLabel";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Schedule } from "@/lib/scheduled/useSchedules";
import { formatEasyAddress } from "@/lib/transfers/easyAddress";
import { formatIban } from "@/utils/iban";

/** `isBrief` shows only the recipient, amount, frequency and date, which fit above the keyboard. */
export function ScheduleDetails({ schedule, isBrief }: { schedule: Schedule; isBrief?: boolean }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const sourceLabel = useAccountLabel(schedule.fromAccountId);
  const { currency, frequency, endDate, purpose } = schedule;
  const isRecurring = frequency !== "once";

  const recipient = { label: t("transfers.details.recipient"), value: schedule.toName };
  const terms = [
    { label: t("common.amount"), value: formatMoney(schedule.amount, currency) },
    { label: t("scheduled.details.frequency"), value: t(`scheduled.frequencies.${frequency}`) },
    {
      label: t(isRecurring ? "scheduled.details.startDate" : "scheduled.details.date"),
      value: formatDate(schedule.startDate, "longDate"),
    },
  ];
  if (isBrief) return <DetailList details={[recipient, ...terms]} />;

  const ending = endDate ? formatDate(endDate, "longDate") : t("scheduled.endings.never");
  return (
    <DetailList
      details={[
        recipient,
        {
          label: t("transfers.recipient.modes.easyAddress"),
          value: schedule.easyAddress && formatEasyAddress(schedule.easyAddress),
        },
        { label: t("transfers.details.iban"), value: formatIban(schedule.toIban) },
        { label: t("transfers.details.bank"), value: schedule.toBankName },
        ...terms,
        { label: t("scheduled.details.ending"), value: isRecurring && ending },
        { label: t("scheduled.details.fee"), value: formatMoney(schedule.estimatedFee, currency) },
        { label: t("transfers.details.description"), value: schedule.description },
        {
          label: t("transfers.details.purpose"),
          value: purpose && t(`transfers.purposes.${purpose}`),
        },
        { label: t("transfers.form.source"), value: sourceLabel },
      ]}
    />
  );
}
