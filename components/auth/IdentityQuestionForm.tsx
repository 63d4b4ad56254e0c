import { type PropsWithChildren, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormTextField } from "@/components/FormFields";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { Schemas } from "@/lib/api/types";
import type { Action } from "@/lib/api/useAction";
import { formatIdCardSerial, validateIdCardSerial } from "@/utils/idCardSerial";
import { keepDigits } from "@/utils/text";

export type IdentityAnswer = Omit<Schemas["IdentityAnswerRequest"], "resetToken">;

const CARD_DIGIT_COUNT = 6;

/** The whole screen that asks for the ID card's serial or a bank card's last digits. */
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

  return (
    <Screen
      footer={<Button label={t("common.continue")} isLoading={verify.isRunning} onPress={submit} />}
    >
      {children}
      <SegmentedControl
        options={[
          { value: "idCardSerial", label: t("auth.reset.idCard") },
          { value: "cardLastSixDigits", label: t("auth.reset.bankCard") },
        ]}
        value={field}
        onChange={setField}
      />
      <Card>
        {field === "idCardSerial" && (
          <FormTextField
            control={control}
            name="idCardSerial"
            label={t("auth.reset.serial")}
            hint={t("auth.reset.serialHint")}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            format={formatIdCardSerial}
            validate={(text) =>
              validateIdCardSerial(text) ? undefined : t("auth.reset.serialInvalid")
            }
            onSubmitEditing={() => submit()}
          />
        )}
        {field === "cardLastSixDigits" && (
          <FormTextField
            control={control}
            name="cardLastSixDigits"
            label={t("auth.reset.cardDigits")}
            hint={t("auth.reset.cardDigitsHint")}
            inputMode="numeric"
            returnKeyType="done"
            format={keepDigits}
            validate={(text) =>
              text.length === CARD_DIGIT_COUNT ? undefined : t("auth.reset.cardDigitsInvalid")
            }
            onSubmitEditing={() => submit()}
          />
        )}
      </Card>
      <ErrorBanner error={verify.error} />
    </Screen>
  );
}
