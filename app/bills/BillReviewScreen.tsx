import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { BillPaymentDetails } from "@/components/bills/BillPaymentDetails";
import { ReviewAmount } from "@/components/transfers/ReviewAmount";
import { useIsPhoneActive } from "@/lib/auth/activations";
import { useBillPayment } from "@/lib/bills/queries";

export function BillReviewScreen({ navigation, route }: ScreenProps<"BillReview">) {
  const { t } = useTranslation();
  const isPhoneActive = useIsPhoneActive();
  const { draftId } = route.params;
  const query = useBillPayment(draftId);

  const footer = query.data && (
    <MoneyButton
      label={t(isPhoneActive ? "common.continue" : "transfers.review.confirm")}
      onPress={() => navigation.navigate("BillCode", { draftId })}
    />
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>
        {(draft) => (
          <>
            <ReviewAmount
              amount={draft.amount}
              currency="TRY"
              badgeLabel={t(`bills.kinds.${draft.isZakat ? "zakat" : draft.kind}`)}
            />
            {draft.willNeedApproval && (
              <Banner tone="warning" message={t("bills.review.needsApproval")} />
            )}
            <BillPaymentDetails payment={draft} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
