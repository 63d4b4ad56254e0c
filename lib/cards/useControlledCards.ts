import { useRef, useState } from "react";

import { getData } from "@/lib/api/client";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";
import { playResultHaptic } from "@/lib/haptics";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

import type { BankCard, CardControls } from "./useCards";

interface ControlChange {
  cardId: string;
  controls: CardControls;
}

/** Returns the cards with optimistic updates of their controls, which roll back on an error. */
export function useControlledCards() {
  const api = useApi();
  const query = useApiQuery("/cards", {});
  const [pendingChanges, setPendingChanges] = useState<ControlChange[]>([]);
  // Changes are sent one at a time, so that two quick taps reach the server in their order.
  const lastRequest = useRef(Promise.resolve());

  async function saveChange(change: ControlChange) {
    try {
      const params = { path: { id: change.cardId } };
      const saved = await getData(api.PATCH("/cards/{id}", { params, body: change.controls }));
      await query.mutate(
        (page) =>
          page && {
            ...page,
            items: page.items.map((card) => (card.id === saved.id ? saved : card)),
          },
        { revalidate: false },
      );
    } catch (error) {
      playResultHaptic("error");
      showToast(getErrorMessage(error), "negative");
      // The change may have been saved with only its response lost.
      void query.refresh();
    }
    setPendingChanges((changes) => changes.filter((item) => item !== change));
  }

  function changeControls(cardId: string, controls: CardControls) {
    const change = { cardId, controls };
    setPendingChanges((changes) => [...changes, change]);
    lastRequest.current = lastRequest.current.then(() => saveChange(change));
  }

  const cards: Query<BankCard[]> = {
    ...query,
    data: query.data?.items.map((card) =>
      pendingChanges
        .filter((change) => change.cardId === card.id)
        .reduce((changed, change) => ({ ...changed, ...change.controls }), card),
    ),
  };
  return { cards, changeControls };
}
