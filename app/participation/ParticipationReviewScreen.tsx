import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner, ErrorBanner } from "@/components/Banner";
import { DetailList } from "@/components/DetailList";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { EstimateDetails } from "@/components/participation/EstimateDetails";
import { ReviewAmount } from "@/components/transfers/ReviewAmount";
import { getAccountLabel } from "@/lib/accounts/names";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { useBranches } from "@/lib/accounts/useBranches";
import { getData } from "@/lib/api/client";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { isOutcomeUnknown } from "@/lib/moneyActions/useMoneyAction";
import { formatTermLength } from "@/lib/participation/labels";
import { useParticipationAction } from "@/lib/participation/useParticipationAction";
import { useApi } from "@/lib/services";

export function ParticipationReviewScreen({ route }: ScreenProps<"ParticipationReview">) {
  const { t } = useTranslation();
  const api = useApi();
  const { draftId } = route.params;
  const query = useApiQuery("/participations/{id}", { path: { id: draftId } });
  const source = useAccounts().data?.find((account) => account.id === query.data?.fromAccountId);
  const branch = useBranches().data?.find((item) => item.id === query.data?.branchId);

  const action = useParticipationAction(draftId, (header) =>
    getData(api.POST("/participations", { params: { header }, body: { draftId } })),
  );
  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;

  const footer = query.data && (
    <>
      <ErrorBanner error={action.error} />
      <MoneyButton
        label={t("accounts.open.confirm")}
        isLoading={action.status === "submitting"}
        onPress={action.submit}
      />
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>
        {(draft) => (
          <>
            <ReviewAmount
              amount={draft.openingAmount}
              currency={draft.currency}
              badgeLabel={formatTermLength(draft.termMonths, t)}
            />
            <Banner message={t("participation.review.renewal")} />
            <DetailList
              details={[
                {
                  label: t("participation.review.source"),
                  value: source && getAccountLabel(source, t),
                },
                { label: t("accounts.detail.branch"), value: branch?.name },
              ]}
            />
            {draft.estimate && <EstimateDetails estimate={draft.estimate} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
