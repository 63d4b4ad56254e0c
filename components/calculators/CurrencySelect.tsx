import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { SelectField } from "@/components/SelectField";
import type { Currency } from "@/utils/money";

const CURRENCIES: Currency[] = ["TRY", "USD", "EUR", "XAU", "XAG"];

interface CurrencySelectProps {
  label: string;
  value: Currency;
  onChange: (currency: Currency) => void;
}

export function CurrencySelect(props: CurrencySelectProps) {
  const { t } = useTranslation();
  const options = CURRENCIES.map((currency) => ({
    value: currency,
    title: t(`common.currencyNames.${currency}`),
    leading: <IconTile currency={currency} />,
  }));
  return <SelectField options={options} {...props} />;
}
