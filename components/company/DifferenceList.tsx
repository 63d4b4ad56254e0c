import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import { getAccountLabel } from "@/lib/accounts/names";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { type Difference, useDifferenceFormat } from "@/lib/company/useDifferenceFormat";

interface DifferenceListProps {
  /** The title of the card for differences without an `accountId`. */
  title?: string;
  differences: Difference[];
}

/** Shows one card for the user's own fields, and one for each account. */
export function DifferenceList({ title, differences }: DifferenceListProps) {
  const { t } = useTranslation();
  const formatDifference = useDifferenceFormat();
  const accounts = useAccounts().data;

  function getTitle(accountId: string | null) {
    if (accountId === null) return title;
    const account = accounts?.find(({ id }) => id === accountId);
    return account ? getAccountLabel(account, t) : t("company.differences.otherAccount");
  }

  return [...new Set(differences.map(({ accountId }) => accountId))].map((accountId) => (
    <DetailList
      key={accountId}
      title={getTitle(accountId)}
      details={differences.filter((item) => item.accountId === accountId).map(formatDifference)}
    />
  ));
}
