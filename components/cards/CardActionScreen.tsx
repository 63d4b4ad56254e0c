import type { PropsWithChildren } from "react";

import { ErrorBanner } from "@/components/Banner";
import type { ButtonProps } from "@/components/Button";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import type { Query } from "@/lib/api/useApiQuery";
import { isOutcomeUnknown, type MoneyAction } from "@/lib/moneyActions/useMoneyAction";

interface CardActionScreenProps<Input> extends PropsWithChildren {
  action: MoneyAction<Input>;
  button: ButtonProps;
  queries?: Query<unknown>[];
}

/** Renders a form with one submit button, and the error or unknown outcome of `action`. */
export function CardActionScreen<Input>({
  action,
  button,
  queries,
  children,
}: CardActionScreenProps<Input>) {
  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  const footer = (
    <>
      <ErrorBanner error={action.error} />
      <MoneyButton isLoading={action.status === "submitting"} {...button} />
    </>
  );
  return (
    <Screen queries={queries} footer={footer}>
      {children}
    </Screen>
  );
}
