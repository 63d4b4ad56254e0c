import { useTranslation } from "react-i18next";

import { AccountPicker } from "@/components/AccountPicker";
import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { SelectField } from "@/components/SelectField";
import { FieldFrame } from "@/components/TextField";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { listTargetAccounts } from "@/lib/markets/tradeSelection";
import { useCapability } from "@/lib/policies/capabilities";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

const INSTRUCTIONS = ["renew_all", "pay_out_profit", "close"] as const;

interface MaturityInstructionCardProps {
  accountId: string;
  detail: Schemas["ParticipationDetailResponse"];
}

/** Saves the instruction without a confirmation, since it can be changed again until maturity. */
export function MaturityInstructionCard({ accountId, detail }: MaturityInstructionCardProps) {
  const { t } = useTranslation();
  const api = useApi();
  const canChange = useCapability("manage_accounts");
  const targets = listTargetAccounts(useAccounts().data ?? [], detail.currency);
  const { maturityInstruction: instruction, payoutAccountId } = detail;
  const preferredId = payoutAccountId ?? detail.fromAccountId;
  const target = targets.find((account) => account.id === preferredId) ?? targets[0];
  const saving = useAction(async (body: Schemas["MaturityInstructionRequest"]) => {
    const params = { path: { id: accountId } };
    await getData(api.PUT("/accounts/{id}/participation/instruction", { params, body }));
    showToast(t("participation.instruction.saved"));
  });

  const label = t("participation.instruction.label");
  if (!canChange) {
    return (
      <DetailList
        details={[{ label, value: t(`participation.instruction.titles.${instruction}`) }]}
      />
    );
  }
  return (
    <Card>
      <SelectField
        label={label}
        hint={t(`participation.instruction.effects.${instruction}`)}
        options={INSTRUCTIONS.map((value) => ({
          value,
          title: t(`participation.instruction.titles.${value}`),
          subtitle: t(`participation.instruction.effects.${value}`),
        }))}
        value={instruction}
        onChange={(value) => saving.run({ instruction: value, toAccountId: target?.id })}
      />
      {target && target.id === payoutAccountId && (
        <FieldFrame label={t("participation.withdrawal.target")}>
          <AccountPicker
            label={t("participation.withdrawal.target")}
            accounts={targets}
            accountId={target.id}
            onChange={(toAccountId) => saving.run({ instruction, toAccountId })}
          />
        </FieldFrame>
      )}
      <ErrorBanner error={saving.error} />
    </Card>
  );
}
