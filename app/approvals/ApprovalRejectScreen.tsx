import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Card } from "@/components/Card";
import { Chip, ChipGroup } from "@/components/Chip";
import { DiscardGuard } from "@/components/DiscardGuard";
import { FormTextField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { DecisionSummary } from "@/components/approvals/DecisionSummary";

const MAX_REASON_LENGTH = 200;
const COMMON_REASONS = ["amount", "recipient", "duplicate", "document"] as const;

export function ApprovalRejectScreen({ navigation, route }: ScreenProps<"ApprovalReject">) {
  const { t } = useTranslation();
  const { approvalIds } = route.params;
  const { control, formState, handleSubmit, setValue } = useForm({ defaultValues: { reason: "" } });
  const submit = handleSubmit(({ reason }) =>
    navigation.navigate("ApprovalCode", { approvalIds, decision: "reject", reason }),
  );

  return (
    <Screen footer={<MoneyButton label={t("common.continue")} onPress={submit} />}>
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
        <ChipGroup>
          {COMMON_REASONS.map((name) => {
            const reason = t(`approvals.rejection.reasons.${name}`);
            return (
              <Chip
                key={name}
                label={reason}
                onPress={() => setValue("reason", reason, { shouldValidate: true })}
              />
            );
          })}
        </ChipGroup>
      </Card>
      <DecisionSummary approvalIds={approvalIds} />
      <DiscardGuard hasInput={formState.isDirty} />
    </Screen>
  );
}
