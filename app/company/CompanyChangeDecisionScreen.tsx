import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormTextField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { MoneyCodeStep } from "@/components/MoneyCodeStep";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ChangeSummary } from "@/components/company/ChangeSummary";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { MAX_REASON_LENGTH } from "@/lib/approvals/queries";
import { type ChangeDecision, useCompanyChange } from "@/lib/company/changes";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import { useStepBack } from "@/lib/navigation";
import { useApi } from "@/lib/services";

export function CompanyChangeDecisionScreen({ route }: ScreenProps<"CompanyChangeDecision">) {
  const { t } = useTranslation();
  const { changeId, decision } = route.params;
  const { control, handleSubmit } = useForm({ defaultValues: { reason: "" } });
  const [reason, setReason] = useState<string>();

  if (decision === "approve" || reason !== undefined) {
    const onBack = decision === "reject" ? () => setReason(undefined) : undefined;
    return (
      <DecisionCodeStep changeId={changeId} decision={decision} reason={reason} onBack={onBack} />
    );
  }
  const submitReason = handleSubmit((values) => setReason(values.reason));
  return (
    <Screen footer={<MoneyButton label={t("common.continue")} onPress={submitReason} />}>
      <Card>
        <FormTextField
          control={control}
          name="reason"
          label={t("approvals.rejection.reason")}
          hint={t("company.changes.reasonHint")}
          requiredMessage={t("company.changes.reasonRequired")}
          maxLength={MAX_REASON_LENGTH}
          returnKeyType="done"
        />
      </Card>
      <LoadedSummary changeId={changeId} isRejecting />
      <FormDiscardGuard control={control} />
    </Screen>
  );
}

interface DecisionCodeStepProps {
  changeId: string;
  decision: ChangeDecision;
  reason?: string;
  onBack?: () => void;
}

function DecisionCodeStep({ changeId, decision, reason, onBack }: DecisionCodeStepProps) {
  const { t } = useTranslation();
  const api = useApi();
  const change = useCompanyChange(changeId).data;
  const path = { id: changeId };
  const action = useSubjectAction(
    {
      path: "/company/changes/{id}",
      id: changeId,
      resultScreen: { name: "CompanyChange", params: { changeId } },
    },
    (header, proof: OtpProof) =>
      getData(
        api.POST("/company/changes/{id}/decision", {
          params: { header, path },
          body: { decision, reason, ...proof },
        }),
      ),
  );
  useStepBack(onBack !== undefined && action.status === "idle", () => onBack?.());

  return (
    <MoneyCodeStep
      action={action}
      subjectKey={`${decision},${changeId}`}
      reviewed={change ? { recipient: change.user?.name } : null}
      requestChallenge={() =>
        getData(
          api.POST("/company/changes/{id}/challenge", { params: { path }, body: { decision } }),
        )
      }
    >
      <Banner
        tone={decision === "approve" ? "primary" : "warning"}
        message={t(`company.changes.codeNotices.${decision}`, { reason })}
      />
      <LoadedSummary changeId={changeId} isRejecting={decision === "reject"} />
    </MoneyCodeStep>
  );
}

function LoadedSummary({ changeId, isRejecting }: { changeId: string; isRejecting: boolean }) {
  const query = useCompanyChange(changeId);
  return (
    <QueryView query={query}>
      {(change) => <ChangeSummary change={change} isRejecting={isRejecting} />}
    </QueryView>
  );
}
