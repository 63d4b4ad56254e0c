import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard } from "@/components/Card";
import { FormAmountField } from "@/components/FormFields";
import { Stack } from "@/components/Stack";
import { SwitchRow } from "@/components/SwitchRow";
import { getAccountLabel } from "@/lib/accounts/names";
import type { Account } from "@/lib/api/types";
import type { UserFormValues } from "@/lib/company/userForm";
import { DEFAULT_GRANTS, ROLE_GRANTS } from "@/lib/company/users";
import { space } from "@/styles/tokens";

interface PermissionEditorProps {
  control: Control<UserFormValues>;
  account: Account;
  index: number;
}

export function PermissionEditor({ control, account, index }: PermissionEditorProps) {
  const { t } = useTranslation();
  const role = useWatch({ control, name: "role" });
  const offered = ROLE_GRANTS[role];
  const canView = useController({ control, name: `permissions.${index}.canView` }).field;
  const canInitiate = useController({ control, name: `permissions.${index}.canInitiate` }).field;
  const canApprove = useController({ control, name: `permissions.${index}.canApprove` }).field;

  function changeAccess(isOn: boolean) {
    canView.onChange(isOn);
    if (!isOn) return;
    canInitiate.onChange(DEFAULT_GRANTS[role].canInitiate);
    canApprove.onChange(DEFAULT_GRANTS[role].canApprove);
  }

  return (
    <ListCard>
      <SwitchRow
        title={getAccountLabel(account, t)}
        subtitle={t(canView.value ? "company.form.visible" : "company.form.hidden")}
        isOn={canView.value}
        onChange={changeAccess}
      />
      {canView.value && offered.canApprove && (
        <Stack>
          <SwitchRow
            icon="checkmark-done-outline"
            title={t("company.form.canApprove")}
            isOn={canApprove.value}
            onChange={canApprove.onChange}
          />
          {canApprove.value && (
            <Stack style={styles.limits}>
              <FormAmountField
                control={control}
                name={`permissions.${index}.approvalLimit`}
                currency={account.currency}
                label={t("company.form.approvalLimit")}
                hint={t("company.form.approvalLimitHint")}
                placeholder={t("company.form.noLimit")}
                isOptional
                allowsZero
              />
            </Stack>
          )}
        </Stack>
      )}
      {canView.value && offered.canInitiate && (
        <Stack>
          <SwitchRow
            icon="paper-plane-outline"
            title={t("company.form.canInitiate")}
            isOn={canInitiate.value}
            onChange={canInitiate.onChange}
          />
          {canInitiate.value && (
            <Stack gap="lg" style={styles.limits}>
              <FormAmountField
                control={control}
                name={`permissions.${index}.transactionLimit`}
                currency={account.currency}
                label={t("company.form.transactionLimit")}
                hint={t("company.form.transactionLimitHint")}
                allowsZero
                isOptional
              />
              <FormAmountField
                control={control}
                name={`permissions.${index}.dailyLimit`}
                currency={account.currency}
                label={t("company.form.dailyLimit")}
                hint={t("company.form.dailyLimitHint")}
                placeholder={t("company.form.noLimit")}
                allowsZero
                isOptional
              />
            </Stack>
          )}
        </Stack>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ limits: { padding: space.lg, paddingTop: space.xs } });
