import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { GoalFields, PurchaseFields } from "@/components/saving/TermsFields";
import { type SavingOrder, useSavingOrder } from "@/lib/saving/useSavingOrders";
import { useTermsForm } from "@/lib/saving/useTermsForm";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

export function SavingOrderEditScreen({ route }: ScreenProps<"SavingOrderEdit">) {
  const query = useSavingOrder(route.params.orderId);
  if (query.data) return <EditForm order={query.data} />;
  return (
    <Screen queries={[query]}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function EditForm({ order }: { order: SavingOrder }) {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();

  const { control, action, submit } = useTermsForm(async (terms) => {
    await api.PUT("/saving-orders/{id}", { params: { path: { id: order.id } }, body: terms });
    showToast(t("saving.edit.done"));
    navigation.dispatch(StackActions.popTo("SavingOrder", { orderId: order.id }));
  }, order);

  const footer = (
    <>
      <ErrorBanner error={action.error} />
      <MoneyButton label={t("saving.edit.save")} isLoading={action.isRunning} onPress={submit} />
    </>
  );
  return (
    <Screen footer={footer}>
      <FormDiscardGuard control={control} />
      <PurchaseFields control={control} currency={order.currency} />
      <GoalFields control={control} currency={order.currency} />
    </Screen>
  );
}
