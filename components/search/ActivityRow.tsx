import { useNavigation } from "@react-navigation/native";

import { StatementRow } from "@/components/accounts/StatementRow";
import { buildInitialLineDetail } from "@/lib/accounts/statementLine";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import type { ActivityLine } from "@/lib/search/useTransactions";
import { getIstanbulDay } from "@/utils/dates";

/** Shows a statement line in a list of several accounts, with its date instead of the balance. */
export function ActivityRow({ line }: { line: ActivityLine }) {
  const navigation = useNavigation();
  const primeQuery = usePrimeQuery();
  const { formatDate } = useFormat();
  const { id: lineId, accountId, cardId } = line;

  function openLine() {
    if (cardId) {
      const month = `${getIstanbulDay(line.date).slice(0, 7)}-01`;
      navigation.navigate("CardTransactions", { cardId, month });
      return;
    }
    const path = { id: accountId, lineId };
    primeQuery("/accounts/{id}/statements/{lineId}", { path }, buildInitialLineDetail(line));
    navigation.navigate("StatementLine", { accountId, lineId });
  }

  return (
    <StatementRow
      line={line}
      currency={line.currency}
      caption={formatDate(line.date)}
      onPress={openLine}
    />
  );
}
