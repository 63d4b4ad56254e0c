import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { ApplicationDocuments } from "@/components/financing/ApplicationDocuments";
import { ApplicationHeader } from "@/components/financing/ApplicationHeader";
import { ApplicationTerms } from "@/components/financing/ApplicationTerms";
import { ApplicationTimeline } from "@/components/financing/ApplicationTimeline";
import { WithdrawApplicationButton } from "@/components/financing/WithdrawApplicationButton";
import { ScheduleSheet } from "@/components/loans/ScheduleSheet";
import { type ApplicationDetail, isUndecided, useApplication } from "@/lib/financing/queries";
import { buildPrefill } from "@/lib/financing/useApplicationForm";
import { useCapability } from "@/lib/policies/capabilities";

export function FinancingDetailScreen({ navigation, route }: ScreenProps<"FinancingDetail">) {
  const { t } = useTranslation();
  const { financingId } = route.params;
  const query = useApplication(financingId);
  const canApply = useCapability("apply_for_financing");
  const canAccept = useCapability("accept_financing");

  function renderMainAction(application: ApplicationDetail) {
    const { status, loanId } = application;
    if (status === "approved") {
      return (
        <>
          {!canAccept && <Banner message={t("financing.detail.adminOnly")} />}
          <Button
            label={t("financing.contract.read")}
            onPress={() => navigation.navigate("FinancingContract", { financingId })}
          />
        </>
      );
    }
    if (status === "accepted" && loanId) {
      return (
        <Button
          label={t("financing.detail.showLoan")}
          onPress={() => navigation.popTo("LoanDetail", { loanId })}
        />
      );
    }
    if (isUndecided(application) || !canApply) {
      return <Button label={t("common.done")} onPress={navigation.goBack} />;
    }
    return (
      <MoneyButton
        label={t("financing.detail.applyAgain")}
        onPress={() => navigation.navigate("FinancingForm", buildPrefill(application))}
      />
    );
  }

  return (
    <Screen queries={[query]} footer={query.data && renderMainAction(query.data)}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(application) => {
          const isOffer = application.status === "approved";
          const isOpen = isOffer || isUndecided(application);
          const timeline = <ApplicationTimeline application={application} />;
          const canAttach = canApply && (isOpen || application.status === "accepted");
          const documents = canAttach && <ApplicationDocuments application={application} />;
          return (
            <>
              <ApplicationHeader application={application} />
              {isUndecided(application) && documents}
              {/* An offer's terms come first: they are what the button accepts. */}
              {!isOffer && timeline}
              <ApplicationTerms terms={application} />
              {isOpen && <ScheduleSheet schedule={application.schedule} />}
              {!isUndecided(application) && documents}
              {isOffer && timeline}
              {isOpen && canApply && <WithdrawApplicationButton financingId={financingId} />}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
