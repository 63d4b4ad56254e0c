import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ConfirmButton } from "@/components/ConfirmButton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { getServerTime } from "@/lib/api/serverClock";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { countDays, getIstanbulDay } from "@/utils/dates";

import { OrderBanner } from "./CardNotices";

type Application = Schemas["CardApplicationResponse"];

const REJECTION_DISPLAY_DAYS = 7;

interface CardRequestsProps {
  latestApplication: Application | undefined;
  orders: Schemas["CardOrderResponse"][] | undefined;
}

/** Shows the unissued card orders, and the latest application if pending or recently rejected. */
export function CardRequests({ latestApplication: application, orders }: CardRequestsProps) {
  const { t } = useTranslation();
  const reason = application && isRecentlyDecided(application) && application.rejectionReason;
  return (
    <>
      {orders?.map((order) => (
        <OrderBanner key={order.id} order={order} canManage />
      ))}
      {application?.status === "pending" && <PendingApplication application={application} />}
      {reason ? (
        <Banner tone="warning" message={t("cards.application.rejected", { reason })} />
      ) : null}
    </>
  );
}

function isRecentlyDecided({ decidedAt }: Application): boolean {
  if (decidedAt === null) return false;
  const dayCount = countDays(getIstanbulDay(decidedAt), getIstanbulDay(getServerTime()));
  return dayCount <= REJECTION_DISPLAY_DAYS;
}

function PendingApplication({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const api = useApi();
  const params = { path: { id: application.id } };
  const amount = formatMoney(application.requestedLimit, "TRY");
  return (
    <Card>
      <Stack gap="xs">
        <Row spread>
          <Text variant="rowTitle">
            {t(application.cardId ? "cards.application.increaseTitle" : "cards.application.title")}
          </Text>
          <Badge tone="warning" label={t("cards.application.pending")} />
        </Row>
        <Text variant="caption" color="textMuted" tabular>
          {t("cards.application.requested", { amount })}
        </Text>
      </Stack>
      <ConfirmButton
        variant="secondary"
        label={t("cards.application.withdraw")}
        title={t("cards.application.withdraw")}
        message={t("cards.application.withdrawMessage")}
        confirmLabel={t("cards.application.withdraw")}
        onConfirm={() => api.POST("/card-applications/{id}/withdraw", { params })}
      />
    </Card>
  );
}
