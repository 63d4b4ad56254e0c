import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { DetailList } from "@/components/DetailList";
import { OtpStep } from "@/components/OtpStep";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { useUser } from "@/lib/session/store";
import { showToast } from "@/lib/toast";

export function TransferLimitCodeScreen({ navigation, route }: ScreenProps<"TransferLimitCode">) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const api = useApi();
  const user = useUser();
  const { limit } = route.params;
  const change = useAction(async (proof: OtpProof) => {
    const { pendingRise } = await getData(api.PUT("/transfer-limit", { body: { limit, proof } }));
    showToast(t(pendingRise ? "transfers.limit.riseConfirmed" : "transfers.limit.changed"));
    navigation.goBack();
  });

  const value = formatMoney(limit, "TRY");
  return (
    <OtpStep
      subjectKey={`transfer-limit/${user?.id}/${limit}`}
      requestChallenge={() => getData(api.POST("/transfer-limit/challenge", { body: { limit } }))}
      reviewed={{ amount: limit, currency: "TRY" }}
      onSubmit={change.run}
      error={change.error}
    >
      <DetailList details={[{ label: t("transfers.limit.next"), value }]} />
    </OtpStep>
  );
}
