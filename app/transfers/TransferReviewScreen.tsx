import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ReviewAmount } from "@/components/transfers/ReviewAmount";
import { TransferDetails } from "@/components/transfers/TransferDetails";
import { TransferNotices } from "@/components/transfers/TransferNotices";
import { useIsPhoneActive } from "@/lib/auth/activations";
import { getDraftInputs, useTransfer } from "@/lib/transfers/useTransfer";

export function TransferReviewScreen({ navigation, route }: ScreenProps<"TransferReview">) {
  const { t } = useTranslation();
  const isPhoneActive = useIsPhoneActive();
  const { draftId, isEditable } = route.params;
  const query = useTransfer(draftId);
  const inputs = query.data && getDraftInputs(query.data);

  const footer = inputs && (
    <>
      <MoneyButton
        label={t(isPhoneActive ? "common.continue" : "transfers.review.confirm")}
        onPress={() => navigation.navigate("TransferCode", { draftId })}
      />
      {isEditable && (
        <Button
          variant="text"
          label={t("transfers.review.edit")}
          onPress={() => navigation.replace("TransferForm", inputs)}
        />
      )}
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>
        {(draft) => (
          <>
            <ReviewAmount
              amount={draft.amount}
              currency={draft.currency}
              badgeLabel={t(`transfers.types.${draft.type}`)}
            />
            <TransferNotices
              needsApproval={draft.willNeedApproval}
              queuedUntil={draft.willBeQueued ? draft.executionDate : null}
            />
            <TransferDetails transfer={draft} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
