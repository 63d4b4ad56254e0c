import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Text } from "@/components/Text";
import { CollectionFields } from "@/components/loans/CollectionFields";
import { useLiraAccounts } from "@/lib/accounts/useLiraAccounts";

/** Renders the accept button after the contract, so that the user must scroll through the text. */
export function OfferAcceptance({ financingId }: { financingId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLiraAccounts();
  const [chosenAccountId, setChosenAccountId] = useState<string | null>();
  return (
    <QueryView query={query}>
      {(accounts) => {
        const collectionAccountId =
          chosenAccountId === undefined ? accounts[0]?.id : chosenAccountId;
        return (
          <>
            <CollectionFields
              accounts={accounts}
              accountId={collectionAccountId ?? null}
              onChange={setChosenAccountId}
            />
            <Text variant="caption" color="textMuted" align="center">
              {t("financing.contract.consent")}
            </Text>
            <MoneyButton
              label={t("financing.detail.accept")}
              onPress={() =>
                navigation.navigate("FinancingCode", { financingId, collectionAccountId })
              }
            />
          </>
        );
      }}
    </QueryView>
  );
}
