import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { DetailList } from "@/components/DetailList";
import { MoneyCodeStep } from "@/components/MoneyCodeStep";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import { useSchedule } from "@/lib/scheduled/useSchedules";
import { useApi } from "@/lib/services";
import { formatIban } from "@/utils/iban";

export function ScheduleChangeCodeScreen({ route }: ScreenProps<"ScheduleChangeCode">) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const api = useApi();
  const { scheduledTransferId, change } = route.params;
  const path = { id: scheduledTransferId };
  const schedule = useSchedule(scheduledTransferId).data;
  const changed = schedule && {
    amount: change.amount ?? schedule.amount,
    currency: schedule.currency,
    recipient: (change.newHolderIban && schedule.newHolderName) || schedule.toName,
    iban: change.newHolderIban ?? schedule.toIban,
  };

  const action = useSubjectAction(
    {
      path: "/scheduled-transfers/{id}",
      id: scheduledTransferId,
      resultScreen: {
        name: "ScheduledTransferDetail",
        params: { scheduledTransferId, result: "changed" },
      },
    },
    (header, proof: OtpProof) => {
      const request = { params: { header, path }, body: { ...change, ...proof } };
      return getData(api.POST("/scheduled-transfers/{id}/changes", request));
    },
  );

  return (
    <MoneyCodeStep
      action={action}
      subjectKey={JSON.stringify([scheduledTransferId, schedule?.amount, change])}
      reviewed={changed ?? null}
      requestChallenge={() =>
        getData(
          api.POST("/scheduled-transfers/{id}/changes/challenge", {
            params: { path },
            body: change,
          }),
        )
      }
    >
      {changed && (
        <DetailList
          details={[
            { label: t("transfers.details.recipient"), value: changed.recipient },
            { label: t("transfers.details.iban"), value: formatIban(changed.iban) },
            {
              label: t(change.amount ? "scheduled.change.newAmount" : "common.amount"),
              value: formatMoney(changed.amount, changed.currency),
            },
          ]}
        />
      )}
    </MoneyCodeStep>
  );
}
