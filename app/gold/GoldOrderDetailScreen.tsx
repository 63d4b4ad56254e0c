import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { DeliveryCodeCard } from "@/components/gold/DeliveryCodeCard";
import { GoldOrderDetails } from "@/components/gold/GoldOrderDetails";
import { GoldOrderHeader } from "@/components/gold/GoldOrderHeader";
import { GoldOrderTimeline } from "@/components/gold/GoldOrderTimeline";
import { getData } from "@/lib/api/client";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useFormat } from "@/lib/i18n/useFormat";
import { usePolledQuery } from "@/lib/markets/usePolledQuery";
import { isOutcomeUnknown, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

export function GoldOrderDetailScreen({ navigation, route }: ScreenProps<"GoldOrderDetail">) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const api = useApi();
  const { goldOrderId: id, isNew } = route.params;
  const query = usePolledQuery("/gold-orders/{id}", { path: { id } });
  const [isConfirming, setIsConfirming] = useState(false);

  const cancellation = useMoneyAction({
    subject: {
      path: "/gold-orders/{id}",
      id,
      resultScreen: { name: "GoldOrderDetail", params: route.params },
    },
    send: (header) =>
      getData(api.POST("/gold-orders/{id}/cancel", { params: { header, path: { id } } })),
    onSuccess: () => showToast(t("gold.detail.cancelledToast")),
  });

  // Shows the error as a toast, because a banner would remain after the order's status changes.
  useEffect(() => {
    if (cancellation.error) showToast(getErrorMessage(cancellation.error), "negative");
  }, [cancellation.error]);

  async function cancelOrder() {
    setIsConfirming(false);
    await cancellation.submit();
    // Also refreshes after an error, because staff may have started preparing the order.
    await query.refresh();
  }

  if (isOutcomeUnknown(cancellation)) return <UnknownOutcome action={cancellation} />;
  const footer = isNew && <Button label={t("common.done")} onPress={navigation.goBack} />;
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>
        {(order) => (
          <>
            {isNew && order.status === "placed" && (
              <ResultHeader
                title={t("gold.detail.placedTitle")}
                message={t("gold.detail.placedMessage")}
              />
            )}
            <GoldOrderHeader order={order} />
            {order.deliveryCode && (
              <DeliveryCodeCard code={order.deliveryCode} delivery={order.delivery} />
            )}
            <GoldOrderTimeline order={order} />
            <GoldOrderDetails order={order} />
            {order.canCancel && (
              <MoneyButton
                variant="danger"
                label={t("gold.detail.cancel")}
                isLoading={cancellation.status !== "idle"}
                onPress={() => setIsConfirming(true)}
              />
            )}
            <ConfirmSheet
              isOpen={isConfirming}
              onClose={() => setIsConfirming(false)}
              title={t("gold.detail.cancelTitle")}
              message={t(`gold.detail.cancelMessages.${order.source}`, {
                amount: formatMoney(order.amount, order.currency),
              })}
              confirm={{
                variant: "danger",
                label: t("gold.detail.cancelConfirm"),
                onPress: cancelOrder,
              }}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
