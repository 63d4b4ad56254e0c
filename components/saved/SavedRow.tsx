import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { useFormat } from "@/lib/i18n/useFormat";
import { useIsOffline } from "@/lib/network";
import type { SavedTransaction } from "@/lib/saved/useSavedTransactions";
import { size } from "@/styles/tokens";

import { EditableRow } from "./EditableRow";
import { getSavedAppearance } from "./appearances";

interface SavedRowProps {
  saved: SavedTransaction;
  isRunning: boolean;
  onRun: () => void;
  onEdit: () => void;
}

export function SavedRow({ saved, isRunning, onRun, onEdit }: SavedRowProps) {
  const summary = useSummary(saved);
  return (
    <EditableRow name={saved.name} onEdit={onEdit}>
      <ListRow
        leading={
          isRunning ? (
            <ActivityIndicator aria-hidden style={styles.spinner} />
          ) : (
            <IconTile {...getSavedAppearance(saved)} />
          )
        }
        title={saved.name}
        subtitle={summary}
        trailing={null}
        disabled={useIsOffline()}
        onPress={onRun}
      />
    </EditableRow>
  );
}

function useSummary(saved: SavedTransaction): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { availability, kind, payload } = saved;
  if (availability !== "available") return t(`saved.unavailable.${availability}.title`);
  // The currencies are null only for an unavailable transaction, which has returned above.
  const [currency, toCurrency] = [saved.currency ?? "TRY", saved.toCurrency ?? "TRY"];

  if (kind === "transfer") return `${formatMoney(payload.amount, currency)} · ${payload.toName}`;
  if (kind === "loan_repay") return t("saved.repayment", { number: payload.installmentCount });
  const amount = payload.fromAmount
    ? formatMoney(payload.fromAmount, currency)
    : formatMoney(payload.toAmount ?? "0", toCurrency);
  const [from, to] = [currency, toCurrency].map((code) => t(`common.currencyNames.${code}`));
  return `${amount} · ${from} → ${to}`;
}

const styles = StyleSheet.create({
  spinner: { width: size.iconTile, height: size.iconTile },
});
