import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ConfirmButton } from "@/components/ConfirmButton";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormAmountField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { BillerHeader } from "@/components/bills/BillerHeader";
import { QueryScreen } from "@/components/bills/QueryScreen";
import { NoLiraAccount } from "@/components/cards/NoLiraAccount";
import { useLiraAccounts } from "@/lib/accounts/useLiraAccounts";
import { useIsPhoneActive } from "@/lib/auth/activations";
import { type BillSubscription, useBillSubscription } from "@/lib/bills/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";
import { parseAmount } from "@/utils/amountInput";

export function BillInstructionScreen({ route }: ScreenProps<"BillInstruction">) {
  const query = useBillSubscription(route.params.subscriptionId);
  return query.data ? <InstructionForm subscription={query.data} /> : <QueryScreen query={query} />;
}

function InstructionForm({ subscription }: { subscription: BillSubscription }) {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();
  const api = useApi();
  const navigation = useNavigation();
  const isPhoneActive = useIsPhoneActive();
  const { id: subscriptionId, automaticPayment } = subscription;
  const accounts = useLiraAccounts();
  const [chosenId, setChosenId] = useState(automaticPayment?.accountId);
  const account = accounts.data?.find(({ id }) => id === chosenId) ?? accounts.data?.[0];
  const { control, handleSubmit } = useForm({
    mode: "onTouched",
    defaultValues: { cap: automaticPayment ? formatNumber(automaticPayment.cap) : "" },
  });

  const openCodeStep = handleSubmit((values) => {
    const cap = parseAmount(values.cap, language);
    if (!account || cap === null) return;
    navigation.navigate("BillInstructionCode", { subscriptionId, accountId: account.id, cap });
  });

  async function stopInstruction() {
    const params = { path: { id: subscriptionId } };
    await api.DELETE("/bill-subscriptions/{id}/automatic-payment", { params });
    showToast(t("bills.automatic.stopped"));
    navigation.navigate("BillSubscription", { subscriptionId }, { pop: true });
  }

  const footer = account && (
    <MoneyButton
      label={t(isPhoneActive ? "common.continue" : "transfers.review.confirm")}
      onPress={openCodeStep}
    />
  );
  return (
    <Screen queries={[accounts]} footer={footer}>
      <FormDiscardGuard control={control} />
      <BillerHeader
        category={subscription.category}
        title={subscription.name}
        captions={[subscription.billerName, subscription.subscriberNumber]}
      />
      <QueryView query={accounts} skeleton={<SkeletonList rowCount={2} />}>
        {(loaded) =>
          account ? (
            <>
              <AccountPicker
                label={t("bills.automatic.account")}
                accounts={loaded}
                accountId={account.id}
                onChange={setChosenId}
              />
              <Card>
                <FormAmountField
                  control={control}
                  name="cap"
                  label={t("bills.automatic.cap")}
                  hint={t("bills.automatic.capHint")}
                  currency="TRY"
                />
              </Card>
              <Banner message={t("bills.automatic.terms")} />
            </>
          ) : (
            <NoLiraAccount />
          )
        }
      </QueryView>
      {automaticPayment && (
        <ConfirmButton
          label={t("bills.automatic.stop")}
          title={t("bills.automatic.stopTitle")}
          message={t("bills.automatic.stopMessage")}
          confirmLabel={t("bills.automatic.stopConfirm")}
          onConfirm={stopInstruction}
        />
      )}
    </Screen>
  );
}
