import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Zakat } from "@/lib/zakat/useZakat";
import { Decimal } from "@/utils/money";

export function ZakatBreakdown({ zakat }: { zakat: Zakat }) {
  const { t } = useTranslation();
  const { formatBalance, formatMoney, formatPercent } = useFormat();
  const formatUnlessZero = (amount: string) =>
    !new Decimal(amount).isZero() && formatBalance(amount, "TRY");

  return (
    <DetailList
      title={t("zakat.breakdown")}
      details={[
        ...zakat.holdings.map(({ currency, balance, value }) => {
          const name = t(`common.currencyNames.${currency}`);
          return {
            label: currency === "TRY" ? name : `${name} · ${formatBalance(balance, currency)}`,
            value: formatBalance(value, "TRY"),
          };
        }),
        { label: t("zakat.outsideAssets"), value: formatUnlessZero(zakat.outsideAssets) },
        { label: t("zakat.cardDebt"), value: formatUnlessZero(`-${zakat.cardDebt}`) },
        { label: t("zakat.financingDebt"), value: formatUnlessZero(`-${zakat.financingDebt}`) },
        {
          label: t("zakat.fields.outsideDebts"),
          value: formatUnlessZero(`-${zakat.outsideDebts}`),
        },
        { label: t("zakat.netAssets"), value: formatBalance(zakat.netAssets, "TRY") },
        {
          label: t("zakat.nisab", { grams: formatMoney(zakat.nisabGoldGrams, "XAU") }),
          value: formatMoney(zakat.nisab, "TRY"),
        },
        {
          label: t("zakat.share", { rate: formatPercent(zakat.rate) }),
          value: formatBalance(zakat.amount, "TRY"),
          color: "primary",
        },
      ]}
    />
  );
}
