import { useTranslation } from "react-i18next";

import { CountdownBar } from "@/components/CountdownBar";
import type { QrSession } from "@/lib/qr/useQrSession";

export function SessionCountdown({ session: { createdAt, expiresAt } }: { session: QrSession }) {
  const { t } = useTranslation();
  return <CountdownBar label={t("qr.timeLeft")} startedAt={createdAt} expiresAt={expiresAt} />;
}
