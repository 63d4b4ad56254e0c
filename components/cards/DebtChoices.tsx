import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { getCardName } from "@/lib/cards/names";
import { listPaymentChoices } from "@/lib/cards/paymentChoices";
import type { BankCard } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";
import { parseAmount } from "@/utils/amountInput";

interface DebtChoicesProps {
  card: BankCard;
  form: UseFormReturn<{ amount: string }>;
}

/** Lists the suggested payments as radio rows. The one equal to the form's amount is checked. */
export function DebtChoices({ card, form }: DebtChoicesProps) {
  const { t } = useTranslation();
  const { language, formatMoney, formatNumber } = useFormat();
  const choices = listPaymentChoices(card);
  const selectedName = useWatch({
    control: form.control,
    compute: ({ amount }) =>
      choices.find((choice) => choice.amount === parseAmount(amount, language))?.name ?? null,
  });
  return (
    <ListCard title={getCardName(card, t)}>
      {choices.map(({ name, amount }) => {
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
            value={formatMoney(amount, "TRY")}
            onPress={() => form.setValue("amount", formatNumber(amount), { shouldValidate: true })}
          />
        );
      })}
    </ListCard>
  );
}
