import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { LargeAmount } from "@/components/LargeAmount";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { Row } from "@/components/Stack";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { PaymentDetails } from "@/components/cards/PaymentDetails";
import { getData } from "@/lib/api/client";
import { useIsPhoneActive } from "@/lib/auth/activations";
import { isOutcomeUnknown } from "@/lib/moneyActions/useMoneyAction";
import { useStepBack } from "@/lib/navigation";
import {
  type AtmOrder,
  type QrSession,
  useNeedsConfirmation,
  useQrConfirmation,
} from "@/lib/qr/useQrSession";
import { useApi } from "@/lib/services";

import { QrCodeStep } from "./QrCodeStep";
import { SessionFooter } from "./SessionFooter";

interface AtmReviewProps {
  session: QrSession;
  order: AtmOrder;
  onBack: () => void;
}

export function AtmReview({ session, order, onBack }: AtmReviewProps) {
  const { t } = useTranslation();
  const api = useApi();
  const action = useQrConfirmation(session.id, (params, body: AtmOrder) =>
    getData(api.POST("/qr/sessions/{id}/cash", { params, body })),
  );
  const needsCode = useNeedsConfirmation()(order.amount) && order.kind === "atm_withdraw";
  const isSigned = useIsPhoneActive() && needsCode;
  const [isCodeStep, setIsCodeStep] = useState(false);
  useStepBack(action.status === "idle", isCodeStep ? () => setIsCodeStep(false) : onBack);

  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  if (isCodeStep) {
    return (
      <QrCodeStep
        session={session}
        amount={order.amount}
        action={action}
        onSubmit={(proof) => action.submit({ ...order, proof })}
      >
        <LargeAmount amount={order.amount} currency="TRY" />
        <PaymentDetails
          counterparty={{ label: t("qr.atm.name"), value: session.name }}
          accountId={order.accountId}
        />
      </QrCodeStep>
    );
  }
  return (
    <Screen
      footer={
        <SessionFooter session={session} action={action}>
          <MoneyButton
            label={t(isSigned ? "common.continue" : `qr.atm.${order.kind}.confirm`)}
            isLoading={action.status === "submitting"}
            onPress={() => (needsCode ? setIsCodeStep(true) : action.submit(order))}
          />
        </SessionFooter>
      }
    >
      <Row spread>
        <LargeAmount amount={order.amount} currency="TRY" />
        <Badge tone="info" label={t(`qr.atm.${order.kind}.name`)} />
      </Row>
      <PaymentDetails
        counterparty={{ label: t("qr.atm.name"), value: session.name }}
        accountId={order.accountId}
      />
      {order.kind === "atm_withdraw" && (
        <Banner
          tone="warning"
          icon="shield-checkmark-outline"
          message={t("qr.atm.presenceWarning")}
        />
      )}
    </Screen>
  );
}
