import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { LargeAmount } from "@/components/LargeAmount";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Row } from "@/components/Stack";
import { TransferDetails } from "@/components/transfers/TransferDetails";
import { useFormat } from "@/lib/i18n/useFormat";
import { useTransfer } from "@/lib/transfers/useTransfer";

export function TransferReviewScreen({ navigation, route }: ScreenProps<"TransferReview">) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { draftId } = route.params;
  const query = useTransfer(draftId);

  const footer = query.data && (
    <MoneyButton
      label={t("transfers.review.confirm")}
      onPress={() => navigation.navigate("TransferCode", { draftId })}
    />
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>
        {(draft) => (
          <>
            <Row spread>
              <LargeAmount amount={draft.amount} currency={draft.currency} />
              <Badge tone="info" label={t(`transfers.types.${draft.type}`)} />
            </Row>
            {draft.willNeedApproval && (
              <Banner tone="warning" message={t("transfers.review.needsApproval")} />
            )}
            {draft.willBeQueued && (
              <Banner
                message={t("transfers.review.queued", {
                  date: formatDate(draft.executionDate, "weekday"),
                })}
              />
            )}
            <TransferDetails transfer={draft} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
