import { StackActions, useNavigation } from "@react-navigation/native";
import { type PropsWithChildren, useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Card, ListCard } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { DiscardGuard } from "@/components/DiscardGuard";
import { FormAmountField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { MoneyCodeStep } from "@/components/MoneyCodeStep";
import { Screen } from "@/components/Screen";
import { SwitchRow } from "@/components/SwitchRow";
import { getAccountLabel } from "@/lib/accounts/names";
import { getData } from "@/lib/api/client";
import type { Account, OtpProof } from "@/lib/api/types";
import type { SigningRule } from "@/lib/company/changes";
import { useFormat } from "@/lib/i18n/useFormat";
import { useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { useStepBack } from "@/lib/navigation";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";
import { parseAmount } from "@/utils/amountInput";
import { Decimal } from "@/utils/money";

import { PendingChangeBanner } from "./PendingChangeBanner";
import { WaitNotice } from "./WaitNotice";

interface SigningRuleFormProps {
  rule: SigningRule;
  account: Account;
}

export function SigningRuleForm({ rule, account }: SigningRuleFormProps) {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();
  const savedThreshold = rule.dualApprovalThreshold;
  const { control, formState, handleSubmit } = useForm({
    mode: "onTouched",
    defaultValues: {
      isOn: savedThreshold !== null,
      amount: savedThreshold === null ? "" : formatNumber(savedThreshold),
    },
  });
  const isOn = useController({ control, name: "isOn" }).field;
  const amount = parseAmount(useWatch({ control, name: "amount" }), language);
  const threshold = isOn.value ? amount : null;
  const [isAwaitingCode, setIsAwaitingCode] = useState(false);
  const { isDirty } = formState;
  const isLooser =
    savedThreshold !== null && (!isOn.value || new Decimal(amount ?? 0).gt(savedThreshold));
  const waitNotice = isLooser && (
    <WaitNotice approverNames={rule.approverNames} reason={t("company.rules.looser")} />
  );

  if (isAwaitingCode) {
    return (
      <RuleCodeStep account={account} threshold={threshold} onBack={() => setIsAwaitingCode(false)}>
        {waitNotice}
      </RuleCodeStep>
    );
  }
  return (
    <Screen
      footer={
        <MoneyButton
          label={t("common.continue")}
          disabled={!isDirty}
          onPress={handleSubmit(() => setIsAwaitingCode(true))}
        />
      }
    >
      <PendingChangeBanner changeId={rule.pendingChangeId} />
      <ListCard title={getAccountLabel(account, t)}>
        <SwitchRow
          icon="people-outline"
          title={t("company.rules.require")}
          subtitle={t("company.rules.requireHint")}
          isOn={isOn.value}
          onChange={isOn.onChange}
        />
      </ListCard>
      {isOn.value && (
        <Card>
          <FormAmountField
            control={control}
            name="amount"
            currency={account.currency}
            label={t("company.rules.threshold")}
            hint={t("company.rules.thresholdHint")}
            allowsZero
          />
        </Card>
      )}
      {isOn.value && rule.approverCount < 2 && (
        <Banner tone="warning" message={t("company.rules.tooFewApprovers")} />
      )}
      {waitNotice}
      <DiscardGuard hasInput={isDirty} />
    </Screen>
  );
}

interface RuleCodeStepProps extends PropsWithChildren {
  account: Account;
  threshold: string | null;
  onBack: () => void;
}

function RuleCodeStep({ account, threshold, onBack, children }: RuleCodeStepProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const api = useApi();
  const navigation = useNavigation();
  const path = { id: account.id };
  const body = { dualApprovalThreshold: threshold };
  const action = useMoneyAction({
    subject: { resultScreen: { name: "SigningRules", params: undefined } },
    send: (header, proof: OtpProof) =>
      getData(
        api.PUT("/company/signing-rules/{id}", {
          params: { header, path },
          body: { ...body, ...proof },
        }),
      ),
    onSuccess: ({ pendingChangeId: changeId }) => {
      if (changeId) return navigation.dispatch(StackActions.replace("CompanyChange", { changeId }));
      showToast(t("company.saved.updated"));
      navigation.dispatch(StackActions.popTo("SigningRules"));
    },
  });
  useStepBack(action.status === "idle", onBack);

  return (
    <MoneyCodeStep
      action={action}
      subjectKey={`signing-rule,${account.id},${threshold}`}
      reviewed={{ amount: threshold ?? undefined, currency: account.currency, iban: account.iban }}
      requestChallenge={() =>
        getData(api.POST("/company/signing-rules/{id}/challenge", { params: { path }, body }))
      }
    >
      {children}
      <DetailList
        details={[
          { label: t("common.account"), value: getAccountLabel(account, t) },
          {
            label: t("company.changes.rule"),
            value:
              threshold === null
                ? t("company.rules.single")
                : t("company.rules.dual", { amount: formatMoney(threshold, account.currency) }),
          },
        ]}
      />
    </MoneyCodeStep>
  );
}
