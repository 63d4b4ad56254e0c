import { StackActions, useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { hasErrorCode } from "@/lib/api/errors";
import type { MoneyAction } from "@/lib/moneyActions/useMoneyAction";
import type { QrSession } from "@/lib/qr/useQrSession";
import { useHasExpired } from "@/lib/useCountdown";

import { SessionCountdown } from "./SessionCountdown";

interface SessionFooterProps extends PropsWithChildren {
  session: QrSession;
  action?: Pick<MoneyAction, "status" | "error">;
}

/** Shows the countdown above `children`, or a "Scan again" button once the session has expired. */
export function SessionFooter({ session, action, children }: SessionFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasExpired =
    useHasExpired(session.expiresAt) || hasErrorCode(action?.error, "qr_session_expired");
  const isSubmitting = action?.status === "submitting";

  if (hasExpired && !isSubmitting) {
    return (
      <>
        <Banner tone="warning" icon="time-outline" message={t("qr.errors.qr_session_expired")} />
        <Button
          icon="qr-code-outline"
          label={t("qr.scan.again")}
          onPress={() =>
            navigation.dispatch(StackActions.popTo("QrScan", undefined, { merge: true }))
          }
        />
      </>
    );
  }
  return (
    <>
      <ErrorBanner error={action?.error} />
      <SessionCountdown session={session} />
      {children}
    </>
  );
}
