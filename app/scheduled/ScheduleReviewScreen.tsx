import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScheduleDetails } from "@/components/scheduled/ScheduleDetails";
import { ScheduleNotices } from "@/components/scheduled/ScheduleNotices";
import { ReviewAmount } from "@/components/transfers/ReviewAmount";
import { useIsPhoneActive } from "@/lib/auth/activations";
import { useSchedule } from "@/lib/scheduled/useSchedules";

export function ScheduleReviewScreen({ navigation, route }: ScreenProps<"ScheduleReview">) {
  const { t } = useTranslation();
  const isPhoneActive = useIsPhoneActive();
  const { draftId } = route.params;
  const query = useSchedule(draftId);

  const footer = query.data && (
    <MoneyButton
      label={t(isPhoneActive ? "common.continue" : "transfers.review.confirm")}
      onPress={() => navigation.navigate("ScheduleCode", { draftId })}
    />
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>
        {(draft) => (
          <>
            <ReviewAmount
              amount={draft.amount}
              currency={draft.currency}
              badgeLabel={t(`scheduled.frequencies.${draft.frequency}`)}
            />
            <ScheduleNotices schedule={draft} />
            <Banner message={t("scheduled.review.terms")} />
            <ScheduleDetails schedule={draft} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
