import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "@/components/Chip";

const COMMON_REASONS = ["amount", "recipient", "duplicate", "document"] as const;

interface ReasonShortcutsProps {
  control: Control<{ reason: string }>;
  onSelect: (reason: string) => void;
}

export function ReasonShortcuts({ control, onSelect }: ReasonShortcutsProps) {
  const { t } = useTranslation();
  const currentReason = useWatch({ control, name: "reason" });
  return (
    <ChipGroup>
      {COMMON_REASONS.map((name) => {
        const reason = t(`approvals.rejection.reasons.${name}`);
        return (
          <Chip
            key={name}
            label={reason}
            isSelected={reason === currentReason}
            onPress={() => onSelect(reason)}
          />
        );
      })}
    </ChipGroup>
  );
}
