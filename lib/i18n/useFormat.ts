import { useMemo } from "react";

import { getServerTime } from "@/lib/api/serverClock";
import { usePreferences } from "@/lib/preferences";
import { countDays, type DateStyle, formatDate, getIstanbulDay, type Moment } from "@/utils/dates";
import {
  type Currency,
  formatMoney,
  formatNumber,
  formatPercent,
  type MoneyFormatOptions,
} from "@/utils/money";

import { i18n } from ".";

export const HIDDEN_AMOUNT = "••••••";

/** The formatters of `utils/`, bound to the app's language. */
export function useFormat() {
  const language = usePreferences((state) => state.language);
  const areBalancesHidden = usePreferences((state) => state.areBalancesHidden);

  return useMemo(() => {
    const t = i18n.getFixedT(language);
    const countDaysAgo = (moment: Moment) =>
      countDays(getIstanbulDay(moment), getIstanbulDay(getServerTime()));

    /** Returns the translation of "Today" or "Yesterday", or else the date. */
    function formatDay(moment: Moment): string {
      const daysAgo = countDaysAgo(moment);
      if (daysAgo === 0) return t("common.today");
      if (daysAgo === 1) return t("common.yesterday");
      const isThisYear =
        getIstanbulDay(moment).slice(0, 4) === getIstanbulDay(getServerTime()).slice(0, 4);
      return formatDate(moment, language, isThisYear ? "weekday" : "longDate");
    }

    /** Returns the time, preceded by the day unless `moment` is today. */
    function formatRecentTime(moment: Moment): string {
      const time = formatDate(moment, language, "time");
      const daysAgo = countDaysAgo(moment);
      if (daysAgo === 0) return time;
      return daysAgo === 1
        ? `${t("common.yesterday")} ${time}`
        : formatDate(moment, language, "dateTime");
    }

    return {
      language,
      formatDay,
      formatRecentTime,
      formatDate: (moment: Moment, style?: DateStyle) => formatDate(moment, language, style),
      formatMoney: (amount: string, currency: Currency, options?: MoneyFormatOptions) =>
        formatMoney(amount, currency, language, options),
      /** Like `formatMoney`, but returns a mask while `areBalancesHidden` is set. */
      formatBalance: (amount: string, currency: Currency, options?: MoneyFormatOptions) =>
        areBalancesHidden ? HIDDEN_AMOUNT : formatMoney(amount, currency, language, options),
      formatNumber: (value: string, decimalPlaces?: number) =>
        formatNumber(value, language, decimalPlaces),
      formatPercent: (ratio: string, maxDecimalPlaces?: number) =>
        formatPercent(ratio, language, maxDecimalPlaces),
    };
  }, [language, areBalancesHidden]);
}
