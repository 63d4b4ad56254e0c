import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { LargeAmount } from "@/components/LargeAmount";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Row } from "@/components/Stack";
import { ScheduleDetails } from "@/components/scheduled/ScheduleDetails";
import { useSchedule } from "@/lib/scheduled/useSchedules";

export function ScheduleReviewScreen({ navigation, route }: ScreenProps<"ScheduleReview">) {
  const { t } = useTranslation();
  const { draftId } = route.params;
  const query = useSchedule(draftId);

  const footer = query.data && (
    <MoneyButton
      label={t("transfers.review.confirm")}
      onPress={() => navigation.navigate("ScheduleCode", { draftId })}
    />
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>
        {(draft) => (
          <>
            <Row spread>
              <LargeAmount amount={draft.amount} currency={draft.currency} />
              <Badge tone="info" label={t(`scheduled.frequencies.${draft.frequency}`)} />
            </Row>
            {draft.willNeedApproval && (
              <Banner
                tone="warning"
                icon="hourglass-outline"
                message={t("scheduled.review.needsApproval")}
              />
            )}
            <Banner message={t("scheduled.review.terms")} />
            <ScheduleDetails schedule={draft} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
