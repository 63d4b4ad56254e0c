import { type PropsWithChildren, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormTextField } from "@/components/FormFields";
import { FormIdCardSerialField } from "@/components/IdentityFields";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { hasErrorCode } from "@/lib/api/errors";
import type { Action } from "@/lib/api/useAction";
import type { IdentityAnswer } from "@/lib/auth/usePasswordReset";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { keepDigits } from "@/utils/text";

const CARD_DIGIT_COUNT = 6;

/** A full-screen form that asks for the ID card's serial or a bank card's last six digits. */
export function IdentityQuestionForm({
  verify,
  children,
}: PropsWithChildren<{ verify: Action<[IdentityAnswer]> }>) {
  const { t } = useTranslation();
  const [field, setField] = useState<keyof IdentityAnswer>("idCardSerial");
  const { control, handleSubmit } = useForm({
    mode: "onTouched",
    defaultValues: { idCardSerial: "", cardLastSixDigits: "" },
  });
  const submit = handleSubmit((values) => verify.run({ [field]: values[field] }));
  const isAnswerWrong = hasErrorCode(verify.error, "identity_answer_wrong");
  const answerProps = {
    control,
    error: isAnswerWrong ? getErrorMessage(verify.error) : undefined,
    returnKeyType: "done" as const,
    onChange: verify.clearError,
    onSubmitEditing: () => submit(),
  };

  function changeField(value: keyof IdentityAnswer) {
    verify.clearError();
    setField(value);
  }

  return (
    <Screen
      footer={<Button label={t("common.continue")} isLoading={verify.isRunning} onPress={submit} />}
    >
      {children}
      {!isAnswerWrong && <ErrorBanner error={verify.error} />}
      <SegmentedControl
        options={[
          { value: "idCardSerial", label: t("auth.reset.idCard") },
          { value: "cardLastSixDigits", label: t("auth.reset.bankCard") },
        ]}
        value={field}
        onChange={changeField}
      />
      <Card>
        {field === "idCardSerial" && (
          <FormIdCardSerialField
            {...answerProps}
            name="idCardSerial"
            label={t("auth.reset.serial")}
            hint={t("auth.reset.serialHint")}
          />
        )}
        {field === "cardLastSixDigits" && (
          <FormTextField
            {...answerProps}
            name="cardLastSixDigits"
            label={t("auth.reset.cardDigits")}
            hint={t("auth.reset.cardDigitsHint")}
            inputMode="numeric"
            format={keepDigits}
            validate={(text) =>
              text.length === CARD_DIGIT_COUNT ? undefined : t("auth.reset.cardDigitsInvalid")
            }
          />
        )}
      </Card>
    </Screen>
  );
}
