import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { DetailList } from "@/components/DetailList";
import { MoneyCodeStep } from "@/components/MoneyCodeStep";
import { useAccountLabel } from "@/lib/accounts/useAccountLabel";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { useBillSubscription } from "@/lib/bills/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

export function BillInstructionCodeScreen({
  navigation,
  route,
}: ScreenProps<"BillInstructionCode">) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const api = useApi();
  const { subscriptionId, ...body } = route.params;
  const path = { id: subscriptionId };
  const subscription = useBillSubscription(subscriptionId).data;
  const accountLabel = useAccountLabel(body.accountId);

  const action = useMoneyAction({
    subject: {
      path: "/bill-subscriptions/{id}",
      id: subscriptionId,
      resultScreen: { name: "BillSubscription", params: { subscriptionId } },
    },
    send: (header, proof: OtpProof) => {
      const request = { params: { header, path }, body: { ...body, ...proof } };
      return getData(api.POST("/bill-subscriptions/{id}/automatic-payment", request));
    },
    onSuccess: () => {
      showToast(t("bills.automatic.saved"));
      navigation.popTo("BillSubscription", { subscriptionId });
    },
  });

  function requestChallenge() {
    const request = { params: { path }, body };
    return getData(api.POST("/bill-subscriptions/{id}/automatic-payment/challenge", request));
  }

  const recipient = subscription?.billerName;
  return (
    <MoneyCodeStep
      action={action}
      subjectKey={JSON.stringify(route.params)}
      reviewed={recipient ? { amount: body.cap, currency: "TRY", recipient } : null}
      requestChallenge={requestChallenge}
    >
      <DetailList
        details={[
          { label: t("bills.details.biller"), value: recipient },
          { label: t("bills.details.subscriberNumber"), value: subscription?.subscriberNumber },
          { label: t("bills.automatic.account"), value: accountLabel },
          { label: t("bills.automatic.cap"), value: formatMoney(body.cap, "TRY") },
        ]}
      />
    </MoneyCodeStep>
  );
}
