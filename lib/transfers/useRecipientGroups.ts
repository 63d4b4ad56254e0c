import { useTranslation } from "react-i18next";

import { getAccountName, useHolderName } from "@/lib/accounts/names";
import { useAccounts } from "@/lib/accounts/useAccounts";
import type { Account } from "@/lib/api/types";
import type { Query } from "@/lib/api/useApiQuery";
import { useSavedTransactions } from "@/lib/saved/useSavedTransactions";

import type { Recipient } from "./formValues";
import { listOwnDestinations } from "./ownAccounts";
import { useRecipients } from "./useRecipients";

export interface RecipientGroup {
  kind: "own" | "saved" | "recent";
  /** `label` replaces the recipient's name in a list. */
  recipients: (Recipient & { label?: string | null })[];
}

/** Returns the own, saved and recent recipients that `source` can pay, deduplicated by IBAN. */
export function useRecipientGroups(source: Account): Query<RecipientGroup[]> {
  const { t } = useTranslation();
  const holderName = useHolderName();
  const accounts = useAccounts().data ?? [];
  const savedTransactions = useSavedTransactions().data ?? [];
  const query = useRecipients();
  const listed = query.data?.filter(({ currency }) => currency === source.currency) ?? [];
  const savedRecipients = savedTransactions.flatMap(({ kind, payload, currency, name }) =>
    kind === "transfer" && currency === source.currency
      ? {
          iban: payload.toIban,
          name: payload.toName,
          easyAddress: payload.easyAddress,
          label: name,
        }
      : [],
  );

  const groups: RecipientGroup[] = [
    {
      kind: "own",
      recipients: listOwnDestinations(accounts, source).map((account) => ({
        iban: account.iban,
        name: holderName,
        label: getAccountName(account, t),
      })),
    },
    { kind: "saved", recipients: [...listed.filter(({ isKept }) => isKept), ...savedRecipients] },
    { kind: "recent", recipients: listed.filter(({ isKept }) => !isKept) },
  ];

  const allRecipients = groups.flatMap((group) => group.recipients);
  const isListed = (recipient: Recipient) =>
    recipient.iban !== source.iban &&
    allRecipients.find(({ iban }) => iban === recipient.iban) === recipient;
  const listedGroups = groups
    .map(({ kind, recipients }) => ({ kind, recipients: recipients.filter(isListed) }))
    .filter(({ recipients }) => recipients.length > 0);
  return { ...query, data: query.data && listedGroups };
}
