import { StackActions, useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner, ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { LargeAmount } from "@/components/LargeAmount";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { ShareableReceipt, ShareReceiptButton } from "@/components/ShareableReceipt";
import { PaymentDetails } from "@/components/cards/PaymentDetails";
import { SessionCountdown } from "@/components/qr/SessionCountdown";
import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import {
  isAwaitingTerminal,
  isAwaitingTill,
  type QrSession,
  useQrSession,
} from "@/lib/qr/useQrSession";
import { useApi } from "@/lib/services";
import { useHasExpired } from "@/lib/useCountdown";
import { useOutcomeEffects } from "@/lib/useOutcomeEffects";

/** Waits for the ATM or the till, and then shows the receipt. */
export function QrResultScreen({ navigation, route }: ScreenProps<"QrResult">) {
  const { t } = useTranslation();
  const api = useApi();
  const { sessionId } = route.params;
  const query = useQrSession(sessionId);
  const status = query.data?.status;
  useOutcomeEffects(isAwaitingTerminal(query.data), status === "completed");
  const cancellation = useAction(async () => {
    const params = { path: { id: sessionId } };
    await query.mutate(await getData(api.POST("/qr/sessions/{id}/cancel", { params })));
  });

  const footer =
    status === "confirmed" ? (
      <>
        <ErrorBanner error={cancellation.error} />
        <MoneyButton
          variant="secondary"
          label={t("qr.atm.cancel")}
          isLoading={cancellation.isRunning}
          onPress={cancellation.run}
        />
      </>
    ) : (
      <Button label={t("common.done")} onPress={navigation.goBack} />
    );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(session) => {
          if (session.status === "confirmed") return <WaitingForAtm session={session} />;
          if (isAwaitingTill(session)) return <WaitingForTill session={session} />;
          if (session.status === "completed") return <Receipt session={session} />;
          return <UnfinishedSession session={session} />;
        }}
      </QueryView>
    </Screen>
  );
}

/** Narrows `kind` for translation keys. A `transfer` session never opens this screen. */
function getKind(session: QrSession) {
  return session.kind === "transfer" ? "merchant" : session.kind;
}

function WaitingForAtm({ session }: { session: QrSession }) {
  const { t } = useTranslation();
  const hasExpired = useHasExpired(session.expiresAt);
  const kind = session.kind === "atm_deposit" ? "atm_deposit" : "atm_withdraw";
  return (
    <>
      <ResultHeader
        tone="info"
        icon="cash-outline"
        title={t(`qr.atm.${kind}.waitingTitle`)}
        message={t(`qr.atm.${kind}.waitingMessage`)}
      >
        {session.amount && <LargeAmount amount={session.amount} currency="TRY" />}
      </ResultHeader>
      {hasExpired ? (
        <Banner tone="warning" icon="time-outline" message={t("qr.atm.cancelling")} />
      ) : (
        <SessionCountdown session={session} />
      )}
      <SessionDetails session={session} />
    </>
  );
}

function WaitingForTill({ session }: { session: QrSession }) {
  const { t } = useTranslation();
  return (
    <>
      <ResultHeader
        tone="info"
        icon="sync-outline"
        title={t("qr.result.inProgressTitle")}
        message={t("qr.result.inProgressMessage")}
      >
        {session.amount && <LargeAmount amount={session.amount} currency="TRY" />}
      </ResultHeader>
      <SessionDetails session={session} />
    </>
  );
}

function Receipt({ session }: { session: QrSession }) {
  const { t } = useTranslation();
  const receiptRef = useRef<View>(null);
  return (
    <>
      <ShareableReceipt ref={receiptRef}>
        <ResultHeader title={t(`qr.result.completed.${getKind(session)}`)}>
          {session.amount && <LargeAmount amount={session.amount} currency="TRY" />}
        </ResultHeader>
        <SessionDetails session={session} />
      </ShareableReceipt>
      <ShareReceiptButton receiptRef={receiptRef} reference={session.reference} />
    </>
  );
}

function UnfinishedSession({ session }: { session: QrSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCancelled = session.status === "cancelled";
  return (
    <>
      <ResultHeader
        tone="textMuted"
        icon={isCancelled ? "close" : "time-outline"}
        title={t(isCancelled ? "qr.result.cancelled" : "qr.result.expired")}
        message={t(`qr.result.unfinished.${getKind(session)}`)}
      />
      <SessionDetails session={session} />
      <MoneyButton
        variant="secondary"
        icon="qr-code-outline"
        label={t("qr.scan.again")}
        onPress={() => navigation.dispatch(StackActions.replace("QrScan"))}
      />
    </>
  );
}

function SessionDetails({ session }: { session: QrSession }) {
  const { t } = useTranslation();
  const label = t(session.kind === "merchant" ? "qr.merchant.name" : "qr.atm.name");
  return (
    <PaymentDetails
      counterparty={{ label, value: session.name }}
      cardId={session.cardId}
      accountId={session.accountId}
      completedAt={session.completedAt}
      reference={session.reference}
    />
  );
}
