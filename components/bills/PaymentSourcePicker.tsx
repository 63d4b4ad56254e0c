import { useTranslation } from "react-i18next";

import { useAccountOptions } from "@/components/AccountPicker";
import { PickerCard } from "@/components/PickerCard";
import { QueryView } from "@/components/QueryView";
import { SkeletonList } from "@/components/Skeleton";
import { useCardOptions } from "@/components/cards/CardPicker";
import { NoLiraAccount } from "@/components/cards/NoLiraAccount";
import type { PaymentSource } from "@/lib/bills/usePaymentSource";

interface PaymentSourcePickerProps {
  source: PaymentSource;
  onChange: () => void;
}

/** A picker that lists accounts and cards together. */
export function PaymentSourcePicker({ source, onChange }: PaymentSourcePickerProps) {
  const { t } = useTranslation();
  const options = [...useAccountOptions(source.accounts), ...useCardOptions(source.cards)];

  function selectSource(sourceId: string) {
    source.setChosenId(sourceId);
    onChange();
  }

  return (
    <QueryView isInline query={source.accountsQuery} skeleton={<SkeletonList rowCount={1} />}>
      {() =>
        options.length === 0 ? (
          <NoLiraAccount />
        ) : (
          <PickerCard
            label={t("bills.form.source")}
            icon="wallet-outline"
            options={options}
            value={source.sourceId}
            onChange={selectSource}
          />
        )
      }
    </QueryView>
  );
}
