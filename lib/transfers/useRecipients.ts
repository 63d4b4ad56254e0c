import { useNavigation } from "@react-navigation/native";

import { useAccounts } from "@/lib/accounts/useAccounts";
import type { Schemas } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";

export type ListedRecipient = Schemas["RecipientResponse"];

/** Returns the saved recipients, followed by the recent ones. */
export function useRecipients(): Query<ListedRecipient[]> {
  const query = useApiQuery("/recipients", {});
  return { ...query, data: query.data?.items };
}

/** Returns a function that opens the transfer form, with a source in the recipient's currency. */
export function useSendToRecipient() {
  const navigation = useNavigation();
  const accounts = useAccounts().data ?? [];
  return ({ iban, name, easyAddress, currency }: ListedRecipient) =>
    navigation.navigate("TransferForm", {
      recipientMode: "saved",
      fromAccountId: accounts.find((item) => item.canInitiate && item.currency === currency)?.id,
      toIban: iban,
      toName: name,
      easyAddress,
    });
}
