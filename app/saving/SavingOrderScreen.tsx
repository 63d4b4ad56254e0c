import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { ProgressCard } from "@/components/saving/ProgressCard";
import { SavingActions } from "@/components/saving/SavingActions";
import { PlanDetails, PlanNotices, TermsDetails } from "@/components/saving/SavingDetails";
import { SavingRuns } from "@/components/saving/SavingRuns";
import { useSavingOrder } from "@/lib/saving/useSavingOrders";

export function SavingOrderScreen({ navigation, route }: ScreenProps<"SavingOrder">) {
  const { t } = useTranslation();
  const { orderId, isNew } = route.params;
  const query = useSavingOrder(orderId);
  const { canManage, nextDate } = query.data ?? {};

  const footer = isNew ? (
    <Button label={t("common.done")} onPress={navigation.goBack} />
  ) : (
    canManage && nextDate && <SavingActions orderId={orderId} nextDate={nextDate} />
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>
        {(order) => (
          <>
            {isNew ? (
              <ResultHeader title={t("saving.created")} message={t("saving.createdMessage")} />
            ) : (
              <ProgressCard order={order} />
            )}
            {order.status !== "active" && (
              <Banner
                tone={order.status === "completed" ? "positive" : "info"}
                message={t(`saving.notices.${order.status}`)}
              />
            )}
            {order.isWaitingForRate && (
              <Banner
                tone="warning"
                icon="time-outline"
                message={t("saving.notices.waitingForRate")}
              />
            )}
            {order.plan && <PlanNotices plan={order.plan} />}
            <TermsDetails
              terms={order}
              currency={order.currency}
              nextDate={isNew ? null : order.nextDate}
            />
            {order.canChange && !isNew && (
              <MoneyButton
                variant="secondary"
                icon="create-outline"
                label={t("saving.edit.title")}
                onPress={() => navigation.navigate("SavingOrderEdit", { orderId })}
              />
            )}
            <SavingRuns order={order} />
            {order.plan && <PlanDetails plan={order.plan} currency={order.currency} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
