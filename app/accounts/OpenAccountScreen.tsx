import { type Control, type FieldErrors, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { EmptyState } from "@/components/EmptyState";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SelectField } from "@/components/SelectField";
import { Text } from "@/components/Text";
import { CurrencySelect } from "@/components/calculators/CurrencySelect";
import { DepositFields } from "@/components/participation/DepositFields";
import { useBranches } from "@/lib/accounts/useBranches";
import { type OpenAccountValues, useOpenAccountForm } from "@/lib/accounts/useOpenAccountForm";
import type { Schemas } from "@/lib/api/types";
import { showToast } from "@/lib/toast";

const TYPES = ["current", "participation"] as const;

export function OpenAccountScreen({ route: { params = {} } }: ScreenProps<"OpenAccount">) {
  const { t } = useTranslation();
  const branches = useBranches();
  const { form, type, accounts, sources, source, submission } = useOpenAccountForm(params);
  const isParticipation = type === "participation";

  // The participation form is long, so the branch field's error can be scrolled out of view.
  function showMissingBranchToast(errors: FieldErrors<OpenAccountValues>) {
    if (isParticipation && errors.branchId)
      showToast(t("accounts.open.branchRequired"), "negative");
  }

  const footer = branches.data && (!isParticipation || source) && (
    <>
      <ErrorBanner error={submission.error} />
      <MoneyButton
        label={t("common.continue")}
        isLoading={submission.isRunning}
        onPress={form.handleSubmit(submission.run, showMissingBranchToast)}
      />
    </>
  );
  return (
    <Screen queries={[branches, accounts]} footer={footer}>
      <FormDiscardGuard control={form.control} name="amount" />
      <SegmentedControl
        options={TYPES.map((value) => ({ value, label: t(`accounts.open.types.${value}`) }))}
        value={type}
        onChange={(value) => form.setValue("type", value)}
      />
      <Text variant="secondary" color="textMuted">
        {t(isParticipation ? "participation.description" : "accounts.open.currentDescription")}
      </Text>
      <QueryView query={branches}>
        {(items) => <CommonFields control={form.control} branches={items} />}
      </QueryView>
      {isParticipation && (
        <QueryView query={accounts}>
          {() =>
            source ? (
              <DepositFields control={form.control} sources={sources} source={source} />
            ) : (
              <EmptyState
                icon="wallet-outline"
                title={t("participation.form.noSourceTitle")}
                message={t("participation.form.noSourceMessage")}
                action={{
                  label: t("participation.form.openCurrent"),
                  onPress: () => form.setValue("type", "current"),
                }}
              />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}

interface CommonFieldsProps {
  control: Control<OpenAccountValues>;
  branches: Schemas["BranchResponse"][];
}

function CommonFields({ control, branches }: CommonFieldsProps) {
  const { t } = useTranslation();
  const currency = useController({ control, name: "currency" });
  const branch = useController({ control, name: "branchId", rules: { required: true } });
  return (
    <Card>
      <CurrencySelect
        label={t("accounts.detail.currency")}
        value={currency.field.value}
        onChange={currency.field.onChange}
      />
      <SelectField
        label={t("accounts.detail.branch")}
        options={branches.map(({ id, name, city }) => ({ value: id, title: name, subtitle: city }))}
        value={branch.field.value}
        onChange={branch.field.onChange}
        error={branch.fieldState.error && t("accounts.open.branchRequired")}
      />
    </Card>
  );
}
