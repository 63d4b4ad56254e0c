import type { PropsWithChildren, ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { isOutcomeUnknown, type MoneyAction } from "@/lib/moneyActions/useMoneyAction";

import { MessageField } from "./MessageField";

interface MessageFormScreenProps extends PropsWithChildren {
  action: MoneyAction<{ message: string }>;
  /** The transaction or earlier message that this one refers to, rendered above the form. */
  context: ReactNode;
  placeholder?: string;
}

/** A full-screen form that sends one message. `children` are rendered above the message field. */
export function MessageFormScreen({
  action,
  context,
  placeholder,
  children,
}: MessageFormScreenProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ mode: "onTouched", defaultValues: { message: "" } });
  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;

  const footer = (
    <>
      <ErrorBanner error={action.error} />
      <MoneyButton
        label={t("support.form.send")}
        isLoading={action.status === "submitting"}
        onPress={handleSubmit(action.submit)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      {context}
      <Card>
        {children}
        <MessageField
          control={control}
          label={t("support.form.message")}
          placeholder={placeholder}
        />
      </Card>
      <FormDiscardGuard control={control} />
    </Screen>
  );
}
