import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card, ListCard } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormTextField } from "@/components/FormFields";
import { IconTile } from "@/components/IconTile";
import {
  FormFullNameField,
  FormIdCardSerialField,
  FormNationalIdField,
  FormPhoneField,
} from "@/components/IdentityFields";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { FormAddressField } from "@/components/profile/FormAddressField";
import { getServerTime } from "@/lib/api/serverClock";
import { useAction } from "@/lib/api/useAction";
import { useIsOffline } from "@/lib/network";
import {
  convertToBirthDateInput,
  formatBirthDateInput,
  isAdult,
  parseBirthDate,
} from "@/lib/onboarding/birthDate";
import type { Onboarding, IdCardSide } from "@/lib/onboarding/useOnboardingCase";
import { getIstanbulDay } from "@/utils/dates";
import { formatPhone } from "@/utils/phone";

import { IdPhotoStep } from "./IdPhotoStep";
import { StepHeader } from "./StepHeader";
import { WithdrawCaseButton } from "./WithdrawCaseButton";

const SIDES = ["front", "back"] as const;

interface DetailsStepProps {
  onboarding: Onboarding;
  onSaved: () => void;
  /** If omitted, going back closes the screen. */
  onBack?: () => void;
}

export function DetailsStep({ onboarding, onSaved, onBack }: DetailsStepProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const saved = onboarding.case;
  const { control, handleSubmit, getValues, setFocus } = useForm({
    mode: "onTouched",
    defaultValues: {
      name: saved.name ?? "",
      nationalId: saved.nationalId ?? "",
      idCardSerial: saved.idCardSerial ?? "",
      birthDate: convertToBirthDateInput(saved.birthDate ?? ""),
      phone: formatPhone(saved.phone ?? ""),
      address: saved.address ?? "",
    },
  });
  // The step that retakes an ID photo is rendered here, so that the form keeps its values.
  const [retakeSide, setRetakeSide] = useState<IdCardSide>();
  const endRetake = () => setRetakeSide(undefined);

  const save = useAction(
    async () => {
      const values = getValues();
      await onboarding.saveDetails({
        ...values,
        birthDate: parseBirthDate(values.birthDate)!,
        address: values.address.trim() || null,
      });
      onSaved();
    },
    { changesData: false },
  );

  function validateBirthDate(text: string) {
    const birthDay = parseBirthDate(text);
    if (birthDay === null) return t("onboarding.details.birthDateInvalid");
    if (!isAdult(birthDay, getIstanbulDay(getServerTime()))) {
      return t("onboarding.errors.applicant_underage");
    }
  }

  if (retakeSide) {
    return (
      <IdPhotoStep
        onboarding={onboarding}
        side={retakeSide}
        onSaved={endRetake}
        onBack={endRetake}
      />
    );
  }

  const submit = handleSubmit(() => save.run());
  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button
            label={t("onboarding.details.submit")}
            disabled={isOffline}
            isLoading={save.isRunning}
            onPress={submit}
          />
        </>
      }
    >
      <StepHeader step="details" />
      <Card>
        <FormFullNameField
          control={control}
          name="name"
          label={t("onboarding.details.name")}
          autoComplete="name"
          onSubmitEditing={() => setFocus("nationalId")}
        />
        <FormNationalIdField
          control={control}
          name="nationalId"
          label={t("onboarding.details.nationalId")}
        />
        <FormIdCardSerialField
          control={control}
          name="idCardSerial"
          label={t("onboarding.details.serial")}
          hint={t("onboarding.details.serialHint")}
          returnKeyType="next"
          onSubmitEditing={() => setFocus("birthDate")}
        />
        <FormTextField
          control={control}
          name="birthDate"
          label={t("onboarding.details.birthDate")}
          placeholder={t("onboarding.details.birthDateFormat")}
          inputMode="numeric"
          format={formatBirthDateInput}
          validate={validateBirthDate}
        />
        <FormPhoneField
          control={control}
          name="phone"
          label={t("onboarding.details.phone", { context: saved.purpose })}
          autoComplete="tel"
          returnKeyType="done"
          onSubmitEditing={() => submit()}
        />
        {saved.purpose === "new_customer" && (
          <FormAddressField control={control} name="address" isOptional />
        )}
      </Card>
      <ListCard>
        {SIDES.map((side) => (
          <ListRow
            key={side}
            leading={<IconTile icon="checkmark" tone="positive" />}
            title={t(`onboarding.${side}.title`)}
            subtitle={t("onboarding.details.retake")}
            onPress={() => setRetakeSide(side)}
          />
        ))}
      </ListCard>
      <WithdrawCaseButton onboarding={onboarding} />
      <FormDiscardGuard control={control} onStepBack={onBack} />
    </Screen>
  );
}
