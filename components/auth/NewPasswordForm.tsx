import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Deferred } from "@/components/Deferred";
import { Icon } from "@/components/Icon";
import { Screen } from "@/components/Screen";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { getErrorField, hasErrorCode } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import type { Action } from "@/lib/api/useAction";
import { checkPasswordRules } from "@/lib/auth/passwordRules";
import { getErrorMessage } from "@/lib/i18n/errorMessage";

import { PasswordField } from "./PasswordField";

type PasswordValues = Record<"currentPassword" | "newPassword" | "repeatedPassword", string>;

interface NewPasswordFormProps extends PropsWithChildren {
  save: Action<[Schemas["PasswordChangeRequest"]]>;
  asksCurrentPassword?: boolean;
  secondaryAction?: ReactNode;
}

/** A full-screen form for choosing a password. `children` are rendered above the fields. */
export function NewPasswordForm({
  save,
  asksCurrentPassword,
  secondaryAction,
  children,
}: NewPasswordFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues, resetField } = useForm({
    mode: "onTouched",
    defaultValues: { currentPassword: "", newPassword: "", repeatedPassword: "" },
  });
  const errorField = getErrorField(save.error);
  useEffect(() => {
    // Clears the wrong password, so that a second tap does not use another attempt.
    if (hasErrorCode(save.error, "current_password_wrong")) resetField("currentPassword");
  }, [save.error, resetField]);
  const getServerError = (field: string) =>
    errorField === field ? getErrorMessage(save.error) : undefined;
  const submit = handleSubmit(({ currentPassword, newPassword }) =>
    save.run(asksCurrentPassword ? { currentPassword, newPassword } : { newPassword }),
  );

  return (
    <Screen
      footer={
        <>
          <Button label={t("auth.password.save")} isLoading={save.isRunning} onPress={submit} />
          {secondaryAction}
        </>
      }
    >
      {children}
      {!errorField && <ErrorBanner error={save.error} />}
      <Card>
        {asksCurrentPassword && (
          <PasswordField
            control={control}
            name="currentPassword"
            label={t("auth.password.current")}
            autoComplete="current-password"
            error={getServerError("currentPassword")}
            onChange={save.clearError}
          />
        )}
        <PasswordField
          control={control}
          name="newPassword"
          label={t("auth.password.new")}
          // With `new-password`, iOS would suggest a password that contains letters.
          autoComplete="off"
          error={getServerError("newPassword")}
          onChange={save.clearError}
          validate={(text) =>
            Object.values(checkPasswordRules(text)).every(Boolean)
              ? undefined
              : t("auth.errors.password_too_simple")
          }
        />
        <PasswordField
          control={control}
          name="repeatedPassword"
          label={t("auth.password.repeat")}
          autoComplete="off"
          returnKeyType="done"
          validate={(text) =>
            text === getValues("newPassword") ? undefined : t("auth.password.mismatch")
          }
          onSubmitEditing={() => submit()}
        />
      </Card>
      <Deferred>
        <PasswordRules control={control} />
      </Deferred>
    </Screen>
  );
}

function PasswordRules({ control }: { control: Control<PasswordValues> }) {
  const { t } = useTranslation();
  const results = checkPasswordRules(useWatch({ control, name: "newPassword" }));
  return (
    <Stack gap="sm">
      <Text variant="label">{t("auth.password.rulesTitle")}</Text>
      {(["length", "notRepeated", "notSequential", "notPersonal"] as const).map((name) => {
        const rule = t(`auth.password.rules.${name}`);
        const isCheckedByServer = name === "notPersonal";
        const isMet = !isCheckedByServer && results[name];
        const unmetIcon = isCheckedByServer ? "information-circle-outline" : "ellipse-outline";
        const color = isMet ? "positive" : "textMuted";
        return (
          <Row key={name}>
            <Icon name={isMet ? "checkmark-circle" : unmetIcon} size={18} color={color} />
            <Stack fill>
              <Text
                variant="caption"
                color={color}
                accessibilityLabel={isMet ? t("auth.password.ruleMet", { rule }) : undefined}
              >
                {rule}
              </Text>
            </Stack>
          </Row>
        );
      })}
    </Stack>
  );
}
