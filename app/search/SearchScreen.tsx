import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Chip, ChipGroup } from "@/components/Chip";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { ActionList } from "@/components/search/ActionList";
import { SearchResults } from "@/components/search/SearchResults";
import { useAccountLabel } from "@/lib/accounts/useAccountLabel";
import { type ActionId, canOpenAction } from "@/lib/menu/actions";
import { useUser } from "@/lib/session/store";
import { useCompactLayout } from "@/lib/useCompactLayout";

const DEBOUNCE_MILLISECONDS = 250;
const SUGGESTED_IDS: ActionId[] = ["iban", "statement", "history", "cards", "password", "help"];

export function SearchScreen({ route: { params } }: ScreenProps<"Search">) {
  const { t } = useTranslation();
  const user = useUser();
  const isCompact = useCompactLayout();
  const [typedText, setTypedText] = useState(params?.searchText ?? "");
  const [searchText] = useDebounce(typedText.trim(), DEBOUNCE_MILLISECONDS);
  const [accountId, setAccountId] = useState(params?.accountId);
  const accountLabel = useAccountLabel(accountId ?? "") ?? t("common.account");

  return (
    <Screen>
      <SearchField
        autoFocus={params === undefined}
        label={t(isCompact ? "search.title" : "search.field")}
        value={typedText}
        onChangeText={setTypedText}
      />
      {accountId && (
        <ChipGroup>
          <Chip
            isSelected
            icon="close"
            label={accountLabel}
            onPress={() => setAccountId(undefined)}
          />
        </ChipGroup>
      )}
      {searchText ? (
        <SearchResults searchText={searchText} accountId={accountId} />
      ) : (
        <ActionList
          title={t("search.suggestions")}
          actionIds={SUGGESTED_IDS.filter((id) => canOpenAction(user, id))}
        />
      )}
    </Screen>
  );
}
