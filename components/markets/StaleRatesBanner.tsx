import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Rate } from "@/lib/markets/useRates";
import { useIsOffline } from "@/lib/network";

/** Warns that the rate feed is stale. Hidden offline, where `Screen` shows its own banner. */
export function StaleRatesBanner({ rates }: { rates: Rate[] | undefined }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const isOffline = useIsOffline();
  const staleRate = rates?.find((rate) => rate.isStale);
  if (!staleRate || isOffline) return null;
  const message = t("markets.rates.stale", { time: formatRecentTime(staleRate.at) });
  return <Banner tone="warning" icon="time-outline" message={message} />;
}
