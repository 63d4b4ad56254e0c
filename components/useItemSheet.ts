import { useState } from "react";

export interface ItemSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/**
 * Holds the item of a sheet that a row opens. `key` changes on each opening, which resets the sheet.
 * Nothing is cleared on dismissal, because that event can arrive after the next opening.
 */
export function useItemSheet<Item>() {
  const [{ item, key, isOpen }, setState] = useState<{ item?: Item; key: number; isOpen: boolean }>(
    { key: 0, isOpen: false },
  );

  function openItem(nextItem: Item) {
    setState((state) =>
      state.isOpen ? state : { item: nextItem, key: state.key + 1, isOpen: true },
    );
  }

  // A save that ends after its sheet was closed must not close the next sheet.
  function onClose() {
    setState((state) => (state.key === key ? { ...state, isOpen: false } : state));
  }

  return { item, key, openItem, props: { isOpen, onClose } };
}
