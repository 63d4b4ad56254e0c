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
import { isOutcomeUnknown } from "@/lib/moneyActions/useMoneyAction";
import { useStepBack } from "@/lib/navigation";
import { type AtmOrder, type QrSession, useQrConfirmation } from "@/lib/qr/useQrSession";
import { useApi } from "@/lib/services";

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
  useStepBack(action.status === "idle", onBack);

  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  return (
    <Screen
      footer={
        <SessionFooter session={session} action={action}>
          <MoneyButton
            label={t(`qr.atm.${order.kind}.confirm`)}
            isLoading={action.status === "submitting"}
            onPress={() => action.submit(order)}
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
