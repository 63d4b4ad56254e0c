import type { PropsWithChildren } from "react";

import { OtpStep, type OtpStepProps } from "@/components/OtpStep";
import { Screen } from "@/components/Screen";
import { getData } from "@/lib/api/client";
import type { MoneyAction } from "@/lib/moneyActions/useMoneyAction";
import type { QrSession } from "@/lib/qr/useQrSession";
import { useApi } from "@/lib/services";
import { useHasExpired } from "@/lib/useCountdown";

import { SessionFooter } from "./SessionFooter";

interface QrCodeStepProps extends PropsWithChildren, Pick<OtpStepProps, "onSubmit"> {
  session: QrSession;
  amount: string;
  action: Pick<MoneyAction, "status" | "error">;
}

/** Authorises a merchant payment or withdrawal whose `amount` is above the bank's threshold. */
export function QrCodeStep({ session, amount, action, onSubmit, children }: QrCodeStepProps) {
  const api = useApi();
  const params = { path: { id: session.id } };
  if (useHasExpired(session.expiresAt) && action.status === "idle") {
    return <Screen footer={<SessionFooter session={session} />}>{children}</Screen>;
  }
  return (
    <OtpStep
      subjectKey={`${session.id}/${amount}`}
      requestChallenge={() =>
        getData(api.POST("/qr/sessions/{id}/challenge", { params, body: { amount } }))
      }
      reviewed={{ amount, currency: "TRY", recipient: session.name }}
      onSubmit={onSubmit}
      error={action.error}
    >
      {children}
    </OtpStep>
  );
}
