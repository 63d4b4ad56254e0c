import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormTextField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { DecisionSummary } from "@/components/approvals/DecisionSummary";
import { ReasonShortcuts } from "@/components/approvals/ReasonShortcuts";
import { MAX_REASON_LENGTH } from "@/lib/approvals/queries";

export function ApprovalRejectScreen({ navigation, route }: ScreenProps<"ApprovalReject">) {
  const { t } = useTranslation();
  const { approvalIds } = route.params;
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { reason: "" } });
  const submitReason = handleSubmit(({ reason }) =>
    navigation.navigate("ApprovalCode", { approvalIds, decision: "reject", reason }),
  );

  return (
    <Screen footer={<MoneyButton label={t("common.continue")} onPress={submitReason} />}>
      <Card>
        <FormTextField
          control={control}
          name="reason"
          label={t("approvals.rejection.reason")}
          hint={t("approvals.rejection.hint")}
          requiredMessage={t("approvals.rejection.required")}
          maxLength={MAX_REASON_LENGTH}
          returnKeyType="done"
        />
        <ReasonShortcuts
          control={control}
          onSelect={(reason) => setValue("reason", reason, { shouldValidate: true })}
        />
      </Card>
      <DecisionSummary approvalIds={approvalIds} />
      <FormDiscardGuard control={control} />
    </Screen>
  );
}
