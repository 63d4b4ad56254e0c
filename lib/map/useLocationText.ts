import { useTranslation } from "react-i18next";

import { useFormat } from "@/lib/i18n/useFormat";

import type { OpeningStatus } from "./openingHours";

export function useLocationText() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  function formatDistance(meters: number): string {
    const roundedMeters = Math.round(meters / 10) * 10;
    if (roundedMeters < 1000) return `${roundedMeters}\u00a0m`;
    return `${formatNumber(String(meters / 1000), meters < 10_000 ? 1 : 0)}\u00a0km`;
  }

  function formatOpeningStatus(opening: OpeningStatus): string {
    if (opening.isOpen) {
      return opening.closesAt
        ? t("map.openUntil", { time: opening.closesAt })
        : t("map.alwaysOpen");
    }
    return opening.opensAt ? t("map.closedUntil", { time: opening.opensAt }) : t("map.closed");
  }

  return { formatDistance, formatOpeningStatus };
}
