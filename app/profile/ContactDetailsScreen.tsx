import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Card } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormTextField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { OtpStep } from "@/components/OtpStep";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { FormAddressField } from "@/components/profile/FormAddressField";
import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useStepBack } from "@/lib/navigation";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

const MAX_EMAIL_LENGTH = 250;
const EMAIL_PATTERN = /^[\wİ.%+'-]+@[a-zİ0-9-]+(\.[a-zİ0-9-]+)+$/i;

export function ContactDetailsScreen({ navigation }: ScreenProps<"ContactDetails">) {
  const { t } = useTranslation();
  const api = useApi();
  const query = useApiQuery("/profile/contact", {});
  const { control, handleSubmit, formState } = useForm({
    mode: "onTouched",
    values: { address: query.data?.address ?? "", email: query.data?.email ?? "" },
    resetOptions: { keepDirtyValues: true },
  });
  const [details, setDetails] = useState<Schemas["ContactDetails"]>();
  useStepBack(details !== undefined, () => setDetails(undefined));

  const change = useAction(async (body: Schemas["ContactDetailsChangeRequest"]) => {
    await api.PUT("/profile/contact", { body });
    showToast(t("profile.contact.saved"));
    navigation.popTo("Profile");
  });

  if (details) {
    return (
      <OtpStep
        subjectKey={`contact/${JSON.stringify(details)}`}
        reviewed={{ details: [details.address, details.email ?? ""] }}
        requestChallenge={() => getData(api.POST("/profile/contact/challenge", { body: details }))}
        onSubmit={(proof) => change.run({ ...details, ...proof })}
        error={change.error}
      >
        <DetailList
          details={[
            { label: t("profile.contact.address"), value: details.address },
            { label: t("profile.contact.email"), value: details.email },
          ]}
        />
      </OtpStep>
    );
  }

  const submit = handleSubmit(({ address, email }) => {
    change.clearError();
    setDetails({
      address: address.trim(),
      email: email.replaceAll("İ", "i").toLowerCase() || null,
    });
  });
  const footer = query.data && (
    <MoneyButton label={t("common.continue")} disabled={!formState.isDirty} onPress={submit} />
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>
        {() => (
          <Card>
            <FormAddressField control={control} name="address" />
            <FormTextField
              control={control}
              name="email"
              label={t("profile.contact.email")}
              isOptional
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              maxLength={MAX_EMAIL_LENGTH}
              format={(text) => text.trim()}
              validate={(text) =>
                EMAIL_PATTERN.test(text) ? undefined : t("profile.contact.emailInvalid")
              }
            />
          </Card>
        )}
      </QueryView>
      <FormDiscardGuard control={control} />
    </Screen>
  );
}
