import { useTranslation } from "react-i18next";

import { getAccountName, useHolderName } from "@/lib/accounts/names";
import { useAccounts } from "@/lib/accounts/useAccounts";
import type { Account } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";
import { useSavedTransactions } from "@/lib/saved/useSavedTransactions";

import type { Recipient } from "./formValues";
import { listOwnDestinations } from "./ownAccounts";

export interface RecipientGroup {
  kind: "own" | "saved" | "recent";
  /** `label` replaces the recipient's name in a list. */
  recipients: (Recipient & { label?: string })[];
}

/** The recipients that `source` can send to without typing an IBAN, each IBAN once. */
export function useRecipientGroups(source: Account): Query<RecipientGroup[]> {
  const { t } = useTranslation();
  const holderName = useHolderName();
  const accounts = useAccounts().data ?? [];
  const savedTransactions = useSavedTransactions().data ?? [];
  const recent = useApiQuery("/recipients", {});

  const groups: RecipientGroup[] = [
    {
      kind: "own",
      recipients: listOwnDestinations(accounts, source).map((account) => ({
        iban: account.iban,
        name: holderName,
        label: getAccountName(account, t),
      })),
    },
    {
      kind: "saved",
      recipients: savedTransactions.flatMap(({ kind, payload, currency, name }) =>
        kind === "transfer" && currency === source.currency
          ? {
              iban: payload.toIban,
              name: payload.toName,
              easyAddress: payload.easyAddress,
              label: name === payload.toName ? name : `${name} · ${payload.toName}`,
            }
          : [],
      ),
    },
    {
      kind: "recent",
      recipients: recent.data?.items.filter(({ currency }) => currency === source.currency) ?? [],
    },
  ];

  const allRecipients = groups.flatMap((group) => group.recipients);
  const isListed = (recipient: Recipient) =>
    recipient.iban !== source.iban &&
    allRecipients.find(({ iban }) => iban === recipient.iban) === recipient;
  const listedGroups = groups
    .map(({ kind, recipients }) => ({ kind, recipients: recipients.filter(isListed) }))
    .filter(({ recipients }) => recipients.length > 0);
  return { ...recent, data: recent.data && listedGroups };
}
