import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Overline } from "@/components/Overline";
import { QueryView } from "@/components/QueryView";
import { Stack } from "@/components/Stack";
import { LoadError } from "@/components/accounts/LoadError";
import { RecipientRow } from "@/components/transfers/RecipientRow";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useIsOffline } from "@/lib/network";
import { useCapability } from "@/lib/policies/capabilities";
import { findActions, findRecipients } from "@/lib/search/matching";
import { useTransactions } from "@/lib/search/useTransactions";
import { useUser } from "@/lib/session/store";
import { useSendToRecipient } from "@/lib/transfers/useRecipients";

import { ActionList } from "./ActionList";
import { ActivityRow } from "./ActivityRow";

const MAX_SHORTCUT_COUNT = 4;

/** Lists matching actions, recipients and transactions, or only the transactions of `accountId`. */
export function SearchResults(filter: { searchText: string; accountId?: string }) {
  const { t } = useTranslation();
  const user = useUser();
  const isOffline = useIsOffline();
  const sendToRecipient = useSendToRecipient();
  const searchesRecipients = useCapability("pay") && !filter.accountId;
  const recipientsQuery = useApiQuery("/recipients", searchesRecipients ? {} : null);
  const allRecipients = recipientsQuery.data?.items;
  const transactions = useTransactions(filter);
  const shortcutText = filter.accountId ? "" : filter.searchText;
  const actionIds = findActions(shortcutText, user).slice(0, MAX_SHORTCUT_COUNT);
  const recipients = findRecipients(shortcutText, allRecipients ?? []).slice(0, MAX_SHORTCUT_COUNT);
  const hasNoTransactions = transactions.data?.length === 0;

  const hasNoShortcuts = actionIds.length + recipients.length === 0;
  if (hasNoTransactions && hasNoShortcuts && (allRecipients || !recipientsQuery.error)) {
    return (
      <EmptyState
        icon="search-outline"
        title={t("common.noResults")}
        message={t("search.noResultsMessage")}
      />
    );
  }
  return (
    <>
      <ActionList title={t("search.actions")} actionIds={actionIds} />
      <LoadError query={recipientsQuery} title={t("search.recipients")} />
      {recipients.length > 0 && (
        <Stack gap="sm">
          <Overline role="heading">{t("search.recipients")}</Overline>
          <ListCard>
            {recipients.map((recipient) => (
              <RecipientRow
                key={recipient.iban}
                recipient={recipient}
                disabled={isOffline}
                onPress={() => sendToRecipient(recipient)}
              />
            ))}
          </ListCard>
        </Stack>
      )}
      {!hasNoTransactions && (
        <Stack gap="sm">
          <Overline role="heading">{t("search.transactions")}</Overline>
          <QueryView isInline query={transactions}>
            {(lines) => (
              <>
                <ListCard>
                  {lines.map((line) => (
                    <ActivityRow key={line.id} line={line} />
                  ))}
                </ListCard>
                <ErrorBanner error={transactions.error} onRetry={transactions.refresh} />
                {transactions.hasMore && (
                  <Button
                    variant="secondary"
                    label={t("search.showMore")}
                    onPress={transactions.loadMore}
                  />
                )}
              </>
            )}
          </QueryView>
        </Stack>
      )}
    </>
  );
}
