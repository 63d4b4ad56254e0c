import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { getCardName } from "@/lib/cards/names";
import type { BankCard } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";
import { parseAmount } from "@/utils/amountInput";
import { Decimal } from "@/utils/money";

interface DebtChoicesProps {
  card: BankCard;
  form: UseFormReturn<{ amount: string }>;
}

/** The debts that fill in the amount. The one that equals it is marked. */
export function DebtChoices({ card, form }: DebtChoicesProps) {
  const { t } = useTranslation();
  const { language, formatMoney, formatNumber } = useFormat();
  // Without upcoming installments the two figures are the same.
  const names = card.dueDebt === card.debt ? (["debt"] as const) : (["dueDebt", "debt"] as const);
  const selectedName = useWatch({
    control: form.control,
    compute: ({ amount }) =>
      names.find((name) => card[name] === parseAmount(amount, language)) ?? null,
  });
  return (
    <ListCard title={getCardName(card, t)}>
      {names.map((name) => {
        const debt = card[name] ?? "0";
        const isSelected = name === selectedName;
        return (
          <ListRow
            key={name}
            role="radio"
            aria-checked={isSelected}
            leading={
              <Icon
                name={isSelected ? "radio-button-on" : "radio-button-off"}
                color={isSelected ? "primary" : "textMuted"}
                size={22}
              />
            }
            title={t(`cards.payment.${name}.title`)}
            subtitle={t(`cards.payment.${name}.hint`)}
            value={formatMoney(debt, "TRY")}
            disabled={new Decimal(debt).isZero()}
            onPress={() => form.setValue("amount", formatNumber(debt), { shouldValidate: true })}
          />
        );
      })}
    </ListCard>
  );
}
