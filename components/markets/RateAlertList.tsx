import { memo } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { ListCard } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { hasErrorCode } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { useFormat } from "@/lib/i18n/useFormat";
import type { RateAlert } from "@/lib/markets/useRateAlerts";
import { useIsOffline } from "@/lib/network";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";
import { Decimal } from "@/utils/money";

const DIRECTION_TILES = {
  above: { icon: "trending-up", tone: "positive" },
  below: { icon: "trending-down", tone: "negative" },
} as const;

/** Lists `alerts` with a delete button each. Renders nothing if there are none. */
export const RateAlertList = memo(function RateAlertList({
  alerts,
}: {
  alerts: RateAlert[] | undefined;
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const api = useApi();
  const isOffline = useIsOffline();

  const deletion = useAction(async (id: string) => {
    await api.DELETE("/rate-alerts/{id}", { params: { path: { id } } }).catch((error: unknown) => {
      // `not_found` means that the alert has already fired, which deletes it.
      if (!hasErrorCode(error, "not_found")) throw error;
    });
    showToast(t("markets.alerts.deleted"));
  });

  if (!alerts?.length) return null;
  return (
    <>
      <ErrorBanner error={deletion.error} />
      <ListCard title={t("markets.alerts.title")}>
        {alerts.map(({ id, currency, direction, price }) => {
          const name = t(`markets.assetNames.${currency}`);
          const hasFourDecimals = currency !== "XAU" && new Decimal(price).decimalPlaces() > 2;
          const condition = t(`markets.alerts.conditions.${direction}`, {
            price: formatMoney(price, "TRY", { decimalPlaces: hasFourDecimals ? 4 : 2 }),
          });
          return (
            <ListRow
              key={id}
              title={name}
              subtitle={condition}
              {...DIRECTION_TILES[direction]}
              trailing={
                <IconButton
                  icon="trash-outline"
                  color="textMuted"
                  label={`${t("common.delete")}: ${name}, ${condition}`}
                  disabled={isOffline}
                  onPress={() => deletion.run(id)}
                />
              }
            />
          );
        })}
      </ListCard>
    </>
  );
});
