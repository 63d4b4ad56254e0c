import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import { useCards } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";
import { Decimal } from "@/utils/money";

export function DebtAfterPayment({ cardId, amount }: { cardId: string; amount: string }) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  const card = useCards().data?.find(({ id }) => id === cardId);
  if (!card?.debt) return null;
  const debt = Decimal.max(0, Decimal.sub(card.debt, amount)).toFixed(2);
  const available = Decimal.add(card.available, amount).toFixed(2);
  return (
    <DetailList
      title={t("cards.payment.afterPayment")}
      details={[
        { label: t("cards.payment.remainingDebt"), value: formatBalance(debt, "TRY") },
        { label: t("cards.available.credit"), value: formatBalance(available, "TRY") },
      ]}
    />
  );
}
