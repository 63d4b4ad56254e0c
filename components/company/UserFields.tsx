import { Controller, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import {
  FormFullNameField,
  FormIdCardSerialField,
  FormNationalIdField,
  FormPhoneField,
} from "@/components/IdentityFields";
import { SelectField } from "@/components/SelectField";
import type { UserFormValues } from "@/lib/company/userForm";
import { DEFAULT_GRANTS, type Role, ROLES } from "@/lib/company/users";

interface UserFieldsProps {
  form: UseFormReturn<UserFormValues>;
  /** If false, the national ID cannot be changed and the ID card serial is optional. */
  isNewUser: boolean;
}

export function UserFields({ form, isNewUser }: UserFieldsProps) {
  const { t } = useTranslation();
  const { control, getValues, setFocus, setValue } = form;

  /** Sets the role's default grants on every account. The admin can then adjust them. */
  function changeRole(role: Role) {
    if (role === getValues("role")) return;
    const options = { shouldDirty: true };
    setValue("role", role, options);
    for (const [index, { canInitiate }] of getValues("permissions").entries()) {
      const defaults = DEFAULT_GRANTS[role];
      // An existing user keeps `canInitiate`, because losing it would stop their waiting payments.
      const keepsPaying = canInitiate && !isNewUser;
      setValue(`permissions.${index}.canInitiate`, defaults.canInitiate || keepsPaying, options);
      setValue(`permissions.${index}.canApprove`, defaults.canApprove, options);
    }
  }

  return (
    <Card>
      <FormFullNameField
        control={control}
        name="name"
        label={t("company.fields.name")}
        onSubmitEditing={() => setFocus(isNewUser ? "nationalId" : "phone")}
      />
      {isNewUser && (
        <FormNationalIdField
          control={control}
          name="nationalId"
          label={t("company.fields.nationalId")}
        />
      )}
      <FormPhoneField
        control={control}
        name="phone"
        label={t("company.fields.phone")}
        hint={t(isNewUser ? "company.form.phoneHint" : "company.form.phoneChangeHint")}
      />
      <FormIdCardSerialField
        control={control}
        name="idCardSerial"
        label={t("company.fields.idCardSerial")}
        hint={t(isNewUser ? "company.form.serialHint" : "company.form.serialChangeHint")}
        isOptional={!isNewUser}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <SelectField
            label={t("company.fields.role")}
            hint={t(`company.roleHints.${field.value}`)}
            value={field.value}
            onChange={changeRole}
            options={ROLES.map((role) => ({
              value: role,
              title: t(`common.roles.${role}`),
              subtitle: t(`company.roleHints.${role}`),
            }))}
          />
        )}
      />
    </Card>
  );
}
