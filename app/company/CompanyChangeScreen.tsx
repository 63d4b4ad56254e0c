import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { ConfirmButton } from "@/components/ConfirmButton";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { Timeline, type TimelineStep } from "@/components/Timeline";
import { STATUS_APPEARANCES } from "@/components/approvals/ApprovalStatusBadge";
import { ChangeSummary } from "@/components/company/ChangeSummary";
import { getData } from "@/lib/api/client";
import {
  type ChangeDecision,
  type CompanyChange,
  formatApprovers,
  getChangeTitle,
  useCompanyChange,
} from "@/lib/company/changes";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";

export function CompanyChangeScreen({ navigation, route }: ScreenProps<"CompanyChange">) {
  const { t } = useTranslation();
  const api = useApi();
  const { changeId } = route.params;
  const query = useCompanyChange(changeId);
  const decideChange = (decision: ChangeDecision) =>
    navigation.navigate("CompanyChangeDecision", { changeId, decision });
  const cancelChange = () =>
    getData(api.POST("/company/changes/{id}/cancel", { params: { path: { id: changeId } } }));

  const footer = query.data?.canDecide ? (
    <ButtonRow>
      <MoneyButton
        fill
        variant="danger"
        label={t("approvals.reject")}
        onPress={() => decideChange("reject")}
      />
      <MoneyButton fill label={t("approvals.approve")} onPress={() => decideChange("approve")} />
    </ButtonRow>
  ) : (
    query.data && <Button label={t("common.done")} onPress={navigation.goBack} />
  );

  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(change) => (
          <>
            <ResultHeader
              title={t(`company.changes.headlines.${change.canDecide ? "yours" : change.status}`)}
              message={getChangeTitle(change, t)}
              {...STATUS_APPEARANCES[change.status === "applied" ? "approved" : change.status]}
            />
            {/* While the user has to decide, the details precede the timeline. */}
            {!change.canDecide && <ChangeTimeline change={change} />}
            <ChangeSummary change={change} />
            {change.canDecide && <ChangeTimeline change={change} />}
            {change.canCancel && (
              <ConfirmButton
                label={t("company.changes.withdraw")}
                title={t("company.changes.withdrawTitle")}
                message={t("company.changes.withdrawMessage")}
                confirmLabel={t("company.changes.withdraw")}
                onConfirm={cancelChange}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ChangeTimeline({ change }: { change: CompanyChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { status, rejectReason, decidedAt } = change;
  const bankName = t("company.activity.bank");
  const isImmediate = status === "applied" && decidedAt === change.createdAt && !change.deciderName;
  const time = formatDate(decidedAt ?? change.expiresAt, "dateTime");
  const request: TimelineStep = {
    title: t(`company.changes.timeline.${isImmediate ? "made" : "requested"}`, {
      name: change.requesterName ?? bankName,
    }),
    caption: formatDate(change.createdAt, "dateTime"),
    state: "done",
  };
  const outcome: TimelineStep =
    status === "pending"
      ? {
          title: t("company.changes.waitsFor", { names: formatApprovers(change.approverNames, t) }),
          caption: t("approvals.timeline.deadline", { time }),
          state: "current",
        }
      : {
          title: t(`company.changes.timeline.${status}`, { name: change.deciderName ?? bankName }),
          caption: [time, rejectReason && t("approvals.timeline.reason", { reason: rejectReason })]
            .filter(Boolean)
            .join("\n"),
          state: status === "applied" ? "done" : "failed",
        };
  return <Timeline steps={isImmediate ? [request] : [request, outcome]} />;
}
