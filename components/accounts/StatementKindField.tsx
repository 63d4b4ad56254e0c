import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "@/components/Chip";
import { FieldFrame } from "@/components/TextField";
import type { StatementLine } from "@/lib/accounts/statementFilter";

type Kind = StatementLine["kind"];

const COMMON_KINDS: Kind[] = ["havale", "fast", "eft", "card_purchase"];
const ALL_KINDS: Kind[] = [
  ...COMMON_KINDS,
  "qr_payment",
  "bill_payment",
  "donation",
  "card_payment",
  "card_refund",
  "cash_withdrawal",
  "cash_deposit",
  "fx_trade",
  "gold_order",
  "profit_share",
  "participation_loss",
  "participation_deposit",
  "participation_withdrawal",
  "loan_repayment",
  "payroll",
  "payroll_refund",
  "fee",
  "tax",
  "reversal",
];

interface StatementKindFieldProps {
  /** Undefined matches every kind. */
  value: Kind | undefined;
  onChange: (kind: Kind | undefined) => void;
}

/** Uses chips, because iOS cannot dismiss a picker sheet together with the filter's sheet. */
export function StatementKindField({ value, onChange }: StatementKindFieldProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(
    value !== undefined && !COMMON_KINDS.includes(value),
  );

  return (
    <FieldFrame label={t("accounts.statement.kind")}>
      <ChipGroup>
        <Chip
          label={t("accounts.statement.allKinds")}
          isSelected={value === undefined}
          onPress={() => onChange(undefined)}
        />
        {(isExpanded ? ALL_KINDS : COMMON_KINDS).map((kind) => (
          <Chip
            key={kind}
            label={t(`accounts.kinds.${kind}`)}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
        {!isExpanded && (
          <Chip
            icon="chevron-down"
            label={t("accounts.statement.moreKinds")}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </FieldFrame>
  );
}
