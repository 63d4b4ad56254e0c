import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { SavedNameForm } from "@/components/saved/SavedNameForm";
import { useBillSubscriptions } from "@/lib/bills/queries";
import { useCapability } from "@/lib/policies/capabilities";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

interface SaveSubscriptionButtonProps {
  billerId: string;
  billerName: string;
  subscriberNumber: string;
}

/** Saves the subscriber number under a name or, if it is already saved, opens its subscription. */
export function SaveSubscriptionButton({ billerName, ...subscriber }: SaveSubscriptionButtonProps) {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const canPay = useCapability("pay");
  const subscriptions = useBillSubscriptions().data;
  const [isOpen, setIsOpen] = useState(false);
  const saved = subscriptions?.find(
    ({ billerId, subscriberNumber }) =>
      billerId === subscriber.billerId && subscriberNumber === subscriber.subscriberNumber,
  );

  async function saveSubscription(name: string) {
    await api.POST("/bill-subscriptions", { body: { ...subscriber, name } });
    setIsOpen(false);
    showToast(t("bills.subscription.saved"));
  }

  if (!subscriptions || !canPay) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon={saved ? "bookmark" : "bookmark-outline"}
        label={t(saved ? "bills.subscription.open" : "bills.subscription.save")}
        onPress={() =>
          saved
            ? navigation.navigate("BillSubscription", { subscriptionId: saved.id }, { pop: true })
            : setIsOpen(true)
        }
      />
      <BottomSheet
        title={t("bills.subscription.save")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <SavedNameForm
          kind="bills.subscription"
          defaultName={billerName}
          autoFocus
          saveName={saveSubscription}
        />
      </BottomSheet>
    </>
  );
}
