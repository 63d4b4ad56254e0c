import type { PropsWithChildren } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { FormTextField } from "@/components/FormFields";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { User } from "@/lib/api/types";
import { NATIONAL_ID_LENGTH, validateNationalId } from "@/utils/nationalId";
import { keepDigits } from "@/utils/text";

const MAX_CUSTOMER_NUMBER_LENGTH = 10;

interface IdentityValues {
  companyNo: string;
  identifier: string;
}

export function buildIdentity(
  kind: User["kind"],
  { companyNo, identifier }: IdentityValues,
): Pick<IdentityValues, "identifier"> & Partial<IdentityValues> {
  return kind === "corporate" ? { companyNo, identifier } : { identifier };
}

interface IdentifierFieldsProps extends PropsWithChildren {
  kind: User["kind"];
  onChangeKind: (kind: User["kind"]) => void;
}

/** Renders the identity fields, then `children` in the same card. Requires a `FormProvider`. */
export function IdentifierFields({ kind, onChangeKind, children }: IdentifierFieldsProps) {
  const { t } = useTranslation();
  const { control, clearErrors } = useFormContext<IdentityValues>();
  const isCorporate = kind === "corporate";

  function validateIdentifier(text: string) {
    const mustBeNationalId = isCorporate || text.length >= NATIONAL_ID_LENGTH;
    return mustBeNationalId && !validateNationalId(text)
      ? t("common.validation.nationalIdInvalid")
      : undefined;
  }

  return (
    <>
      <SegmentedControl
        options={[
          { value: "individual", label: t("auth.signIn.individual") },
          { value: "corporate", label: t("auth.signIn.corporate") },
        ]}
        value={kind}
        onChange={(value) => {
          clearErrors();
          onChangeKind(value);
        }}
      />
      <Card>
        {isCorporate && (
          <FormTextField
            control={control}
            name="companyNo"
            label={t("auth.signIn.companyNumber")}
            requiredMessage={t("auth.signIn.companyNumberRequired")}
            inputMode="numeric"
            format={keepDigits}
            maxLength={MAX_CUSTOMER_NUMBER_LENGTH}
          />
        )}
        <FormTextField
          control={control}
          name="identifier"
          label={t(isCorporate ? "auth.signIn.nationalId" : "auth.signIn.identifier")}
          requiredMessage={t(
            isCorporate ? "auth.signIn.nationalIdRequired" : "auth.signIn.identifierRequired",
          )}
          inputMode="numeric"
          autoComplete="username"
          format={keepDigits}
          validate={validateIdentifier}
        />
        {children}
      </Card>
    </>
  );
}
