import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "@/components/Chip";

const COMMON_TERMS = [3, 6, 9, 12, 24, 36, 48, 60, 120];
const SHORTCUT_COUNT = 3;
const DEFAULT_MAX_TERM_MONTHS = 36;

interface TermShortcutsProps {
  /** The term field's text. */
  value: string;
  maxTermMonths: number | undefined;
  onChange: (text: string) => void;
}

/** Offers the longest of `COMMON_TERMS` that do not exceed `maxTermMonths`. */
export function TermShortcuts({
  value,
  maxTermMonths = DEFAULT_MAX_TERM_MONTHS,
  onChange,
}: TermShortcutsProps) {
  const { t } = useTranslation();
  const terms = COMMON_TERMS.filter((months) => months <= maxTermMonths).slice(-SHORTCUT_COUNT);
  return (
    <ChipGroup>
      {terms.map((months) => (
        <Chip
          key={months}
          label={t("loans.terms.months", { months })}
          isSelected={String(months) === value}
          onPress={() => onChange(String(months))}
        />
      ))}
    </ChipGroup>
  );
}
