import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { ListRow, type ListRowProps } from "@/components/ListRow";
import { getToday } from "@/lib/accounts/statementFilter";
import { useFormat } from "@/lib/i18n/useFormat";
import { QUOTED_CURRENCIES } from "@/lib/markets/useRates";
import { openDestination } from "@/lib/navigation";
import { useCapability } from "@/lib/policies/capabilities";
import { FEATURE_TILES, KIND_TILES } from "@/lib/tiles";
import { getPaymentDestination } from "@/lib/upcoming/destinations";
import type { UpcomingPayment } from "@/lib/upcoming/queries";

const PAYMENT_TILES: Record<UpcomingPayment["kind"], Pick<ListRowProps, "icon" | "tone">> = {
  financing_installment: KIND_TILES.loan_repayment,
  card_statement: KIND_TILES.card_payment,
  bill: KIND_TILES.bill_payment,
  scheduled_transfer: FEATURE_TILES.scheduled_transfer,
  payroll: KIND_TILES.payroll,
  saving_order: FEATURE_TILES.saving_order,
};

/** Shows one upcoming payment. `detail` is appended to the kind in the subtitle. */
export function UpcomingRow({ payment, detail }: { payment: UpcomingPayment; detail?: string }) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  const { kind, currency, shortfall, isAutomatic } = payment;
  const isPayable = useCapability("pay") && !isAutomatic;

  // For a saving order without a name, `counterparty` is its currency pair, such as "XAU/TRY".
  const savedCurrency = QUOTED_CURRENCIES.find((item) => payment.counterparty === `${item}/TRY`);

  function getCaption() {
    if (shortfall !== null) {
      const amount = formatBalance(shortfall, currency);
      return <Badge tone="negative" label={t("upcoming.short", { amount })} />;
    }
    if (payment.dueDate < getToday()) return <Badge tone="warning" label={t("upcoming.overdue")} />;
    if (isPayable) return <Badge label={t("upcoming.pay")} />;
    return isAutomatic ? t("upcoming.automatic") : undefined;
  }

  return (
    <ListRow
      {...PAYMENT_TILES[kind]}
      title={savedCurrency ? t(`common.currencyNames.${savedCurrency}`) : payment.counterparty}
      subtitle={[t(`upcoming.kinds.${kind}`), detail].filter(Boolean).join(" · ")}
      value={formatBalance(payment.amount, currency)}
      valueCaption={getCaption()}
      onPress={() => openDestination(getPaymentDestination(payment, isPayable))}
    />
  );
}
